import type { LocationSource, PositionResult } from '@/services/LocationSource';

export class FakeLocationSource implements LocationSource {
  requestCount = 0;

  constructor(public result: PositionResult | Promise<PositionResult>) {}

  async requestPosition(): Promise<PositionResult> {
    this.requestCount += 1;
    return this.result;
  }
}
