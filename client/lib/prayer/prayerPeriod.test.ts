import * as fc from 'fast-check';

import { assertProperty, configArbitrary, nowArbitrary } from '@test/arbitraries';
import { createTestConfig } from '@test/createTestConfig';

import { calculatePrayerPeriod } from './prayerPeriod';

test.each([
  ['sunrise after Fajr', '2027-01-07T07:00:00+01:00', 'sunrise', '2027-01-07'],
  ['Asr at the exact start of Dhuhr', '2027-01-07T12:14:00+01:00', 'asr', '2027-01-07'],
  ["the next day's Fajr after Isha", '2027-01-07T22:00:00+01:00', 'fajr', '2027-01-08'],
  ["yesterday's Isha when it is after midnight", '2027-05-21T00:10:00+02:00', 'isha', '2027-05-20'],
])('calculatePrayerPeriod returns %s as the next prayer', (_, now, prayer, date) => {
  const { next } = calculatePrayerPeriod(createTestConfig(), new Date(now));

  expect(next).toMatchObject({ prayer, date });
});

test('calculatePrayerPeriod encloses now between the previous and the next prayer', () => {
  const property = fc.property(configArbitrary, nowArbitrary, (config, now) => {
    const { previous, next } = calculatePrayerPeriod(config, now);

    expect(previous.time.getTime()).toBeLessThanOrEqual(now.getTime());
    expect(next.time.getTime()).toBeGreaterThan(now.getTime());
  });
  assertProperty(property, 1000);
});
