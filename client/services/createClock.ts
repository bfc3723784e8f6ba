import { getUtcOffsetMinutes } from '@/lib/time/timezone';

import type { Clock } from './Clock';

export function createClock({
  getNow,
  getDeviceTimezone,
}: Pick<Clock, 'getNow' | 'getDeviceTimezone'>): Clock {
  return {
    getNow,
    getDeviceTimezone,
    getDeviceUtcOffsetMinutes: (instant) => getUtcOffsetMinutes(instant, getDeviceTimezone()),
    subscribeToTicks(intervalMs, listener) {
      let timeout: ReturnType<typeof setTimeout>;
      // Each delay is derived from the clock, so ticks do not drift as those of setInterval do.
      function scheduleTick(): void {
        timeout = setTimeout(handleTick, intervalMs - (getNow().getTime() % intervalMs));
      }
      function handleTick(): void {
        scheduleTick();
        listener();
      }
      scheduleTick();
      return () => clearTimeout(timeout);
    },
  };
}
