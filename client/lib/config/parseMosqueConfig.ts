import { z } from 'zod/v3';

import { isRecord } from '@/lib/collections';
import { calculateMonthStartOverrides, type MonthStartOverrides } from '@/lib/hijri/monthStarts';
import {
  findTimetableRange,
  type Timetable,
  TIMETABLE_FORMAT_VERSION,
} from '@/lib/prayer/timetable';
import type { DateRange } from '@/lib/time/isoDate';

import { createField } from './fields';
import { mosqueSchema } from './mosqueSchema';
import { parseConfigFile } from './parseConfigFile';

export const MOSQUE_FILE_NAME = 'mosque.json';
export const TIMETABLE_FILE_NAME = 'timetable.json';

export interface MosqueConfig extends z.infer<typeof mosqueSchema> {
  timetable: Timetable;
  timetableRange: DateRange | null;
  monthStartOverrides: MonthStartOverrides;
}

const timetableFileSchema = z.strictObject({
  version: createField(z.literal(TIMETABLE_FORMAT_VERSION), String(TIMETABLE_FORMAT_VERSION)),
  days: z.custom<Timetable>(isRecord, 'must be an object keyed by date'),
});

/** Throws an InputError if a file is invalid. Without timetableJson every day is calculated. */
export function parseMosqueConfig(mosqueJson: unknown, timetableJson?: unknown): MosqueConfig {
  const fields = parseConfigFile(MOSQUE_FILE_NAME, mosqueSchema, mosqueJson);
  const timetable =
    timetableJson === undefined
      ? {}
      : parseConfigFile(TIMETABLE_FILE_NAME, timetableFileSchema, timetableJson).days;
  return {
    ...fields,
    timetable,
    timetableRange: findTimetableRange(timetable),
    monthStartOverrides: calculateMonthStartOverrides(fields.hijriMonthStarts),
  };
}
