import { OBLIGATORY_PRAYERS, type ObligatoryPrayer, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';

import type { Column } from '../tables/Table';

export type IqamaKey = `${ObligatoryPrayer}_iqama`;

export function getIqamaKey(prayer: ObligatoryPrayer): IqamaKey {
  return `${prayer}_iqama`;
}

/** The names of columns in --column and in the output of timetable:print. */
export const CONGREGATION_KEYS = [...OBLIGATORY_PRAYERS.map(getIqamaKey), 'juma'] as const;
export const TIME_KEYS = [...PRAYER_KEYS, ...CONGREGATION_KEYS] as const;
export const COLUMN_KEYS = ['date', ...TIME_KEYS] as const;

export type TimeKey = (typeof TIME_KEYS)[number];
export type ColumnKey = (typeof COLUMN_KEYS)[number];

export type ColumnMap = Partial<Record<ColumnKey, Column>>;
