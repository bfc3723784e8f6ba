import type { ReactNode } from 'react';

import { InfoBanner } from '@/components/InfoBanner';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { findHoliday, type HolidayKey } from '@/lib/hijri/holidays';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { addDays, type IsoDate } from '@/lib/time/isoDate';

const ANNOUNCED_HOLIDAYS: HolidayKey[] = ['ramadanStart', 'eidAlFitr', 'eidAlAdha'];

interface Props {
  date: IsoDate;
  period: PrayerPeriod;
}

function getDayPhase(
  date: IsoDate,
  { today, previous }: PrayerPeriod,
): 'otherDate' | 'beforeFajr' | 'afterFajr' {
  if (date !== today) return 'otherDate';
  return previous.date < today ? 'beforeFajr' : 'afterFajr';
}

export function HolidayBanner({ date, period }: Props): ReactNode {
  const { t, joinCaption } = useLocalizer();
  const calendar = useHijriCalendar();
  const holiday = findHoliday(calculateHijriDate(calendar, date));
  const nextHoliday = findHoliday(calculateHijriDate(calendar, addDays(date, 1)));
  const phase = getDayPhase(date, period);

  // The night begins on the evening before its Hijri date, and ends at Fajr.
  if (holiday === 'laylatAlQadr' || nextHoliday === 'laylatAlQadr') {
    const day = holiday === 'laylatAlQadr' ? 'date' : 'eve';
    const hasEnded = day === 'date' && phase !== 'beforeFajr';
    return (
      <InfoBanner
        icon="moon"
        title={t(
          hasEnded ? 'today.laylatAlQadr.greetingAfterwards' : 'holidays.laylatAlQadr.greeting',
        )}
        caption={t(`today.laylatAlQadr.${day}.${phase}`)}
      />
    );
  }

  const announcement =
    nextHoliday &&
    ANNOUNCED_HOLIDAYS.includes(nextHoliday) &&
    t(phase === 'otherDate' ? 'today.holidayNextDay' : 'today.holidayTomorrow', {
      holiday: t(`holidays.${nextHoliday}.name`),
    });
  if (!holiday) {
    return announcement && <InfoBanner icon="moon" title={announcement} caption={null} />;
  }
  return (
    <InfoBanner
      icon="moon"
      title={t(`holidays.${holiday}.greeting`)}
      caption={joinCaption([t(`holidays.${holiday}.name`), announcement])}
    />
  );
}
