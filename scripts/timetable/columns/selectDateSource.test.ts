import { createWorkbook } from '@test/createWorkbook';
import {
  FEBRUARY_TIMES,
  importContents,
  importLines,
  LEAP_DAY_TIMES,
  TIME_NAMES,
} from '@test/timetableImport';

async function importDates(header, dateCells, { times = FEBRUARY_TIMES, ...options } = {}) {
  const lines = [`${header},${TIME_NAMES}`, ...dateCells.map((cells) => `${cells},${times}`)];
  return Object.keys(await importLines(lines, { year: 2027, ...options }));
}

test.each([
  ['Day,Gregorian Date', '1,2027-02-08', 'February.csv'],
  ['Ramadan,Date', '1 (Mon),8-Feb', 'table.csv'],
  ['Hijri Date,Date', '01.09.,08.02.', 'table.csv'],
  [',', '01.09.1448,08.02.2027', 'table.csv'],
  ['Datum', '08.02', 'table.csv'],
  ['Islamic Month,Islamic Day,Month,Date,Day', '9,1,2,8,Monday', 'March.csv'],
  ['Maand,Datum', 'februari,8', 'March.csv'],
  ['February', '8', 'March.csv'],
  ['Ramazan,Dan', '1,8', '02.csv'],
])('the columns %s with %s in %s give 8 February', async (header, cells, fileName) => {
  expect(await importDates(header, [cells], { fileName })).toEqual(['2027-02-08']);
});

test("a sheet's name gives the month before the file's name does", async () => {
  const rows = [`Day,${TIME_NAMES}`, `8,${FEBRUARY_TIMES}`].map((line) => line.split(','));
  const contents = { 'March.xlsx': createWorkbook({ Februar: rows }) };

  expect(Object.keys((await importContents(contents, { year: 2027 })).days)).toEqual([
    '2027-02-08',
  ]);
});

test('an empty month cell has the month above it', async () => {
  expect(await importDates('Month,Day', ['Feb,8', ',9'])).toEqual(['2027-02-08', '2027-02-09']);
});

test('consecutive dates such as 08.02 are not times, whatever their header', async () => {
  expect(await importDates('Дата', ['08.02', '09.02'])).toEqual(['2027-02-08', '2027-02-09']);
});

test('times such as 17.10 are not dates', async () => {
  const times = FEBRUARY_TIMES.replaceAll(':', '.');

  expect(await importDates('Tag', ['8'], { times, fileName: '02.csv' })).toEqual(['2027-02-08']);
});

test('--column date selects a day column with an unknown header', async () => {
  const options = { fileName: '02.csv', column: { date: 1 } };

  expect(await importDates('Agjërimi,Dita', ['1,8'], options)).toEqual(['2027-02-08']);
});

test.each([
  ['Dita', '8', '--column date=A for column A "Dita"'],
  ['Ramadan Day', '1', 'No column holds Gregorian dates'],
  ['Day,Date', '1,8', 'Several columns may be date'],
  ['Day,Date', '1,8 Shkurt', 'column B "Date": "8 Shkurt" is not a date'],
  ['Day,Data', '1,8 Shkurt 2027', 'column B "Data": "8 Shkurt 2027" is not a date'],
  ['Day,Date', '1,46426', '"46426" is not a date'],
  ['Month,Day', 'Ramadan,1', '"Ramadan" is not a Gregorian month'],
])('the columns %s with %s in 02.csv are rejected', async (header, cells, expectedMessage) => {
  await expect(importDates(header, [cells], { fileName: '02.csv' })).rejects.toThrow(
    expectedMessage,
  );
});

test('day numbers may restart before the end of a month', async () => {
  const dates = await importDates('Day', ['8', '1'], { fileName: '02.csv' });

  expect(dates).toEqual(['2027-02-08', '2027-02-01']);
});

test('day numbers without a month are rejected', async () => {
  await expect(importDates('Day', ['8'])).rejects.toThrow('column A "Day" have no month');
});

test("day numbers that continue after the end of the file's month are rejected", async () => {
  const options = { times: LEAP_DAY_TIMES, fileName: '02.csv' };

  await expect(importDates('Day', ['27', '28', '1', '2'], options)).rejects.toThrow(
    'continue into a second month',
  );
});
