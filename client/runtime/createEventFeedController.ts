import { createStore } from 'zustand/vanilla';

import { createSharedTask } from '@/lib/tasks';
import { isWithinMaxAge, MINUTE_MS } from '@/lib/time/durations';
import type { EventsFailure } from '@/services/EventsSource';
import type { ReadonlyStore } from '@/stores/createPersistedStore';

import type { RuntimeDependencies } from './RuntimeDependencies';

export interface EventFeedStatus {
  isRefreshing: boolean;
  /** The outcome of the last refresh, if it failed. */
  failure: EventsFailure['status'] | 'unexpectedError' | null;
}

export interface EventFeedController {
  status: ReadonlyStore<EventFeedStatus>;
  /** Concurrent calls share one request. A failure keeps the cache. */
  refreshEvents: () => Promise<void>;
  refreshStaleEvents: () => Promise<void>;
}

const MAX_CACHE_AGE_MS = 30 * MINUTE_MS;

export function createEventFeedController({
  services: { clock, eventsSource },
  stores: { eventCache },
}: RuntimeDependencies): EventFeedController {
  const status = createStore<EventFeedStatus>(() => ({ isRefreshing: false, failure: null }));

  const refreshEvents = createSharedTask(async () => {
    status.setState({ isRefreshing: true });
    // An unexpected error must not leave the screen loading.
    const result = await eventsSource
      .fetchEvents(clock.getNow())
      .catch(() => ({ status: 'unexpectedError' }) as const);
    if (result.status === 'loaded') {
      const { events, hasMoreEvents } = result;
      const cache = { events, hasMoreEvents, fetchedAt: clock.getNow().toISOString() };
      void eventCache.updateData(() => cache);
    }
    status.setState({
      isRefreshing: false,
      failure: result.status === 'loaded' ? null : result.status,
    });
  });

  async function refreshStaleEvents(): Promise<void> {
    const cache = eventCache.getState().data;
    if (!cache || !isWithinMaxAge(cache.fetchedAt, MAX_CACHE_AGE_MS, clock.getNow())) {
      await refreshEvents();
    }
  }

  return { status, refreshEvents, refreshStaleEvents };
}
