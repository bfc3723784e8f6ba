import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { Place } from '@/lib/places/places';

const FIXED_OFFSET_TIMEZONE_PATTERN = /^Etc\/|^UTC$/i;

/** Lets staff notice a wrong position or timezone that no rule can detect. */
export function listLocationNotes(
  { latitude, longitude, city, timezone }: MosqueConfig,
  nearestTown: Place | null,
): string[] {
  const position = `latitude ${latitude}, longitude ${longitude}`;
  const notes = [
    nearestTown
      ? `The town nearest to ${position} is ${nearestTown.name}, ${nearestTown.countryName.en}. The app names the city "${city}".`
      : `Warning: no known town is near ${position}. Check on a map that this is "${city}".`,
  ];
  if (FIXED_OFFSET_TIMEZONE_PATTERN.test(timezone)) {
    notes.push(`Warning: timezone "${timezone}" has no summer time. Use a city's timezone.`);
  }
  return notes;
}
