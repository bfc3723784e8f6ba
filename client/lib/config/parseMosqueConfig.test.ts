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
  [{ latitude: '52,52' }, 'latitude must be a number of degrees from -90 to 90, received "52,52"'],
  [
    { timezone: 'Europe/Munich' },
    'timezone must be an IANA timezone such as "Europe/Berlin", received "Europe/Munich"',
  ],
  [
    { timezone: '+01:00' },
    'timezone must be an IANA timezone such as "Europe/Berlin", received "+01:00"',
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
])('parseMosqueConfig refuses %j', (overrides, expectedMessage) => {
  expect(() => createTestConfig(overrides)).toThrow(`mosque.json: ${expectedMessage}`);
});

test('parseMosqueConfig refuses a timetable of an unknown version', () => {
  expect(() => parseMosqueConfig(BERLIN_MOSQUE_JSON, { version: 3, days: {} })).toThrow(
    'timetable.json: version must be from 1 to 2, received 3',
  );
});
