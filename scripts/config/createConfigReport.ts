import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { formatHijriMonth } from '@/lib/hijri/monthStarts';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { addDays, convertFromEpochDay, type IsoDate, listDates } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

import { checkBankAccount } from './checkBankAccount';
import { checkIqamaRules, listIqamaWarnings, listJumaWarnings } from './checkCongregationTimes';
import { checkTimeOrder } from './checkTimeOrder';
import { checkTimetable, listTimetableNotes } from './checkTimetable';

const CHECKED_DAY_COUNT = 366;

function listShiftedMonthNotes({ monthStartOverrides, hijriMonthStarts }: MosqueConfig): string[] {
  return [...monthStartOverrides]
    .filter(([monthIndex]) => !(formatHijriMonth(monthIndex) in hijriMonthStarts))
    .map(
      ([monthIndex, epochDay]) =>
        `Note: Hijri month ${formatHijriMonth(monthIndex)} moves to ${convertFromEpochDay(epochDay)}, so that every month has 29 or 30 days.`,
    );
}

/** Lets staff notice wrong coordinates, which no rule can detect. */
function formatTimesForComparison(config: MosqueConfig, date: IsoDate): string {
  const { times } = getDayTimes(config, date);
  const labels = PRAYER_KEYS.map(
    (prayer) => `${prayer} ${formatZonedClockTime(times[prayer], config.timezone)}`,
  );
  return `Times on ${date}: ${labels.join(', ')}.`;
}

/** Checks a year from today. Returns the lines of the report, or throws an InputError. */
export function createConfigReport(config: MosqueConfig, today: IsoDate): string[] {
  const range = { first: today, last: addDays(today, CHECKED_DAY_COUNT) };
  const days = listDates(range).map((date) => getDayTimes(config, date));

  if (config.bankAccount) checkBankAccount(config.bankAccount);
  checkTimetable(config);
  checkTimeOrder(config, days);
  checkIqamaRules(config, days);

  return [
    ...listJumaWarnings(config, days),
    ...listIqamaWarnings(config, days),
    ...listTimetableNotes(config, today),
    ...listShiftedMonthNotes(config),
    formatTimesForComparison(config, today),
    `The configuration of ${config.name} is valid. Checked the times from ${range.first} to ${range.last}.`,
  ];
}
