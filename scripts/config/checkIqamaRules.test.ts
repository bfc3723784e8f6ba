import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { checkIqamaRules } from './checkIqamaRules';

function checkDhuhrRule(dhuhr) {
  const timetable = { '2027-01-07': { ...TIMETABLE_DAY, dhuhr: '12:20' } };
  const config = createTestConfig({ iqamaRules: { dhuhr } }, timetable);
  checkIqamaRules([getDayTimes(config, '2027-01-07')], config.timezone);
}

test("checkIqamaRules accepts a fixed time at the prayer's start", () => {
  expect(() => checkDhuhrRule('12:20')).not.toThrow();
});

test("checkIqamaRules rejects a fixed time one minute before the prayer's start", () => {
  expect(() => checkDhuhrRule('12:19')).toThrow('iqamaRules.dhuhr "12:19" is before');
});
