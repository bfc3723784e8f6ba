import { readFileSync } from 'node:fs';

import { TIMETABLE_DAY } from '@test/createTestConfig';
import { createWorkbook } from '@test/createWorkbook';
import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';
import { HEADER, LEAP_DAY_TIMES, THURSDAY_ROW } from '@test/timetableImport';

const STORED_FILE = {
  version: 1,
  days: {
    '2027-01-04': { ...TIMETABLE_DAY, iqama: { fajr: null, isha: '19:30' } },
    '2027-01-07': { ...TIMETABLE_DAY, fajr: '06:30' },
  },
};

function runImport(content, ...options) {
  const directory = createConfigDirectory(
    {},
    { 'new table': content, 'timetable.json': JSON.stringify(STORED_FILE) },
  );
  const result = runStaffCommand(
    'importTimetable',
    directory,
    `${directory}/new table`,
    ...options,
  );
  return { ...result, file: JSON.parse(readFileSync(`${directory}/timetable.json`, 'utf8')) };
}

test('a workbook replaces its dates in a version 1 file and keeps the others', () => {
  const workbook = createWorkbook({ Times: [HEADER.split(','), THURSDAY_ROW.split(',')] });

  expect(runImport(workbook).file).toEqual({
    version: 2,
    days: { ...STORED_FILE.days, '2027-01-07': TIMETABLE_DAY },
  });
});

describe('the output for a Windows-1252 file', () => {
  let stdout;

  beforeAll(() => {
    const text = `${HEADER.replace('Fajr', 'Frühgebet')},Iqama\n${THURSDAY_ROW},17:00`;
    stdout = runImport(Buffer.from(text, 'latin1')).stdout;
  });

  test.each([
    ['the advice on the encoding', /Save it as a workbook \(.xlsx\) or as "CSV UTF-8"/],
    ['the imported range', /Imported 1 day, 2027-01-07 to 2027-01-07/],
    ['the columns', /fajr +column B/],
    ["an iqama outside its prayer's time", /isha iqama gives 17:00/],
    ['the largest differences', /fajr +\+10 min on 2027-01-07/],
    ['the gaps', /Gaps: 2027-01-05 – 2027-01-06/],
    ['the repeated dates', /repeated from 2027 +2028-01-04, 2028-01-07/],
  ])('has %s', (_, expectedPattern) => {
    expect(stdout).toMatch(expectedPattern);
  });
});

test('the output for a UTF-8 file with a byte order mark has no warning', () => {
  expect(runImport(`\ufeff${HEADER}\r\n${THURSDAY_ROW}\r\n`).stdout).toMatch(/^Imported 1 day/);
});

test('--column is repeatable', () => {
  const content = `${HEADER},x,y\n${THURSDAY_ROW},07:00,19:30`;

  const { file } = runImport(content, '--column', 'fajr_iqama=H', '--column', 'isha_iqama=I');

  expect(file.days['2027-01-07'].iqama).toEqual({ fajr: '07:00', isha: '19:30' });
});

test.each([
  ['an invalid row', `${THURSDAY_ROW}\n2027-07-07,${LEAP_DAY_TIMES}`, /line 2 .*\n.* invalid.$/],
  ['a file with only 29 February', `29.02.,${LEAP_DAY_TIMES}`, /no row has a date in 2027.$/],
  ['a file over 5 MB', THURSDAY_ROW.padEnd(5_000_001, '\n'), /the limit is 5 MB/],
])('%s leaves timetable.json as it was', (_, content, expectedPattern) => {
  expect(runImport(content, '--year', '2027')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(expectedPattern),
    file: STORED_FILE,
  });
});
