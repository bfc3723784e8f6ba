import type { AppLifecycle } from '@/services/AppLifecycle';

import { Emitter } from '../../dev/fakes/Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private state = 'foreground';
  private readonly changes = new Emitter();

  isInForeground = () => this.state === 'foreground';

  subscribeToChanges = (listener: () => void) => this.changes.addListener(listener);

  enterState(state: 'foreground' | 'background') {
    this.state = state;
    this.changes.emitValue();
  }
}
