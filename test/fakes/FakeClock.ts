import { getUtcOffsetMinutes } from '@/lib/time/timezone';
import type { Clock } from '@/services/Clock';

import { Emitter } from '../../dev/fakes/Emitter';

/** Its time changes only when a test calls setNow. */
export class FakeClock implements Clock {
  deviceTimezone = 'Europe/Berlin';
  readonly changes = new Emitter<{ previousMs: number; currentMs: number }>();
  private nowMs: number;

  constructor(now: string) {
    this.nowMs = Date.parse(now);
  }

  setNow(now: string | number) {
    const previousMs = this.nowMs;
    this.nowMs = new Date(now).getTime();
    this.changes.emitValue({ previousMs, currentMs: this.nowMs });
  }

  getNow() {
    return new Date(this.nowMs);
  }

  getDeviceTimezone() {
    return this.deviceTimezone;
  }

  getDeviceUtcOffsetMinutes(instant: Date) {
    return getUtcOffsetMinutes(instant, this.deviceTimezone);
  }

  subscribeToTicks(intervalMs: number, listener: () => void) {
    return this.changes.addListener(({ previousMs, currentMs }) => {
      if (Math.floor(previousMs / intervalMs) !== Math.floor(currentMs / intervalMs)) listener();
    });
  }
}
