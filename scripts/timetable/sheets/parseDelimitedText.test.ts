import { FRIDAY_ROW, HEADER, THURSDAY_ROW } from '@test/timetableImport';

import { parseDelimitedText } from './parseDelimitedText';

test.each([
  ['commas', 'a,06:20,08:10'],
  ['semicolons', 'a;06:20;08:10'],
  ['tabs', 'a\t06:20\t08:10'],
  ['quotation marks', '"a","06:20","08:10"'],
  ['padding and direction marks', ' a\u00a0,\u200f06:20 , 08:10'],
  ['semicolons below a title with commas', 'a,b,c,d,e,f\na;06:20;08:10'],
])('parseDelimitedText reads cells with %s', (_, text) => {
  expect(parseDelimitedText('table.csv', text).rows.at(-1).cells).toEqual(['a', '06:20', '08:10']);
});

test('a row has the number of the line on which it starts', () => {
  const { rows } = parseDelimitedText('table.csv', 'a\r\n\r\n"b\r\nb"\r,,\nc');

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([1, 3, 6]);
});

test('an unclosed quotation mark is rejected with its line', () => {
  expect(() => parseDelimitedText('table.csv', 'a\n\n"b\nc')).toThrow(
    'table.csv line 3: a quotation mark (") is not closed',
  );
});

test.each([
  ['in a notes column', `${FRIDAY_ROW},"`],
  ['around a line break', `",${FRIDAY_ROW}`],
])('two ditto marks %s are rejected', (_, lastLine) => {
  const text = [`${HEADER},Note`, `${THURSDAY_ROW},"`, lastLine].join('\n');

  expect(() => parseDelimitedText('table.csv', text)).toThrow(
    'table.csv line 2: a quotation mark (") joins 2 lines',
  );
});

test('more than 200,000 lines are rejected', () => {
  expect(() => parseDelimitedText('table.csv', 'a\n'.repeat(200_001))).toThrow(
    'table.csv: it has 200001 lines',
  );
});
