import type { Localizer } from '@/i18n/createLocalizer';
import { RAMADAN } from '@/lib/hijri/ummAlQura';

import type { MonthRow, TimeCell } from './MonthRow';

function formatDayOffsetNote({ t, formatSignedNumber }: Localizer, dayOffset: number): string {
  const text = t(dayOffset > 0 ? 'month.notes.nextDay' : 'month.notes.previousDay');
  return `${formatSignedNumber(dayOffset)} ${text}`;
}

/** Explains each mark once. otherCells are the times that are shown besides the starts of rows. */
export function listMonthNotes(
  localizer: Localizer,
  rows: MonthRow[],
  otherCells: TimeCell[] = [],
): string[] {
  const cells = [...rows.flatMap(({ starts }) => Object.values(starts)), ...otherCells];
  const hasRamadanDay = rows.some(({ hijriDate }) => hijriDate.month === RAMADAN);
  const notes = [
    hasRamadanDay ? localizer.t('month.notes.ramadan') : null,
    ...rows.map(({ sourceNote }) => sourceNote && `${sourceNote.mark} ${sourceNote.text}`),
    ...cells
      .filter(({ dayOffset }) => dayOffset !== 0)
      .map(({ dayOffset }) => formatDayOffsetNote(localizer, dayOffset)),
  ];
  return [...new Set(notes)].filter((note) => note !== null);
}
