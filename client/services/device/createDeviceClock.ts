import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/Clock';
import { createClock } from '@/services/createClock';

export function createDeviceClock(): Clock {
  return createClock({
    getNow: () => new Date(),
    // Hermes caches the timezone, so Date.getTimezoneOffset is stale after travel.
    getDeviceTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  });
}
