import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { joinRange } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { countDaysBetween, type DateRange } from '@/lib/time/isoDate';

interface Props {
  range: DateRange;
  onClose: () => void;
}

export function ExcusedRangeSheet({ range, onClose }: Props): ReactNode {
  const { services, stores } = useRuntime();
  const { t, formatDate } = useLocalizer();

  function setExcused(isExcused: boolean): void {
    services.haptics.playLightImpact();
    void stores.prayerLogs.setDaysExcused(range, isExcused);
    onClose();
  }

  return (
    <BottomSheet
      title={t('tracker.days', { count: countDaysBetween(range.first, range.last) + 1 })}
      onClose={onClose}
    >
      <AppText color="secondaryText" isCentered>
        {joinRange(formatDate(range.first, 'longDate'), formatDate(range.last, 'longDate'))}
      </AppText>
      <TextButton label={t('tracker.range.mark')} onPress={() => setExcused(true)} />
      <TextButton
        label={t('tracker.range.unmark')}
        appearance="secondary"
        onPress={() => setExcused(false)}
      />
    </BottomSheet>
  );
}
