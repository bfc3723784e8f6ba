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
