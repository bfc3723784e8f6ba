import type { Direction } from '@/lib/languages';

export interface DeviceLocale {
  getLanguageTag(): string;
  /** Constant until the app restarts. */
  getLayoutDirection(): Direction;
  /** Takes effect at the next start. */
  setLayoutDirection(direction: Direction): void;
  restartApp(): Promise<void>;
}
