import { readFileSync } from 'node:fs';

import { TIMETABLE_DAY } from '@test/createTestConfig';
import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

const HEADER = 'Date,Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha';
const ROW = '2027-01-07,06:30,08:10,12:20,14:20,16:20,18:00';
const STORED_DAYS = { '2027-01-04': TIMETABLE_DAY, '2027-01-07': TIMETABLE_DAY };

function runImport(content) {
  const directory = createConfigDirectory(
    {},
    {
      'new table.csv': content,
      'timetable.json': JSON.stringify({ version: 1, days: STORED_DAYS }),
    },
  );
  const result = runStaffCommand('importTimetable', directory, `${directory}/new table.csv`);
  return {
    ...result,
    directory,
    days: JSON.parse(readFileSync(`${directory}/timetable.json`, 'utf8')).days,
  };
}

test('an import replaces its dates and keeps the others', () => {
  expect(runImport(`${HEADER}\n${ROW}`).days).toEqual({
    '2027-01-04': TIMETABLE_DAY,
    '2027-01-07': { ...TIMETABLE_DAY, fajr: '06:30' },
  });
});

test('an import prints the range, the gaps and the largest differences', () => {
  const { stdout } = runImport(`${HEADER}\n${ROW}`);

  expect(stdout).toContain('starts on 2027-01-04 and ends on 2027-01-07');
  expect(stdout).toContain('calculated: 2027-01-05 – 2027-01-06');
  expect(stdout).toMatch(/fajr +\+20 min on 2027-01-07/);
});

test.each([
  ['an invalid row', `${HEADER}\n${ROW}\n${ROW.replace('01-07', '07-07')}`, 'line 3 (2027-07-07)'],
  ['a file over 5 MB', `${HEADER}\n${ROW}`.padEnd(5_000_001, '\n'), 'the limit is 5 MB'],
])('%s leaves timetable.json as it was', (_, content, expectedMessage) => {
  expect(runImport(content)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
    days: STORED_DAYS,
  });
});

test('the output of timetable:print, imported again, gives identical times', () => {
  const printYear = (directory) =>
    runStaffCommand('printTimetable', directory, '--year', '2027').stdout;
  const printedCsv = printYear(createConfigDirectory({ iqamaRules: { fajr: 20, isha: 10 } }));

  const { directory } = runImport(printedCsv);

  expect(printedCsv).toContain('calculated');
  expect(printYear(directory)).toBe(printedCsv.replaceAll('calculated', 'timetable'));
});
