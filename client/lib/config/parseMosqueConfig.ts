import { z } from 'zod/v3';

import { isRecord } from '@/lib/collections';
import { createField } from '@/lib/fields';
import { calculateMonthStartOverrides } from '@/lib/hijri/monthStarts';
import {
  findTimetableRange,
  type Timetable,
  TIMETABLE_FORMAT_VERSION,
} from '@/lib/prayer/timetable';

import type { MosqueConfig } from './MosqueConfig';
import { mosqueSchema } from './mosqueSchema';
import { parseConfigFile } from './parseConfigFile';

export const MOSQUE_FILE_NAME = 'mosque.json';
export const TIMETABLE_FILE_NAME = 'timetable.json';

const timetableFileSchema = z.strictObject({
  version: createField(
    z.number().int().min(1).max(TIMETABLE_FORMAT_VERSION),
    `from 1 to ${TIMETABLE_FORMAT_VERSION}`,
  ),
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
