import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import type { CongregationTime, DayTimes } from '@/lib/prayer/DayTimes';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import { formatZonedClockTime } from '@/lib/time/timezone';

interface IqamaViolation extends CongregationTime {
  prayer: PrayerKey;
  problem: string;
}

/** Returns each iqama of the consecutive days that is outside its prayer's time. */
function listIqamaViolations(config: MosqueConfig, days: DayTimes[]): IqamaViolation[] {
  const prayers = days.flatMap(({ date, times, iqamas }) =>
    PRAYER_KEYS.map((prayer) => ({ date, prayer, start: times[prayer], iqama: iqamas[prayer] })),
  );
  return prayers.flatMap(({ date, prayer, start, iqama }, index) => {
    const end = prayers[index + 1]?.start;
    if (!iqama || !end || (iqama.time >= start && iqama.time < end)) return [];

    const [iqamaText, startText, endText] = [iqama.time, start, end].map((instant) =>
      formatZonedClockTime(instant, config.timezone),
    );
    return {
      ...iqama,
      prayer,
      problem: `gives ${iqamaText} on ${date}, but ${prayer} lasts from ${startText} to ${endText}`,
    };
  });
}

export function checkIqamaRules(config: MosqueConfig, days: DayTimes[]): void {
  const violation = listIqamaViolations(config, days).find(({ field }) => field !== null);
  if (!violation) return;
  const { field, rule, problem } = violation;
  throw new InputError(`${MOSQUE_FILE_NAME}: ${field} (${JSON.stringify(rule)}) ${problem}`);
}

/** A timetable's iqama is only warned of, because a mosque may combine two prayers. */
export function listIqamaWarnings(config: MosqueConfig, days: DayTimes[]): string[] {
  return listIqamaViolations(config, days)
    .filter(({ field }) => field === null)
    .map(({ prayer, problem }) => `Warning: the timetable's ${prayer} iqama ${problem}.`);
}

/** Returns one warning for each Juma sitting that is not between Dhuhr and Asr. */
export function listJumaWarnings(config: MosqueConfig, days: DayTimes[]): string[] {
  const formatInstant = (time: Date): string => formatZonedClockTime(time, config.timezone);
  return days.flatMap(({ date, times, jumaSittings }) =>
    jumaSittings
      .map(({ time }) => time)
      .filter((jumaTime) => jumaTime < times.dhuhr || jumaTime >= times.asr)
      .map(
        (jumaTime) =>
          `Warning: on ${date} Juma at ${formatInstant(jumaTime)} is not between Dhuhr (${formatInstant(times.dhuhr)}) and Asr (${formatInstant(times.asr)}).`,
      ),
  );
}
