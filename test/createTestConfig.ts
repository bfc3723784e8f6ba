import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { parseMosqueConfig } from '@/lib/config/parseMosqueConfig';
import type { Timetable } from '@/lib/prayer/timetable';

// Independent of config/mosque.json, so the tests pass with any mosque's configuration.
export const BERLIN_MOSQUE_JSON = {
  name: 'Test Mosque',
  city: 'Berlin',
  address: 'Teststraße 1, 10178 Berlin',
  latitude: 52.52,
  longitude: 13.405,
  timezone: 'Europe/Berlin',
  calcMethod: 'MWL',
  asrFactor: 1,
  jumaTime: '13:30',
  calendarId: 'events@example.org',
  donateUrl: 'https://example.org/donate',
  joinUrl: 'https://example.org/join',
  contactPhone: '+49 30 23125000',
  contactEmail: 'info@example.org',
};

export function createTestConfig(overrides: object = {}, timetable: Timetable = {}): MosqueConfig {
  return parseMosqueConfig(
    { ...BERLIN_MOSQUE_JSON, ...overrides },
    { version: 1, days: timetable },
  );
}

/** Plausible for Berlin in early January, and different from every calculated time. */
export const TIMETABLE_DAY = {
  fajr: '06:20',
  sunrise: '08:10',
  dhuhr: '12:20',
  asr: '14:20',
  maghrib: '16:20',
  isha: '18:00',
};
