import type { HandoffResult } from './LinkOpener';

export interface Printer {
  /** Opens the system's dialog for an A4 page, which also saves a PDF. A cancel is "done". */
  printPage(html: string): Promise<HandoffResult>;
}
