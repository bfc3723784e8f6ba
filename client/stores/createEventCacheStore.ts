import { z } from 'zod/v3';

import { type EventCache, MAX_EVENT_COUNT } from '@/lib/events/calendarEvent';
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

const schema = z.object({
  events: z.array(eventSchema),
  hasMoreEvents: z.boolean(),
  fetchedAt: z.string().datetime(),
});

/** Version 1 did not record the cap, so a full list is assumed to have been cut off. */
function addHasMoreEvents(data: Record<string, unknown>): Record<string, unknown> {
  const hasMoreEvents = Array.isArray(data.events) && data.events.length >= MAX_EVENT_COUNT;
  return { ...data, hasMoreEvents };
}

function recoverData(data: unknown): EventCache | null {
  const cache = schema
    .extend({ events: z.array(z.unknown()), hasMoreEvents: z.boolean().catch(false) })
    .safeParse(data).data;
  if (!cache) return null;
  return {
    ...cache,
    events: cache.events.flatMap((event) => eventSchema.safeParse(event).data ?? []),
  };
}

export function createEventCacheStore(storage: KeyValueStorage): PersistedStore<EventCache | null> {
  return createPersistedStore(storage, {
    key: 'munara.eventCache',
    migrations: [addHasMoreEvents],
    schema: schema.nullable(),
    defaultData: null,
    recoverData,
  });
}
