export interface Link {
  /** A messaging link is an https URL that an installed app may handle. */
  kind: 'webPage' | 'messaging' | 'phone' | 'email' | 'maps';
  value: string;
}

export interface HandoffResult {
  status: 'done' | 'failed';
}

export interface LinkOpener {
  openLink(link: Link): Promise<HandoffResult>;
  openSystemSettings(): Promise<HandoffResult>;
  copyText(text: string): Promise<HandoffResult>;
}
