import type { DayTimes } from '@/lib/prayer/DayTimes';
import type { FastingLabel } from '@/lib/prayer/findFastingLabel';
import type { PrayerKey } from '@/lib/prayer/prayerKeys';

import type { CalendarDay } from './describeCalendarDay';

export interface TimeCell {
  /** Without AM or PM. */
  text: string;
  /** Days from the row's date to the date of the time: 1 for an Isha after midnight. */
  dayOffset: number;
}

export interface StartCell extends TimeCell {
  fastingLabel: FastingLabel | null;
}

/** One day of the month table and of the printed page. */
export interface MonthRow extends CalendarDay {
  day: DayTimes;
  weekday: string;
  starts: Record<PrayerKey, StartCell>;
  /** The sittings as one text, or null unless the day is a Friday. */
  jumaTimes: string | null;
  /** null for a day of the timetable, and for a mosque without one. */
  sourceNote: Footnote | null;
}

export interface Footnote {
  /** Shown in each row or cell to which text applies. */
  mark: string;
  text: string;
}
