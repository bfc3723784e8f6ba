import type { HapticFeedback } from '@/services/HapticFeedback';

export class FakeHapticFeedback implements HapticFeedback {
  impactCount = 0;

  playLightImpact(): void {
    this.impactCount += 1;
  }
}
