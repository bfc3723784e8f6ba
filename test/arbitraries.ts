import * as fc from 'fast-check';

import { createRecord } from '@/lib/collections';
import { CALCULATION_METHODS } from '@/lib/prayer/calculationMethods';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import {
  JUMA_LEAD_MINUTES,
  LEAD_MINUTES,
  SUHUR_LEAD_MINUTES,
} from '@/lib/reminders/reminderSettings';

import { createTestConfig } from './createTestConfig';

/** Runs property with a fixed seed, so a failure is reproducible. */
export function assertProperty<Values>(property: fc.IProperty<Values>, numRuns = 300) {
  fc.assert(property, { seed: 1448, numRuns });
}

export function createDecimalArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

function getNauticalTimezone(longitude: number) {
  // The sign in an Etc/GMT name is inverted.
  return `Etc/GMT${longitude > 0 ? '-' : '+'}${Math.abs(Math.round(longitude / 15))}`;
}

export const nowArbitrary = fc.date({
  min: new Date('2026-01-01T00:00:00Z'),
  max: new Date('2028-12-31T23:59:59Z'),
  noInvalidDate: true,
});

export const configArbitrary = fc
  .record({
    latitude: createDecimalArbitrary(-62, 62),
    longitude: createDecimalArbitrary(-180, 180),
    calcMethod: fc.constantFrom(...CALCULATION_METHODS),
    asrFactor: fc.constantFrom(1, 2),
    highLatitudeRule: fc.constantFrom('whenUnreachable', 'always'),
  })
  .map((fields) =>
    createTestConfig({
      ...fields,
      timezone: getNauticalTimezone(fields.longitude),
      ...(fields.calcMethod === 'Custom' && { fajrAngle: 13, ishaAngle: 12 }),
    }),
  );

export const reminderSettingsArbitrary = fc.record({
  enabled: fc.record(createRecord(PRAYER_KEYS, () => fc.boolean())),
  leadMinutes: fc.constantFrom(...LEAD_MINUTES),
  jumaEnabled: fc.boolean(),
  jumaLeadMinutes: fc.constantFrom(...JUMA_LEAD_MINUTES),
  jumaSittingIndex: fc.nat(2),
  suhurEnabled: fc.boolean(),
  suhurLeadMinutes: fc.constantFrom(...SUHUR_LEAD_MINUTES),
});
