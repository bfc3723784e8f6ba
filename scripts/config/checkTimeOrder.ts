import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { MOSQUE_FILE_NAME, TIMETABLE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { listPrayerOccurrences, type PrayerOccurrence } from '@/lib/prayer/prayerPeriod';
import { formatZonedClockTime } from '@/lib/time/timezone';

function formatOccurrence({ prayer, date, time }: PrayerOccurrence, timezone: string): string {
  return `${prayer} of ${date} (${formatZonedClockTime(time, timezone)})`;
}

/** Throws an InputError unless every time of the consecutive days exists and follows the last. */
export function checkTimeOrder(config: MosqueConfig, days: DayTimes[]): void {
  let previous: PrayerOccurrence | undefined;
  for (const current of days.flatMap(listPrayerOccurrences)) {
    if (Number.isNaN(current.time.getTime())) {
      throw new InputError(
        `${MOSQUE_FILE_NAME}: latitude ${config.latitude} gives no ${current.prayer} time on ${current.date}, because the sun does not rise or set`,
      );
    }
    if (previous && current.time <= previous.time) {
      const problem = `${formatOccurrence(current, config.timezone)} is not after ${formatOccurrence(previous, config.timezone)}`;
      throw new InputError(
        current.date in config.timetable
          ? `${TIMETABLE_FILE_NAME}: ${problem}`
          : `${MOSQUE_FILE_NAME}: ${problem}, with latitude ${config.latitude} and offsets ${JSON.stringify(config.offsets)}`,
      );
    }
    previous = current;
  }
}
