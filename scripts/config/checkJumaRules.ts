import type { DayTimes } from '@/lib/prayer/DayTimes';
import { formatZonedClockTime } from '@/lib/time/timezone';

import { MosqueFileError } from './MosqueFileError';
import { summarizeWarnings } from './summarizeWarnings';

/** Throws an InputError for a rule that puts a Juma sitting before sunrise. */
export function checkJumaRules(days: DayTimes[], timezone: string): void {
  for (const { date, times, jumaSittings } of days) {
    const sitting = jumaSittings.find(({ field, time }) => field !== null && time < times.sunrise);
    if (sitting) {
      throw new MosqueFileError(
        `${sitting.field} (${JSON.stringify(sitting.rule)}) gives ${formatZonedClockTime(sitting.time, timezone)} on ${date}, which is before sunrise. It is probably a 12-hour time; write a 24-hour time.`,
      );
    }
  }
}

/** A sitting outside Dhuhr's time is only warned of, because some mosques start before Dhuhr. */
export function listJumaWarnings(days: DayTimes[], timezone: string): string[] {
  const formatInstant = (instant: Date): string => formatZonedClockTime(instant, timezone);
  return summarizeWarnings(
    days.flatMap(({ date, times, jumaSittings }) =>
      jumaSittings
        .filter(({ time }) => time < times.dhuhr || time >= times.asr)
        .map(({ field, time }) => ({
          subject: field ?? 'the timetable',
          problem: `puts Juma at ${formatInstant(time)} on ${date}, which is not between Dhuhr at ${formatInstant(times.dhuhr)} and Asr at ${formatInstant(times.asr)}`,
        })),
    ),
  );
}
