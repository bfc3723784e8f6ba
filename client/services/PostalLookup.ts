import type { Coordinates } from '@/lib/coordinates';
import type { Place, PostalCountry } from '@/lib/places/places';

/** Every method reads bundled tables and sends no request. */
export interface PostalLookup {
  findPostalCode(country: PostalCountry, postalCode: string): Promise<Place | null>;
  findTowns(query: string): Promise<Place[]>;
  findNearestTown(coordinates: Coordinates): Promise<Place | null>;
}
