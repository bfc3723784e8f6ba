import {
  MOSQUE_FILE_NAME,
  type MosqueConfig,
  TIMETABLE_FILE_NAME,
} from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import { listJumaTimes } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/getDayTimes';
import { isObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import { listPrayerOccurrences } from '@/lib/prayer/prayerPeriod';
import { findTimetableDay } from '@/lib/prayer/timetable';
import { isFriday } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

/** Throws an InputError if an iqama on one of the consecutive days is after its prayer's end. */
export function checkIqamaTimes(config: MosqueConfig, days: DayTimes[]): void {
  const occurrences = days.flatMap(listPrayerOccurrences);
  for (const [index, { prayer, date, iqamaTime }] of occurrences.entries()) {
    const end = occurrences[index + 1]?.time;
    if (!isObligatoryPrayer(prayer) || !iqamaTime || !end || iqamaTime < end) continue;

    const field = findTimetableDay(config.timetable, date)?.iqama?.[prayer]
      ? `${TIMETABLE_FILE_NAME}: iqama.${prayer}`
      : `${MOSQUE_FILE_NAME}: iqamaRules.${prayer} (${JSON.stringify(config.iqamaRules[prayer])})`;
    throw new InputError(
      `${field} gives ${formatZonedClockTime(iqamaTime, config.timezone)} on ${date}, but ${prayer} ends at ${formatZonedClockTime(end, config.timezone)}`,
    );
  }
}

/** Returns one warning for each Juma sitting that is not between Dhuhr and Asr. */
export function listJumaWarnings(config: MosqueConfig, days: DayTimes[]): string[] {
  const formatInstant = (time: Date): string => formatZonedClockTime(time, config.timezone);
  return days
    .filter(({ date }) => isFriday(date))
    .flatMap(({ date, times }) =>
      listJumaTimes(config, date)
        .filter((jumaTime) => jumaTime < times.dhuhr || jumaTime >= times.asr)
        .map(
          (jumaTime) =>
            `Warning: on ${date} Juma at ${formatInstant(jumaTime)} is not between Dhuhr (${formatInstant(times.dhuhr)}) and Asr (${formatInstant(times.asr)}).`,
        ),
    );
}
