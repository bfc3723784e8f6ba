import { FRIDAY_ROW, HEADER, THURSDAY_ROW } from '@test/timetableImport';

import { findTables, listSkippedRowWarnings } from './findTables';
import { parseDelimitedText } from '../sheets/parseDelimitedText';

function createSheet(lines) {
  return parseDelimitedText('table.csv', lines.join('\n'));
}

function listHeaders(lines) {
  return findTables(createSheet(lines)).map(({ columns }) =>
    columns.map(({ header }) => header.text).join(','),
  );
}

test.each([
  ['a title', 'Our "new" table,Berlin'],
  ['a date without times', '2027-01-09,,,,,,'],
  ['a date with words for its times', '2027-01-09,closed,closed,closed'],
])('%s between two rows is not a header', (_, line) => {
  expect(listHeaders([HEADER, THURSDAY_ROW, line, FRIDAY_ROW])).toEqual([HEADER]);
});

test.each(['2027-01-01,Fajr,Sunrise,d,e,f,g', 'a,b,c,d,e,f,1/3 g'])(
  'the row %s is a header although a cell reads as a date',
  (line) => {
    expect(listHeaders([line, THURSDAY_ROW])).toEqual([line]);
  },
);

test('a later header starts a new table', () => {
  expect(listHeaders([HEADER, THURSDAY_ROW, 'a,b,c,d,e,f,g', FRIDAY_ROW])).toEqual([
    HEADER,
    'a,b,c,d,e,f,g',
  ]);
});

test('an upper header cell spans the lower cells on its right, up to an empty one', () => {
  expect(listHeaders(['Dhuhr,Asr,,,', ',(1) a,(2) b,,c', '12:20,14:00,14:30,,x'])).toEqual([
    'Dhuhr,Asr (1) a,Asr (2) b,,c',
  ]);
});

test("an upper header cell does not span another time's name", () => {
  expect(listHeaders(['Fajr,,,Dhuhr', 'Start,Iqama,Sunrise,', '6:20,6:40,8:10,12:20'])).toEqual([
    'Fajr Start,Fajr Iqama,Sunrise,Dhuhr',
  ]);
});

test('only the last two of three header rows count', () => {
  expect(listHeaders(['a,a,a', 'b,b,b', 'c,c,c', '6:20,8:10,12:20'])).toEqual(['b c,b c,b c']);
});

test('a row with three times is a data row', () => {
  const [table] = findTables(createSheet([HEADER, THURSDAY_ROW, '2027-01-08,6:20,8:10,12:20']));

  expect(table.rows).toHaveLength(2);
});

test("a quoted cell that holds a day's times is rejected", () => {
  const sheet = createSheet([`${HEADER},Note`, `${THURSDAY_ROW},"${FRIDAY_ROW}"`]);

  expect(() => findTables(sheet)).toThrow(/table.csv line 2: .* holds 6 times/);
});

test('a line with a second delimiter is rejected', () => {
  const sheet = createSheet([HEADER, THURSDAY_ROW, '2027-01-08;06:20;12:20;14:20;16:20;18:00']);

  expect(() => findTables(sheet)).toThrow(/table.csv line 3: .* another delimiter/);
});

test('a line whose times all have a footnote mark is rejected', () => {
  const sheet = createSheet([HEADER, THURSDAY_ROW, FRIDAY_ROW.replaceAll(',', '*,')]);

  expect(() => findTables(sheet)).toThrow('table.csv line 3');
});

test.each(['Juma is at 13:30', '2027-01-08,06:20,08:10', '2027-01-08,0620,0810,1220,1420'])(
  'the skipped line "%s" is reported',
  (line) => {
    const sheet = createSheet(['Times 2027', HEADER, THURSDAY_ROW, '09.01.,,,', line]);

    expect(listSkippedRowWarnings(sheet)).toEqual([
      expect.stringContaining('table.csv line 5 is not imported'),
    ]);
  },
);
