import { magneticField } from 'magvar';

import type { Coordinates } from '@/lib/coordinates';

export interface FieldStrength {
  horizontalMicrotesla: number;
  downwardMicrotesla: number;
}

export interface GeomagneticField extends FieldStrength {
  /** Positive where magnetic north is east of true north. */
  declinationDegrees: number;
}

const NANOTESLA_PER_MICROTESLA = 1000;

/** Uses the World Magnetic Model 2025, which is valid until the end of 2029. */
export function calculateGeomagneticField(
  { latitude, longitude }: Coordinates,
  now: Date,
): GeomagneticField {
  const { declination, h, z } = magneticField(latitude, longitude, 0, now);
  return {
    declinationDegrees: declination,
    horizontalMicrotesla: h / NANOTESLA_PER_MICROTESLA,
    downwardMicrotesla: z / NANOTESLA_PER_MICROTESLA,
  };
}
