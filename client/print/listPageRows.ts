import { createTimeCell } from '@/i18n/month/createTimeCell';
import { listMonthNames } from '@/i18n/month/listMonthNames';
import { listMonthRows } from '@/i18n/month/listMonthRows';
import { createRecord } from '@/lib/collections';
import { findCongregation } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import { parseIsoDate } from '@/lib/time/isoDate';

import type { IqamaCell, MonthPageOptions, PageRow } from './MonthPage';

/** Returns the rows of the month table, with the columns for which only paper has the width. */
export function listPageRows({ localizer, config, calendar, month }: MonthPageOptions): PageRow[] {
  const gregorianMonthNames = listMonthNames(localizer, 'gregorian');
  const hijriMonthNames = listMonthNames(localizer, 'hijri');

  function createIqamaCell(day: DayTimes, prayer: ObligatoryPrayer): IqamaCell | null {
    const congregation = findCongregation(day, prayer);
    const time = congregation?.times[0];
    if (!time) return null;
    return {
      ...createTimeCell(localizer, day.date, time, config.timezone),
      kind: congregation.kind,
    };
  }

  return listMonthRows(localizer, config, calendar, month).map((row) => ({
    ...row,
    gregorianMonthName: gregorianMonthNames[parseIsoDate(row.day.date).month - 1] ?? '',
    hijriMonthName: hijriMonthNames[row.hijriDate.month - 1] ?? '',
    iqamas: createRecord(OBLIGATORY_PRAYERS, (prayer) => createIqamaCell(row.day, prayer)),
  }));
}
