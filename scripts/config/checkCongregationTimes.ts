import { MOSQUE_FILE_NAME, type MosqueConfig } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import { listJumaTimes } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/getDayTimes';
import { isObligatoryPrayer, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import { listPrayerOccurrences } from '@/lib/prayer/prayerPeriod';
import { findTimetableDay } from '@/lib/prayer/timetable';
import { isFridayDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

interface IqamaFault {
  prayer: ObligatoryPrayer;
  isFromTimetable: boolean;
  problem: string;
}

/** Returns each iqama of the consecutive days that is outside its prayer's time. */
function listIqamaFaults(config: MosqueConfig, days: DayTimes[]): IqamaFault[] {
  const occurrences = days.flatMap(listPrayerOccurrences);
  return occurrences.flatMap(({ prayer, date, time, iqamaTime }, index) => {
    const end = occurrences[index + 1]?.time;
    if (!isObligatoryPrayer(prayer) || !iqamaTime || !end) return [];
    if (iqamaTime >= time && iqamaTime < end) return [];

    const [iqamaText, startText, endText] = [iqamaTime, time, end].map((instant) =>
      formatZonedClockTime(instant, config.timezone),
    );
    return {
      prayer,
      isFromTimetable: Boolean(findTimetableDay(config.timetable, date)?.iqama?.[prayer]),
      problem: `gives ${iqamaText} on ${date}, but ${prayer} lasts from ${startText} to ${endText}`,
    };
  });
}

export function checkIqamaRules(config: MosqueConfig, days: DayTimes[]): void {
  const fault = listIqamaFaults(config, days).find(({ isFromTimetable }) => !isFromTimetable);
  if (!fault) return;
  const rule = JSON.stringify(config.iqamaRules[fault.prayer]);
  throw new InputError(
    `${MOSQUE_FILE_NAME}: iqamaRules.${fault.prayer} (${rule}) ${fault.problem}`,
  );
}

/** A timetable's iqama is only warned of, because a mosque may combine two prayers. */
export function listIqamaWarnings(config: MosqueConfig, days: DayTimes[]): string[] {
  return listIqamaFaults(config, days)
    .filter(({ isFromTimetable }) => isFromTimetable)
    .map(({ prayer, problem }) => `Warning: the timetable's ${prayer} iqama ${problem}.`);
}

/** Returns one warning for each Juma sitting that is not between Dhuhr and Asr. */
export function listJumaWarnings(config: MosqueConfig, days: DayTimes[]): string[] {
  const formatInstant = (time: Date): string => formatZonedClockTime(time, config.timezone);
  return days
    .filter(({ date }) => isFridayDate(date))
    .flatMap(({ date, times }) =>
      listJumaTimes(config, date)
        .filter((jumaTime) => jumaTime < times.dhuhr || jumaTime >= times.asr)
        .map(
          (jumaTime) =>
            `Warning: on ${date} Juma at ${formatInstant(jumaTime)} is not between Dhuhr (${formatInstant(times.dhuhr)}) and Asr (${formatInstant(times.asr)}).`,
        ),
    );
}
