import type { HandoffResult, Link, LinkOpener } from '@/services/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedLinks: Link[] = [];
  canOpenLinks = true;
  canCopy = true;
  settingsOpenCount = 0;
  clipboardText: string | null = null;

  constructor(private readonly onHandoff?: (description: string) => void) {}

  async openLink(link: Link): Promise<HandoffResult> {
    if (!this.canOpenLinks) return { status: 'failed' };
    this.openedLinks.push(link);
    this.onHandoff?.(`${link.kind}: ${link.value}`);
    return { status: 'done' };
  }

  async openSystemSettings(): Promise<HandoffResult> {
    this.settingsOpenCount += 1;
    this.onHandoff?.('the system settings');
    return { status: 'done' };
  }

  async copyText(text: string): Promise<HandoffResult> {
    if (!this.canCopy) return { status: 'failed' };
    this.clipboardText = text;
    return { status: 'done' };
  }
}
