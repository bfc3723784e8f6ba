import { createWorkbook } from '@test/createWorkbook';

import { parseWorkbook } from './parseWorkbook';

async function parseColumn(values) {
  const workbook = createWorkbook({ Times: values.map((value) => [value]) });
  const [sheet] = await parseWorkbook('table.xlsx', workbook);
  return sheet.rows.map(({ cells }) => cells[0]);
}

test.each([
  ['a date', { serial: 46419 }, '2027-02-01'],
  ['a time', { serial: 0.75 }, '18:00:00'],
  ['midnight', { serial: 0 }, '00:00:00'],
  ['a time that is stored a millisecond early', { serial: 0.27777777 }, '06:40:00'],
  ['a time on a date', { serial: 46419.75 }, '18:00:00'],
  ['a whole number', 10, '10'],
  ['a fraction of a day without a time format', 0.25, '0.2500'],
])('parseWorkbook reads %s as text', async (_, value, expectedText) => {
  expect(await parseColumn([value])).toEqual([expectedText]);
});

test('parseWorkbook restores the zeros of times that are typed as numbers', async () => {
  expect(await parseColumn([5.13, 5.1, 5])).toEqual(['5.13', '5.10', '5.00']);
});

test.each([
  ['unpacks to more than 50 MB', ' '.repeat(50_000_001), 'the limit of 50 MB'],
  [
    'has a value in its last cell',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    'its sheets span 17179869184 cells',
  ],
])('a workbook that %s is rejected', async (_, rowsXml, expectedMessage) => {
  await expect(parseWorkbook('table.xlsx', createWorkbook({ Times: rowsXml }))).rejects.toThrow(
    expectedMessage,
  );
});

test('a truncated workbook is rejected with its name', async () => {
  const bytes = createWorkbook({ Times: [['Fajr']] }).subarray(0, 100);

  await expect(parseWorkbook('table.xlsx', bytes)).rejects.toThrow(
    'table.xlsx: cannot read the file as an .xlsx workbook',
  );
});
