import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { formatHijriMonth } from '@/lib/hijri/monthStarts';
import type { Place } from '@/lib/places/places';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { addDays, convertFromEpochDay, type IsoDate, listDates } from '@/lib/time/isoDate';

import { checkBankAccount } from './checkBankAccount';
import { checkContactPhone } from './checkContactPhone';
import { checkIqamaRules, listIqamaWarnings } from './checkIqamaRules';
import { checkJumaRules, listJumaWarnings } from './checkJumaRules';
import { checkSolarNoon } from './checkSolarNoon';
import { checkTimeOrder } from './checkTimeOrder';
import { checkTimetable, listTimetableNotes } from './checkTimetable';
import { formatComparisonDays } from './formatComparisonDays';
import { listLocationNotes } from './listLocationNotes';

const CHECKED_DAY_COUNT = 366;

function listShiftedMonthNotes({ monthStartOverrides, hijriMonthStarts }: MosqueConfig): string[] {
  return [...monthStartOverrides]
    .filter(([monthIndex]) => !(formatHijriMonth(monthIndex) in hijriMonthStarts))
    .map(
      ([monthIndex, epochDay]) =>
        `Note: Hijri month ${formatHijriMonth(monthIndex)} moves to ${convertFromEpochDay(epochDay)}, so that every month has 29 or 30 days.`,
    );
}

/** Checks a year from today. Returns the lines of the report, or throws an InputError. */
export function createConfigReport(
  config: MosqueConfig,
  today: IsoDate,
  nearestTown: Place | null,
): string[] {
  const { timezone } = config;
  const range = { first: today, last: addDays(today, CHECKED_DAY_COUNT) };
  const dates = listDates(range);

  checkContactPhone(config.contactPhone);
  if (config.bankAccount) checkBankAccount(config.bankAccount);
  // A wrong position would also fail the later checks, with a misleading message.
  checkSolarNoon(config, dates);
  checkTimetable(config);
  const days = dates.map((date) => getDayTimes(config, date));
  checkTimeOrder(config, days);
  checkIqamaRules(days, timezone);
  checkJumaRules(days, timezone);

  return [
    `Checked the times from ${range.first} to ${range.last}. Compare these days with your sheet.`,
    "On Fridays members see the Juma times in place of Dhuhr's iqama.",
    '',
    ...formatComparisonDays(config, days),
    ...listLocationNotes(config, nearestTown),
    ...listTimetableNotes(config, today),
    ...listShiftedMonthNotes(config),
    ...listJumaWarnings(days, timezone),
    ...listIqamaWarnings(days, timezone),
  ];
}
