import { formatZonedClockTime } from '@/lib/time/timezone';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { getDayTimes } from './getDayTimes';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';

function formatIqama(config, date, prayer) {
  const iqama = getDayTimes(config, date).iqamas[prayer];
  return iqama && formatZonedClockTime(iqama.time, config.timezone);
}

function formatSittings(config, date) {
  return getDayTimes(config, date).jumaSittings.map(({ time }) =>
    formatZonedClockTime(time, config.timezone),
  );
}

describe('with Fajr at 06:20, sunrise at 08:10 and Isha at 18:00', () => {
  test.each([
    ['isha', 10, '18:10'],
    ['isha', '19:30', '19:30'],
    ['isha', '17:30', '18:00'],
    ['fajr', { beforeSunrise: 45 }, '07:25'],
    ['fajr', { beforeSunrise: 150 }, '06:20'],
  ])('the %s rule %j gives the iqama %s', (prayer, rule, expectedTime) => {
    const config = createTestConfig(
      { iqamaRules: { [prayer]: rule } },
      { [THURSDAY]: TIMETABLE_DAY },
    );

    expect(formatIqama(config, THURSDAY, prayer)).toBe(expectedTime);
  });
});

test.each([
  ['2027-03-27', '13:00'],
  ['2027-03-28', '14:00'],
])('a rule with dstTime gives on %s the iqama %s', (date, expectedTime) => {
  const config = createTestConfig({ iqamaRules: { dhuhr: { time: '13:00', dstTime: '14:00' } } });

  expect(formatIqama(config, date, 'dhuhr')).toBe(expectedTime);
});

describe('with Ramadan from 8 February to 8 March', () => {
  const rules = {
    iqamaRules: { dhuhr: '13:00', asr: '16:00', isha: '20:00' },
    ramadanIqamaRules: { dhuhr: '13:15', isha: '20:30' },
  };

  test.each([
    ['dhuhr', '2027-02-07', '13:00'],
    ['dhuhr', '2027-02-08', '13:15'],
    ['dhuhr', '2027-03-08', '13:15'],
    ['dhuhr', '2027-03-09', '13:00'],
    ['isha', '2027-02-06', '20:00'],
    ['isha', '2027-02-07', '20:30'],
    ['isha', '2027-03-07', '20:30'],
    ['isha', '2027-03-08', '20:00'],
    ['asr', '2027-02-15', '16:00'],
  ])('the %s iqama on %s is %s', (prayer, date, expectedTime) => {
    expect(formatIqama(createTestConfig(rules), date, prayer)).toBe(expectedTime);
  });

  test('hijriMonthStarts moves the first day of ramadanIqamaRules', () => {
    const config = createTestConfig({ ...rules, hijriMonthStarts: { '1448-09': '2027-02-09' } });

    expect(formatIqama(config, '2027-02-08', 'dhuhr')).toBe('13:00');
  });
});

test.each([
  ['a time overrides the rule', { asr: '15:00' }, '15:00'],
  ['a time before the start is not moved', { asr: '13:00' }, '13:00'],
  ['null removes the iqama', { asr: null }, undefined],
  ["an absent key applies the rule to the timetable's start", {}, '14:30'],
])("in a timetable day's iqama, %s", (_, iqama, expectedTime) => {
  const config = createTestConfig(
    { iqamaRules: { asr: 10 } },
    { [THURSDAY]: { ...TIMETABLE_DAY, iqama } },
  );

  expect(formatIqama(config, THURSDAY, 'asr')).toBe(expectedTime);
});

test.each([
  ['2027-03-25', []],
  ['2027-03-26', ['12:30', '13:15', '15:30']],
  ['2027-04-02', ['13:30', '14:30', '15:30']],
])('the Juma sittings on %s are %j', (date, expectedTimes) => {
  const config = createTestConfig({
    jumaTime: '12:30',
    jumaTimeDst: '13:30',
    additionalJumaTimes: [{ time: '13:15', dstTime: '14:30' }, { time: '15:30' }],
  });

  expect(formatSittings(config, date)).toEqual(expectedTimes);
});

test.each([
  [20, '12:40'],
  ['12:00', '12:00'],
])('with Dhuhr at 12:20, jumaTime %j gives %s', (jumaTime, expectedTime) => {
  const config = createTestConfig({ jumaTime }, { [FRIDAY]: TIMETABLE_DAY });

  expect(formatSittings(config, FRIDAY)).toEqual([expectedTime]);
});

test("a timetable's Juma cell replaces the sittings of the config", () => {
  const config = createTestConfig({}, { [FRIDAY]: { ...TIMETABLE_DAY, juma: ['12:45', '13:45'] } });

  expect(formatSittings(config, FRIDAY)).toEqual(['12:45', '13:45']);
});

test.each([
  [{ iqamaRules: { dhuhr: { beforeSunrise: 30 } } }, 'iqamaRules.dhuhr must be'],
  [{ jumaTime: { beforeSunrise: 30 } }, 'jumaTime must be'],
  [{ jumaTime: 20, jumaTimeDst: '14:00' }, 'jumaTimeDst must be omitted'],
])('the config %j is rejected', (fields, expectedMessage) => {
  expect(() => createTestConfig(fields)).toThrow(expectedMessage);
});
