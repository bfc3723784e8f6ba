import type { HandoffResult } from './LinkOpener';

export interface Printer {
  /**
   * Opens the system's dialog for an A4 page, which also saves a PDF. It resolves when the dialog
   * closes on iOS, and before it appears on Android. A cancel is "done"; an overlapping call fails.
   */
  printPage(html: string): Promise<HandoffResult>;
}
