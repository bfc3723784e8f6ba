import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { listCongregationWarnings } from './listCongregationWarnings';

function listWarnings(cells, rules = {}) {
  const day = { ...TIMETABLE_DAY, ...cells };
  const config = createTestConfig(rules, { '2027-01-07': day, '2027-01-08': day });
  const days = Object.keys(config.timetable).map((date) => getDayTimes(config, date));
  return listCongregationWarnings(config, days);
}

test("each iqama cell outside its prayer's time has one warning", () => {
  expect(listWarnings({ iqama: { isha: '17:00' } })).toEqual([
    expect.stringContaining('isha iqama gives 17:00 on 2027-01-07'),
    expect.stringContaining('isha iqama gives 17:00 on 2027-01-08'),
  ]);
});

test('a Juma cell before Dhuhr has a warning', () => {
  expect(listWarnings({ juma: ['12:00'] })).toEqual([expect.stringContaining('Juma at 12:00')]);
});

test('a Juma time of mosque.json has no warning', () => {
  expect(listWarnings({}, { jumaTime: '12:00' })).toEqual([]);
});
