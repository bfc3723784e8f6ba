import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { isOutsideTimetable } from '@/lib/prayer/getDayTimes';
import { MINUTE_MS } from '@/lib/time/durations';
import { getUtcOffsetMinutes } from '@/lib/time/timezone';

interface Props {
  dayTimes: DayTimes;
}

/** Says when the times are not in the phone's timezone, or not from the mosque's timetable. */
export function TimeCaveats({ dayTimes }: Props): ReactNode {
  const { config, services } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const now = useCurrentTime(MINUTE_MS);
  const isOtherTimezone =
    services.clock.getDeviceUtcOffsetMinutes(now) !== getUtcOffsetMinutes(now, config.timezone);

  const caveats = [
    isOtherTimezone && t('today.mosqueLocalTime', { city: isolateText(config.city) }),
    isOutsideTimetable(config, dayTimes) && t('today.calculatedTimes'),
  ].filter((caveat) => caveat !== false);

  return caveats.map((caveat) => (
    <AppText key={caveat} variant="caption" color="secondaryText" isCentered>
      {caveat}
    </AppText>
  ));
}
