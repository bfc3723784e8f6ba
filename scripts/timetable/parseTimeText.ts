import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import { convertToLatinDigits } from '@/lib/text';

const TIME_PATTERN =
  /^([01]?\d|2[0-4])[:.h]([0-5]\d)(?::([0-5]\d))?\s*(?:(a\.?m\.?|ص)|(p\.?m\.?|م)|uhr)?$/i;

// A time without AM or PM lies in the 12 hours from this hour on.
const EARLIEST_HOURS: Record<PrayerKey, number> = {
  fajr: 0,
  sunrise: 1,
  dhuhr: 9,
  asr: 11,
  maghrib: 13,
  isha: 15,
};

/** Returns the minutes since midnight, which exceed a day for an Isha after midnight. */
export function parseTimeText(text: string, prayer: PrayerKey): number | null {
  const match = TIME_PATTERN.exec(convertToLatinDigits(text).replace(/\p{Cf}/gu, ''));
  if (!match) return null;

  const [, hourText, minuteText, secondText = '0', amMarker, pmMarker] = match;
  const minutes = Number(minuteText) + Math.round(Number(secondText) / 60);
  let hour = Number(hourText);
  if (hour === 0 || hour > 12) return hour * 60 + minutes;

  hour %= 12;
  if (pmMarker) hour += 12;
  while (!amMarker && !pmMarker && hour < EARLIEST_HOURS[prayer]) hour += 12;
  return hour * 60 + minutes;
}
