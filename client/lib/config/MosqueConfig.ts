import type { z } from 'zod/v3';

import type { PrayerConfig } from '@/lib/prayer/PrayerConfig';

import type { mosqueSchema } from './mosqueSchema';

/** The fields of mosque.json, the timetable, and the values derived from both. */
export type MosqueConfig = z.infer<typeof mosqueSchema> & PrayerConfig;
