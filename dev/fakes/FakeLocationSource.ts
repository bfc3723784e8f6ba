import type { Coordinates } from '@/lib/coordinates';
import type { Position } from '@/lib/travel/position';
import type { LocationSource, PositionResult } from '@/services/LocationSource';

export class FakeLocationSource implements LocationSource {
  isAccessGranted = false;
  lastKnownPosition: Position | null = null;
  requestCount = 0;

  constructor(public result: PositionResult | Promise<PositionResult>) {}

  /** Simulates a phone with location access whose system obtained a fix at instant. */
  setPosition({ latitude, longitude }: Coordinates, instant: Date): void {
    this.isAccessGranted = true;
    this.lastKnownPosition = { latitude, longitude, obtainedAt: instant.toISOString() };
    this.result = { status: 'found', coordinates: { latitude, longitude } };
  }

  async hasAccess(): Promise<boolean> {
    return this.isAccessGranted;
  }

  async findLastKnownPosition(): Promise<Position | null> {
    return this.isAccessGranted ? this.lastKnownPosition : null;
  }

  async requestPosition(): Promise<PositionResult> {
    this.requestCount += 1;
    const result = await this.result;
    this.isAccessGranted = result.status === 'found' || result.status === 'timeout';
    return result;
  }
}
