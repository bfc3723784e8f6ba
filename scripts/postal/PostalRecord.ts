import type { Coordinates } from '@/lib/coordinates';

export interface PostalRecord {
  code: string;
  label: string;
  /** Only the German source has coordinates. */
  coordinates?: Coordinates;
  /** A village with this Swiss code, where label is its municipality. */
  locality?: string;
  canton?: string;
}

/** Returns the more specific name first. */
export function listRecordNames({ locality, label }: PostalRecord): string[] {
  return locality === undefined ? [label] : [locality, label];
}
