import type { Localizer } from '@/i18n/createLocalizer';
import { joinLabel } from '@/i18n/joinText';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { findRepeatedTimes } from '@/lib/prayer/findRepeatedTimes';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { type DateRange, type IsoDate, parseIsoDate } from '@/lib/time/isoDate';

function describeMissingDates(config: MosqueConfig, range: DateRange, t: Localizer['t']): string {
  // A timetable that equals the calculation is not repeated.
  const isRepeated = [range.first, range.last].some((date) => findRepeatedTimes(config, date));
  if (!isRepeated) return t('about.calculatedDays');

  const firstYear = parseIsoDate(range.first).year;
  const lastYear = parseIsoDate(range.last).year;
  return firstYear === lastYear
    ? t('about.repeatedYear', { year: firstYear })
    : t('about.repeatedYears', { firstYear, lastYear });
}

/** Returns the sentences that tell a member how the mosque's times are determined. */
export function describeTimeSources(
  config: MosqueConfig,
  today: IsoDate,
  { t, formatDate, formatDecimal, formatSignedNumber }: Localizer,
): string[] {
  const { timetableRange, calcMethod, offsets } = config;
  const { repeatedYear } = getDayTimes(config, today);
  const offsetLabels = PRAYER_KEYS.filter((prayer) => offsets[prayer] !== 0).map(
    (prayer) => `${t(`prayers.${prayer}`)} ${formatSignedNumber(offsets[prayer])}`,
  );
  return [
    timetableRange &&
      t('about.timetable', {
        first: formatDate(timetableRange.first, 'longDate'),
        last: formatDate(timetableRange.last, 'longDate'),
      }),
    timetableRange && describeMissingDates(config, timetableRange, t),
    repeatedYear ? t('about.repeatedToday', { year: repeatedYear }) : null,
    t('about.method', { method: t(`about.methods.${calcMethod}`) }),
    t('about.angle', { prayer: t('prayers.fajr'), degrees: formatDecimal(config.fajrAngle) }),
    calcMethod === 'UmmAlQura'
      ? t('about.ishaInterval')
      : t('about.angle', { prayer: t('prayers.isha'), degrees: formatDecimal(config.ishaAngle) }),
    t(`about.highLatitude.${config.highLatitudeRule}`),
    t(`about.asrFactor${config.asrFactor}`),
    offsetLabels.length > 0 ? t('about.offsets', { offsets: joinLabel(offsetLabels) }) : null,
  ].filter((sentence) => sentence !== null);
}
