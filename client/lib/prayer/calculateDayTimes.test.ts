import * as fc from 'fast-check';

import { parseClockTime } from '@/lib/time/clockTime';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate, getZonedMinuteOfDay } from '@/lib/time/timezone';
import { assertProperty, configArbitrary, nowArbitrary } from '@test/arbitraries';
import { createTestConfig } from '@test/createTestConfig';
import reference from '@test/fixtures/prayerTimes.json';

import { calculateDayTimes } from './calculateDayTimes';

describe.each(reference.cases)('calculateDayTimes for $name', ({ config: overrides, days }) => {
  test.each(Object.entries(days))('matches the ephemeris on %s', (date, expectedTimes) => {
    const config = createTestConfig(overrides);
    const expectedMinutes = expectedTimes.split(' ').map(parseClockTime);

    const times = Object.values(calculateDayTimes(config, date));

    const differences = times.map((time, index) =>
      Math.abs(getZonedMinuteOfDay(time, config.timezone) - expectedMinutes[index]),
    );
    expect(Math.max(...differences)).toBeLessThanOrEqual(reference.toleranceMinutes);
  });
});

test('calculateDayTimes keeps an Isha after midnight in the record of its own date', () => {
  const { isha } = calculateDayTimes(createTestConfig(), '2027-05-20');

  expect(isha).toEqual(new Date('2027-05-21T00:28:00+02:00'));
});

test("calculateDayTimes returns strictly increasing times up to the next day's Fajr", () => {
  const property = fc.property(configArbitrary, nowArbitrary, (config, now) => {
    const date = getZonedDate(now, config.timezone);

    const times = [
      ...Object.values(calculateDayTimes(config, date)),
      calculateDayTimes(config, addDays(date, 1)).fajr,
    ];

    const gapsMs = times.slice(1).map((time, index) => time - times[index]);
    expect(Math.min(...gapsMs)).toBeGreaterThan(0);
  });
  assertProperty(property, 2000);
});
