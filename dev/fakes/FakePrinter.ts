import type { HandoffResult } from '@/services/LinkOpener';
import type { Printer } from '@/services/Printer';

export class FakePrinter implements Printer {
  readonly printedPages: string[] = [];
  canPrint = true;

  constructor(private readonly onPrint?: (html: string) => void) {}

  async printPage(html: string): Promise<HandoffResult> {
    if (!this.canPrint) return { status: 'failed' };
    this.printedPages.push(html);
    this.onPrint?.(html);
    return { status: 'done' };
  }
}
