import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { parseConfigFile } from '@/lib/config/parseConfigFile';
import {
  MOSQUE_FILE_NAME,
  parseMosqueConfig,
  TIMETABLE_FILE_NAME,
} from '@/lib/config/parseMosqueConfig';
import { isoDateField } from '@/lib/fields';
import { timetableDaySchema } from '@/lib/prayer/timetable';

import { loadJsonFile } from './files';
import { checkCopiedFields } from '../config/checkCopiedFields';

const timetableDaysSchema = z.record(isoDateField, timetableDaySchema);

/** Unlike the app, which validates a timetable day when it reads it, this validates every day. */
export function loadConfig(configDirectory: string): MosqueConfig {
  const mosqueJson = loadJsonFile(path.join(configDirectory, MOSQUE_FILE_NAME));
  // This precedes the schema, whose messages name the expected format but not the cause.
  checkCopiedFields(mosqueJson);
  const timetablePath = path.join(configDirectory, TIMETABLE_FILE_NAME);
  const config = parseMosqueConfig(
    mosqueJson,
    existsSync(timetablePath) ? loadJsonFile(timetablePath) : undefined,
  );
  parseConfigFile(TIMETABLE_FILE_NAME, timetableDaysSchema, config.timetable);
  return config;
}
