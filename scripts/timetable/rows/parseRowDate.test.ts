import { FEBRUARY_TIMES, HEADER, importLines, LEAP_DAY_TIMES } from '@test/timetableImport';

test.each([
  [2027, []],
  [2028, ['2028-02-29']],
])('"29-Feb" with --year %d gives %j', async (year, expectedDates) => {
  const days = await importLines([HEADER, `29-Feb,${LEAP_DAY_TIMES}`], { year });

  expect(Object.keys(days)).toEqual(expectedDates);
});

test('a date with a year ignores --year', async () => {
  const days = await importLines([HEADER, `8.2.2028,${FEBRUARY_TIMES}`], { year: 2027 });

  expect(Object.keys(days)).toEqual(['2028-02-08']);
});

test('the month-first order holds for every table of a file', async () => {
  const lines = [HEADER, `2/7/2027,${FEBRUARY_TIMES}`, HEADER, `2/8/2027,${FEBRUARY_TIMES}`];

  expect(Object.keys(await importLines(lines))).toEqual(['2027-02-07', '2027-02-08']);
});

test.each([
  ['29.02.2027', 'gives 2027-02-29, which is not a valid date'],
  ['28.02.', 'has no year, so --year is required'],
  ['28.02.2207', 'is not in the years 2000 to 2099'],
  ['', 'is not a date'],
])('the date "%s" is rejected', async (dateText, expectedProblem) => {
  const lines = [HEADER, `27.02.2027,${LEAP_DAY_TIMES}`, `${dateText},${LEAP_DAY_TIMES}`];

  await expect(importLines(lines)).rejects.toThrow(
    `table.csv line 3, column A "Date": "${dateText}" ${expectedProblem}`,
  );
});
