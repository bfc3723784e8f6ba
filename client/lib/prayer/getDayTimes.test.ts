import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { getDayTimes } from './getDayTimes';

test('getDayTimes takes a date that the timetable has from the timetable', () => {
  const config = createTestConfig({ offsets: { asr: 5 } }, { '2027-01-07': TIMETABLE_DAY });

  expect(getDayTimes(config, '2027-01-07')).toMatchObject({
    source: 'timetable',
    times: { asr: new Date('2027-01-07T14:20:00+01:00') },
  });
});

test('getDayTimes calculates a date that the timetable lacks', () => {
  const config = createTestConfig({}, { '2027-01-07': TIMETABLE_DAY });

  expect(getDayTimes(config, '2027-01-08')).toMatchObject({
    source: 'calculated',
    times: { asr: new Date('2027-01-08T13:54:00+01:00') },
  });
});

test("getDayTimes places a timetable's Isha of 00:12 on the next date", () => {
  const config = createTestConfig({}, { '2027-06-01': { ...TIMETABLE_DAY, isha: '00:12' } });

  expect(getDayTimes(config, '2027-06-01').times.isha).toEqual(
    new Date('2027-06-02T00:12:00+02:00'),
  );
});

test.each([
  ['adds minutes to the start', 10, '2027-01-07T18:19:00+01:00'],
  ['uses a fixed time after the start', '19:30', '2027-01-07T19:30:00+01:00'],
  ['moves a fixed time before the start to the start', '18:00', '2027-01-07T18:09:00+01:00'],
])('an iqama rule %s', (_, rule, expectedTime) => {
  const config = createTestConfig({ iqamaRules: { isha: rule } });

  expect(getDayTimes(config, '2027-01-07').iqamaTimes.isha).toEqual(new Date(expectedTime));
});

test.each([
  ['a time overrides the rule', { asr: '15:00' }, new Date('2027-01-07T15:00:00+01:00')],
  ['null removes the iqama', { asr: null }, undefined],
  [
    "an absent key applies the rule to the timetable's start",
    {},
    new Date('2027-01-07T14:30:00+01:00'),
  ],
])("in a timetable day's iqama, %s", (_, iqama, expectedTime) => {
  const config = createTestConfig(
    { iqamaRules: { asr: 10 } },
    { '2027-01-07': { ...TIMETABLE_DAY, iqama } },
  );

  expect(getDayTimes(config, '2027-01-07').iqamaTimes.asr).toEqual(expectedTime);
});
