import { TIMETABLE_DAY } from '@test/createTestConfig';
import { createWorkbook } from '@test/createWorkbook';
import {
  FRIDAY_ROW,
  HEADER,
  importContents,
  importLines,
  JANUARY_TIMES,
  LEAP_DAY_TIMES,
  THURSDAY_ROW,
} from '@test/timetableImport';

const STANDARD_TIME_ROW = '2027-06-01,02:30,03:45,12:10,16:30,20:25,22:00';
const SUMMER_TIME_ROW = '2027-06-02,03:30,04:45,13:10,17:30,21:25,23:00';

function splitCells(lines) {
  return lines.map((line) => line.split(','));
}

async function createReport(lines) {
  const { report } = await importContents({ 'table.csv': lines.join('\n') }, { year: 2027 });
  return report.replace(/ +/g, ' ');
}

test('every sheet of a workbook that has a table is imported, under any file name', async () => {
  const workbook = createWorkbook({
    Cover: [['Times 2027']],
    First: splitCells([HEADER, THURSDAY_ROW]),
    Second: splitCells([HEADER, FRIDAY_ROW]),
  });

  const { days } = await importContents({ 'table.csv': workbook });

  expect(days).toEqual({ '2027-01-07': TIMETABLE_DAY, '2027-01-08': TIMETABLE_DAY });
});

test('identical rows for one date count once', async () => {
  const lines = [HEADER, THURSDAY_ROW, '7.1.2027,6:20,8:10,12:20,2:20,4:20,6:00'];

  expect(await importLines(lines)).toEqual({ '2027-01-07': TIMETABLE_DAY });
});

test('rows for one date do not conflict in a column that only one of them has', async () => {
  const { days } = await importContents({
    'a.csv': `${HEADER},Iqama\n${THURSDAY_ROW},19:30`,
    'b.csv': `${HEADER}\n${THURSDAY_ROW}`,
  });

  expect(days['2027-01-07'].iqama).toEqual({ isha: '19:30' });
});

describe('a rejection', () => {
  test('names the file, sheet, line, date, column and value', async () => {
    const rows = splitCells([HEADER, '', THURSDAY_ROW.replace('16:20', '15:20')]);

    await expect(importContents({ 'a.xlsx': createWorkbook({ Winter: rows }) })).rejects.toThrow(
      'a.xlsx sheet "Winter" line 3 (2027-01-07), column F "Maghrib": "15:20" as maghrib must be from 16:00 to 16:40',
    );
  });

  test('names the first invalid row and counts the others', async () => {
    const invalidRows = ['2027-07-01', '2027-02-31', '2027-07-03'].map(
      (date) => `${date},${JANUARY_TIMES}`,
    );

    await expect(importLines([HEADER, THURSDAY_ROW, ...invalidRows])).rejects.toThrow(
      /^table.csv line 3 .*\n2 more rows are invalid.$/,
    );
  });

  test('shortens a long value', async () => {
    await expect(
      importLines([HEADER, `${'1'.repeat(50_000)},${JANUARY_TIMES}`, FRIDAY_ROW]),
    ).rejects.toThrow(/: "1{60}…" is not a date/);
  });

  test.each([
    ['a start', '18:01,19:30', 'column G "Isha": "18:01"'],
    ['an iqama', '18:00,', 'column H "Iqama": ""'],
  ])('names both lines if they differ in %s', async (_, cells, expectedCell) => {
    const lines = [
      `${HEADER},Iqama`,
      `${THURSDAY_ROW},19:30`,
      THURSDAY_ROW.replace('18:00', cells),
    ];

    await expect(importLines(lines)).rejects.toThrow(
      `line 3 (2027-01-07), ${expectedCell} conflicts with table.csv line 2`,
    );
  });

  test('names the Dhuhr iqama cell if two rows differ in its Juma sittings', async () => {
    const rows = [`${FRIDAY_ROW},12:45/13:30`, `${FRIDAY_ROW},12:45/13:45`];

    await expect(importLines([`${HEADER},Dhuhr Iqama`, ...rows])).rejects.toThrow(
      'column H "Dhuhr Iqama": "12:45/13:45" conflicts',
    );
  });

  test('names a file without a table, even beside a valid one', async () => {
    await expect(importContents({ 'a.csv': THURSDAY_ROW, 'b.csv': HEADER })).rejects.toThrow(
      'b.csv: no row has 3 or more times',
    );
  });

  test.each([HEADER, 'a,b,c,d,e,f,g'])('suggests --standard-time under %s', async (header) => {
    await expect(importLines([header, STANDARD_TIME_ROW])).rejects.toThrow(
      'Every row is valid with --standard-time',
    );
  });

  test('suggests omitting --standard-time for a table in summer time', async () => {
    await expect(importLines([HEADER, SUMMER_TIME_ROW], { standardTime: true })).rejects.toThrow(
      'Every row is valid without --standard-time',
    );
  });

  test('does not suggest --standard-time if another row would be invalid', async () => {
    await expect(importLines([HEADER, STANDARD_TIME_ROW, SUMMER_TIME_ROW])).rejects.toThrow(
      /No more rows are invalid.$/,
    );
  });
});

describe('the report', () => {
  test('lists the columns once for tables with the same header', async () => {
    expect((await createReport([HEADER, THURSDAY_ROW, HEADER, FRIDAY_ROW])).split('\n')).toEqual([
      'Columns of table.csv:',
      ' date column A "Date"',
      ' fajr column B "Fajr"',
      ' sunrise column C "Sunrise"',
      ' dhuhr column D "Dhuhr"',
      ' asr column E "Asr"',
      ' maghrib column F "Maghrib"',
      ' isha column G "Isha"',
    ]);
  });

  test('lists the ignored columns that hold times or minutes', async () => {
    const report = await createReport([
      `${HEADER},Zawal,Note,Hijri,Икамат,Eid Jamat`,
      `${THURSDAY_ROW},12:12,Class,29.07.,+10,10`,
    ]);

    expect(report.match(/(?<=ignored column )\w/g)).toEqual(['H', 'K', 'L']);
  });

  test.each([
    ['a calculated sunrise', [THURSDAY_ROW.replace('08:10,', '')], 'sunrise no column'],
    ['a skipped 29 February', [`29.02.,${LEAP_DAY_TIMES}`], '2027 has no 29 February'],
    ['a skipped line', [THURSDAY_ROW, 'Juma at 13:30'], 'line 2 is not imported'],
    [
      'Juma times on no Friday',
      [`${HEADER},Juma`, `${THURSDAY_ROW},13:00`, FRIDAY_ROW],
      'column H "Juma" has no time on a Friday',
    ],
    [
      'sittings that the Juma column overrides',
      [`${HEADER},Dhuhr Iqama,Juma`, `${FRIDAY_ROW},12:45/13:30,13:00`],
      'the sittings 12:45/13:30 in the Dhuhr iqama cell are not imported',
    ],
  ])('mentions %s', async (_, lines, expectedText) => {
    expect(await createReport(lines)).toContain(expectedText);
  });
});
