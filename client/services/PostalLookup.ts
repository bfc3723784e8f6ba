import type { Coordinates } from '@/lib/coordinates';
import type { Place, PlaceMatch, PostalCountry } from '@/lib/places/places';

/** Every method reads bundled tables and sends no request. */
export interface PostalLookup {
  findPostalCode(country: PostalCountry, postalCode: string): Promise<Place | null>;
  /** Returns the best matches first. */
  findTowns(query: string): Promise<PlaceMatch[]>;
  findNearestTown(coordinates: Coordinates): Promise<Place | null>;
}
