import { z } from 'zod/v3';

import type { EventCache } from '@/lib/events/calendarEvent';
import { isIsoDate } from '@/lib/time/isoDate';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const eventSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    description: z.string().optional(),
    location: z.string().optional(),
    start: z.string(),
    end: z.string(),
    allDay: z.boolean(),
  })
  .refine(({ start, end, allDay }) =>
    allDay ? isIsoDate(start) && isIsoDate(end) : Date.parse(start) <= Date.parse(end),
  );

const schema = z.object({ events: z.array(eventSchema), fetchedAt: z.string().datetime() });

function recoverData(data: unknown): EventCache | null {
  const cache = schema.extend({ events: z.array(z.unknown()) }).safeParse(data).data;
  if (!cache) return null;
  return {
    ...cache,
    events: cache.events.flatMap((event) => eventSchema.safeParse(event).data ?? []),
  };
}

export function createEventCacheStore(storage: KeyValueStorage): PersistedStore<EventCache | null> {
  return createPersistedStore(storage, {
    key: 'munara.eventCache',
    migrations: [],
    schema: schema.nullable(),
    defaultData: null,
    recoverData,
  });
}
