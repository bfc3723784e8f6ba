import { HEADER, importLines, THURSDAY_ROW } from '@test/timetableImport';

import { formatColumnLetter } from './columnLetters';
import { parseColumnOption } from './columnOption';

test('parseColumnOption adds a column to the earlier ones', () => {
  expect(parseColumnOption('isha_iqama=AB', { fajr: 2 })).toEqual({ fajr: 2, isha_iqama: 27 });
});

test.each(['fajr', 'fajr=3', 'imsak=C'])('parseColumnOption rejects "%s"', (text) => {
  expect(() => parseColumnOption(text)).toThrow('Expected KEY=LETTER');
});

test('parseColumnOption rejects a second column for a key', () => {
  expect(() => parseColumnOption('fajr=B', { fajr: 2 })).toThrow('fajr already has a column');
});

test('formatColumnLetter continues after Z with AA', () => {
  expect([0, 25, 26, 702].map(formatColumnLetter)).toEqual(['A', 'Z', 'AA', 'AAA']);
});

test('a --column beyond the table is rejected', async () => {
  await expect(importLines([HEADER, THURSDAY_ROW], { column: { juma: 7 } })).rejects.toThrow(
    '--column juma=H is beyond the last column, G',
  );
});
