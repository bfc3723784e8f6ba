import { BERLIN_MOSQUE_JSON, createTestConfig } from '@test/createTestConfig';

import { parseMosqueConfig } from './parseMosqueConfig';

test('an explicit angle overrides the preset, and an omitted one comes from it', () => {
  expect(createTestConfig({ calcMethod: 'Diyanet', ishaAngle: 16 })).toMatchObject({
    fajrAngle: 18,
    ishaAngle: 16,
  });
});

test.each([
  [{ asrFactor: 3 }, 'asrFactor must be 1 or 2, received 3'],
  [{ fajrAngel: 18 }, 'fajrAngel is not a known field, received 18'],
  [{ offsets: { zuhr: 2 } }, 'offsets.zuhr is not a known field, received 2'],
  [{ fajrAngle: 81 }, 'fajrAngle must be a number of degrees from 10 to 21, received 81'],
  [
    { longitude: '13,4' },
    'longitude must be a number of degrees from -180 to 180, received "13,4"',
  ],
  [
    { latitude: -118.24 },
    'latitude must be a number of degrees from -90 to 90, not swapped with longitude, received -118.24',
  ],
  [{ contactPhone: '+49 30 2312500O' }, 'contactPhone must be a phone number'],
  [{ calendarId: 'abc@group.calendar.google.com#main' }, 'calendarId must be a Google Calendar ID'],
  [{ imprintUrl: 'example.org/imprint' }, 'imprintUrl must be an https URL'],
  [
    { timezone: 'Europe/Munich' },
    'timezone must be an IANA timezone such as "Europe/Berlin", not an offset or an abbreviation, received "Europe/Munich"',
  ],
  [
    { timezone: '+01:00' },
    'timezone must be an IANA timezone such as "Europe/Berlin", not an offset or an abbreviation, received "+01:00"',
  ],
  [
    { joinUrl: 'http://example.org' },
    'joinUrl must be an https URL, received "http://example.org"',
  ],
  [{ name: undefined }, 'name must be a non-empty string, but it is missing'],
  [
    { calcMethod: 'Custom', fajrAngle: 15 },
    'ishaAngle must be set when calcMethod is "Custom", but it is missing',
  ],
  [
    { additionalJumaTimes: [{ time: '2pm' }] },
    'additionalJumaTimes.0 must be the minutes after the start (0 to 180), a 24-hour time',
  ],
  [
    { hijriMonthStarts: { Ramadan: '2027-02-08' } },
    'hijriMonthStarts.Ramadan must be keyed by a Hijri month',
  ],
  [
    { hijriMonthStarts: { '1448-09': '2027-03-08' } },
    'hijriMonthStarts.1448-09 must be within 2 days',
  ],
  [
    { hijriMonthStarts: { '1448-09': '2027-02-09', '1448-10': '2027-03-09' } },
    'hijriMonthStarts.1448-10 must leave 29 or 30 days',
  ],
])('parseMosqueConfig rejects %j', (overrides, expectedMessage) => {
  expect(() => createTestConfig(overrides)).toThrow(`mosque.json: ${expectedMessage}`);
});

test('parseMosqueConfig rejects a timetable of an unknown version', () => {
  expect(() => parseMosqueConfig(BERLIN_MOSQUE_JSON, { version: 3, days: {} })).toThrow(
    'timetable.json: version must be from 1 to 2, received 3',
  );
});
