import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { getYearRange, listDates } from '@/lib/time/isoDate';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { importLines } from '@test/timetableImport';

import { formatTimetableCsv } from './formatTimetableCsv';

const MIDSUMMER_DAY = {
  fajr: '01:30',
  sunrise: '04:40',
  dhuhr: '13:10',
  asr: '17:35',
  maghrib: '21:35',
  isha: '00:12',
  iqama: { isha: '01:05' },
};

function formatYear(config) {
  const days = listDates(getYearRange(2027)).map((date) => getDayTimes(config, date));
  return formatTimetableCsv(config, days);
}

test.each([
  ['iqama rules', { iqamaRules: { fajr: { beforeSunrise: 45 }, isha: 10 } }, {}, ',calculated,07:'],
  ['repeated days', {}, { '2026-01-07': TIMETABLE_DAY }, ',repeated,'],
  ['an Isha after midnight', {}, { '2027-06-21': MIDSUMMER_DAY }, ',21:35,00:12,'],
  [
    'five Juma sittings',
    { additionalJumaTimes: ['12:30', '13:00', '14:00', '14:30'] },
    {},
    ',12:30/13:00/13:30/14:00/14:30',
  ],
])('a printed year with %s is imported without a change', async (_, rules, days, expectedText) => {
  const printedCsv = formatYear(createTestConfig(rules, days));

  const importedDays = await importLines([printedCsv]);

  expect(printedCsv).toContain(expectedText);
  expect(formatYear(createTestConfig({}, importedDays))).toBe(
    printedCsv.replace(/calculated|repeated/g, 'timetable'),
  );
});
