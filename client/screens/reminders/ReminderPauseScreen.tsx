import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Caption } from '@/components/Caption';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useTapGuard } from '@/components/tapGuard';
import { TextButton } from '@/components/TextButton';
import { useReminderPause } from '@/hooks/useReminderPause';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/localizerContext';
import { MAX_PAUSE_DAYS } from '@/lib/reminders/reminderPause';
import { addDays, type IsoDate } from '@/lib/time/isoDate';

import { ResumeDateSheet } from './ResumeDateSheet';

const DURATIONS = [
  { key: 'untilTomorrow', dayCount: 1 },
  { key: 'threeDays', dayCount: 3 },
  { key: 'oneWeek', dayCount: 7 },
] as const;

export function ReminderPauseScreen(): ReactNode {
  const navigation = useNavigation();
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { resumeDate, setResumeDate } = useReminderPause();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectResumeDate(date: IsoDate | null): void {
    setIsSheetOpen(false);
    setResumeDate(date);
  }

  function formatResumeDate(date: IsoDate): string {
    return t('reminders.pause.resumesOn', { date: formatDate(date, 'shortDate') });
  }

  useTapGuard(resumeDate !== null);

  return (
    <ScreenFrame title={t('reminders.pause.title')} onBack={navigation.goBack}>
      <ScrollContent>
        {resumeDate && (
          <StatusMessage
            icon="pause-circle-outline"
            title={t('reminders.pause.active')}
            message={formatResumeDate(resumeDate)}
          >
            <TextButton label={t('reminders.pause.end')} onPress={() => selectResumeDate(null)} />
          </StatusMessage>
        )}
        <ListGroup>
          {DURATIONS.map(({ key, dayCount }) => (
            <LinkItem
              key={key}
              icon="hourglass-outline"
              label={t(`reminders.pause.${key}`)}
              subtitle={formatResumeDate(addDays(today, dayCount))}
              onPress={() => selectResumeDate(addDays(today, dayCount))}
            />
          ))}
          <LinkItem
            icon="calendar-outline"
            label={t('reminders.pause.untilDate')}
            subtitle={t('reminders.pause.limit', { days: MAX_PAUSE_DAYS })}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
        <Caption text={t('reminders.pause.explanation')} />
      </ScrollContent>
      {isSheetOpen && (
        <ResumeDateSheet
          range={{ first: addDays(today, 1), last: addDays(today, MAX_PAUSE_DAYS) }}
          selectedDate={resumeDate}
          onSelect={selectResumeDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
