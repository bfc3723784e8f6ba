import type { Localizer } from '@/i18n/createLocalizer';
import { joinLabel } from '@/i18n/joinText';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';

/** Returns the sentences that tell a member how the mosque's times are determined. */
export function describeTimeSources(
  config: MosqueConfig,
  { t, formatDate, formatDecimal, formatSignedNumber }: Localizer,
): string[] {
  const { timetableRange, calcMethod, offsets } = config;
  const offsetLabels = PRAYER_KEYS.filter((prayer) => offsets[prayer] !== 0).map(
    (prayer) => `${t(`prayers.${prayer}`)} ${formatSignedNumber(offsets[prayer])}`,
  );
  return [
    timetableRange &&
      t('about.timetable', {
        first: formatDate(timetableRange.first, 'longDate'),
        last: formatDate(timetableRange.last, 'longDate'),
      }),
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
