import type { Clock } from '@/services/Clock';

/** offsetMs is added to the system time. */
export function createDeviceClock(offsetMs = 0): Clock {
  function getNow(): Date {
    return new Date(Date.now() + offsetMs);
  }

  return {
    getNow,
    getDeviceUtcOffsetMinutes: (instant) => -instant.getTimezoneOffset(),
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
