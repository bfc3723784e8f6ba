import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** An IANA name. It can change while the app runs. */
  getDeviceTimezone(): string;
  /** The offset is positive east of Greenwich. */
  getDeviceUtcOffsetMinutes(instant: Date): number;
  /** Calls listener each time the clock passes a multiple of intervalMs. */
  subscribeToTicks(intervalMs: number, listener: () => void): Unsubscribe;
}
