import { getZonedDate } from '@/lib/time/timezone';
import type { Clock } from '@/services/Clock';
import type { FetchFeed } from '@/services/createCalendarFeedSource';

import { createSampleFeed } from './createSampleFeed';

/** With network "slow" the request never answers, so it ends in the app's timeout. */
export function createFakeFetch(network: string | null, clock: Clock, timezone: string): FetchFeed {
  return async (_url, { signal }) => {
    if (network === 'offline') throw new TypeError('Network request failed');
    if (network === 'slow') {
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    }
    return new Response(createSampleFeed(getZonedDate(clock.getNow(), timezone)));
  };
}
