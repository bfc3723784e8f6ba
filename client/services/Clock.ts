import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** The offset is positive east of Greenwich. */
  getDeviceUtcOffsetMinutes(instant: Date): number;
  /** Calls listener each time the clock passes a multiple of intervalMs. */
  subscribeToTicks(intervalMs: number, listener: () => void): Unsubscribe;
}
