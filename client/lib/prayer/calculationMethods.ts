import type { PrayerKey } from './prayerKeys';

export const CALCULATION_METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'UmmAlQura',
  'Diyanet',
  'Custom',
] as const;
export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

/** Degrees below the horizon. */
export interface TwilightAngles {
  fajrAngle: number;
  ishaAngle: number;
}

export const PRESET_ANGLES: Record<CalculationMethod, TwilightAngles | undefined> = {
  MWL: { fajrAngle: 18, ishaAngle: 17 },
  ISNA: { fajrAngle: 15, ishaAngle: 15 },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5 },
  // This method's Isha is an interval after sunset, so its ishaAngle is never read.
  UmmAlQura: { fajrAngle: 18.5, ishaAngle: 0 },
  Diyanet: { fajrAngle: 18, ishaAngle: 17 },
  Custom: undefined,
};

type MarginMinutes = Partial<Record<PrayerKey, number>>;

const DEFAULT_MARGINS: MarginMinutes = { dhuhr: 1 };
// Without these margins a member would break the fast 7 minutes before Diyanet's printed table.
const DIYANET_MARGINS: MarginMinutes = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };

/** Returns the minutes that method adds to the astronomical time of prayer. */
export function getMarginMinutes(method: CalculationMethod, prayer: PrayerKey): number {
  const margins = method === 'Diyanet' ? DIYANET_MARGINS : DEFAULT_MARGINS;
  return margins[prayer] ?? 0;
}
