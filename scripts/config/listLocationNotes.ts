import type { MosqueConfig } from '@/lib/config/MosqueConfig';

const FIXED_OFFSET_TIMEZONE_PATTERN = /^Etc\/|^UTC$/i;

/** Lets staff notice a wrong position or timezone that no rule can detect. */
export function listLocationNotes(
  { latitude, longitude, city, timezone }: MosqueConfig,
  nearestTownName: string | undefined,
): string[] {
  const position = `latitude ${latitude}, longitude ${longitude}`;
  const notes = [
    nearestTownName
      ? `The town nearest to ${position} is ${nearestTownName}. The app names the city "${city}".`
      : `Warning: no known town is near ${position}. Check on a map that this is "${city}".`,
  ];
  if (FIXED_OFFSET_TIMEZONE_PATTERN.test(timezone)) {
    notes.push(`Warning: timezone "${timezone}" has no summer time. Use a city's timezone.`);
  }
  return notes;
}
