import { parseClockTime } from '@/lib/time/clockTime';
import { getZonedMinuteOfDay } from '@/lib/time/timezone';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import reference from '@test/fixtures/prayerTimes.json';

import { calculateLocalTimes } from './calculateLocalTimes';

const SARAJEVO = { latitude: 43.8563, longitude: 18.4131, timezone: 'Europe/Sarajevo' };
const TROMSO = { latitude: 69.6492, longitude: 18.9553, timezone: 'Europe/Oslo' };
const REFERENCE_CASES = reference.cases.filter(({ name }) =>
  /^(sarajevo|new_york|mecca|apia)/.test(name),
);

function calculateSarajevoTime(mosque, date, prayer) {
  const { today } = calculateLocalTimes(mosque, SARAJEVO, new Date(`${date}T10:00:00Z`));
  return today.find((prayerTime) => prayerTime.prayer === prayer).time;
}

describe.each(REFERENCE_CASES)(
  'the local times of $name for a Berlin mosque',
  ({ config, days }) => {
    test.each(Object.entries(days))('match the ephemeris on %s', (date, expectedTimes) => {
      const { latitude, longitude, timezone, ...method } = config;
      const expectedMinutes = expectedTimes.split(' ').map(parseClockTime);

      const { today } = calculateLocalTimes(
        createTestConfig(method),
        { latitude, longitude, timezone },
        new Date(`${date}T08:00:00Z`),
      );

      const differences = today.map(({ time }, index) =>
        Math.abs(getZonedMinuteOfDay(time, timezone) - expectedMinutes[index]),
      );
      expect(Math.max(...differences)).toBeLessThanOrEqual(reference.toleranceMinutes);
    });
  },
);

test("the mosque's offsets and timetable do not apply", () => {
  const mosque = createTestConfig({ offsets: { maghrib: 5 } }, { '2027-02-12': TIMETABLE_DAY });

  expect(calculateSarajevoTime(mosque, '2027-02-12', 'maghrib')).toEqual(
    new Date('2027-02-12T17:12:00+01:00'),
  );
});

test('the mosque\'s highLatitudeRule "always" does not apply', () => {
  const mosque = createTestConfig({ highLatitudeRule: 'always' });

  expect(calculateSarajevoTime(mosque, '2027-06-21', 'fajr')).toEqual(
    new Date('2027-06-21T02:40+02:00'),
  );
});

test("Diyanet's margin of 7 minutes applies to Maghrib", () => {
  const mosque = createTestConfig({ calcMethod: 'Diyanet' });

  expect(calculateSarajevoTime(mosque, '2027-02-12', 'maghrib')).toEqual(
    new Date('2027-02-12T17:19:00+01:00'),
  );
});

test("the mosque's asrFactor applies", () => {
  const mosque = createTestConfig({ ...SARAJEVO, asrFactor: 2 });
  const berlin = { latitude: 52.52, longitude: 13.405, timezone: 'Europe/Berlin' };

  const { next } = calculateLocalTimes(mosque, berlin, new Date('2027-02-12T13:00:00+01:00'));

  expect(next).toMatchObject({ prayer: 'asr', time: new Date('2027-02-12T15:22:00+01:00') });
});

test.each([
  ['the polar night', '2027-12-21'],
  ['the last days before the polar day', '2027-05-17'],
  ['the polar day', '2027-06-21'],
  ['a day on which the sun only touches the horizon', '2027-11-24'],
])('Tromsø has no times during %s', (_, date) => {
  expect(calculateLocalTimes(createTestConfig(), TROMSO, new Date(`${date}T10:00:00Z`))).toEqual({
    status: 'polar',
  });
});
