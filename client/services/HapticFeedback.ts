export interface HapticFeedback {
  playLightImpact(): void;
}
