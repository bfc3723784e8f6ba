import type { Coordinates } from '@/lib/coordinates';

import type { GazetteerPlace } from './gazetteer';

export interface Town extends Coordinates {
  name: string;
  country: string;
  /** Undefined for a village that only a postal source lists. */
  gazetteerPlace?: GazetteerPlace;
  /** The lowest of the town's codes. */
  postalCode?: string;
  /** The names under which the sources list the same town again. */
  duplicateNames?: string[];
}

export function getPopulation({ gazetteerPlace }: Town): number {
  return gazetteerPlace?.population ?? 0;
}
