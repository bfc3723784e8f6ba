import { z } from 'zod/v3';

import type { QiblaLocation } from '@/lib/travel/QiblaLocation';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const schema = z.object({
  source: z.enum(['gps', 'postal']),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  label: z.string(),
  obtainedAt: z.string().datetime(),
  deviceTimezone: z.string().nullable(),
});

export function createQiblaLocationStore(
  storage: KeyValueStorage,
): PersistedStore<QiblaLocation | null> {
  return createPersistedStore(storage, {
    key: 'munara.qiblaLocation',
    migrations: [(location) => ({ ...location, deviceTimezone: null })],
    schema: schema.nullable(),
    defaultData: null,
  });
}
