import { createRecord } from '@/lib/collections';
import { calculateDayTimes } from '@/lib/prayer/calculateDayTimes';
import { isSolarNoonPlausible } from '@/lib/prayer/isSolarNoonPlausible';
import type { CalculationConfig } from '@/lib/prayer/PrayerConfig';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

export interface LocalPrayerTime {
  prayer: PrayerKey;
  /** For an Isha after midnight this is the previous day. */
  date: IsoDate;
  time: Date;
}

interface CalculatedLocalTimes {
  status: 'calculated';
  /** Yesterday's Isha while it is still ahead, or else empty. */
  tonight: LocalPrayerTime[];
  today: LocalPrayerTime[];
  tomorrow: LocalPrayerTime[];
  next: LocalPrayerTime | undefined;
}

export type LocalTimes = CalculatedLocalTimes | { status: 'otherTimezone' | 'polar' };

// The mosque's offsets and highLatitudeRule are chosen for its own town, so neither applies.
function createLocalConfig(
  { calcMethod, fajrAngle, ishaAngle, asrFactor }: CalculationConfig,
  location: ZonedCoordinates,
): CalculationConfig {
  return {
    ...location,
    calcMethod,
    fajrAngle,
    ishaAngle,
    asrFactor,
    highLatitudeRule: 'whenUnreachable',
    offsets: createRecord(PRAYER_KEYS, () => 0),
  };
}

function listPrayerTimes(config: CalculationConfig, date: IsoDate): LocalPrayerTime[] {
  const times = calculateDayTimes(config, date);
  return PRAYER_KEYS.map((prayer) => ({ prayer, date, time: times[prayer] }));
}

/** Also false if a time is an invalid Date. */
function isStrictlyIncreasing(prayerTimes: LocalPrayerTime[]): boolean {
  return prayerTimes.every(({ time }, index) => {
    const previous = prayerTimes[index - 1];
    return !previous || time > previous.time;
  });
}

/** Applies the method of mosque to location, whose timezone is the phone's. */
export function calculateLocalTimes(
  mosque: CalculationConfig,
  location: ZonedCoordinates,
  now: Date,
): LocalTimes {
  const date = getZonedDate(now, location.timezone);
  if (!isSolarNoonPlausible(location, date)) return { status: 'otherTimezone' };

  const config = createLocalConfig(mosque, location);
  const today = listPrayerTimes(config, date);
  const tomorrow = listPrayerTimes(config, addDays(date, 1));
  // Times are invalid during a polar day or night, and out of order on the days around it.
  if (!isStrictlyIncreasing([...today, ...tomorrow])) return { status: 'polar' };

  const tonight = listPrayerTimes(config, addDays(date, -1)).filter(({ time }) => time > now);
  const next = [...tonight, ...today, ...tomorrow].find(({ time }) => time > now);
  return { status: 'calculated', tonight, today, tomorrow, next };
}
