import type { Direction } from '@/lib/languages';
import type { DeviceLocale } from '@/services/DeviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  languageTag = 'en-GB';
  layoutDirection: Direction = 'ltr';
  restartCount = 0;
  private nextLayoutDirection: Direction = 'ltr';

  getLanguageTag() {
    return this.languageTag;
  }

  getLayoutDirection() {
    return this.layoutDirection;
  }

  setLayoutDirection(direction: Direction) {
    this.nextLayoutDirection = direction;
  }

  async restartApp() {
    this.restartCount += 1;
    this.layoutDirection = this.nextLayoutDirection;
  }
}
