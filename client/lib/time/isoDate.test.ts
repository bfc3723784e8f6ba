import { clampDate, getMonthRange, isIsoDate } from './isoDate';

test.each(['2028-02-29', '2000-02-29', '2027-12-31'])('isIsoDate accepts %s', (text) => {
  expect(isIsoDate(text)).toBe(true);
});

test.each(['2027-02-29', '2100-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-01-00'])(
  'isIsoDate rejects %s',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test.each([
  ['2027-01-31', 1, '2027-02-01', '2027-02-28'],
  ['2027-01-15', -1, '2026-12-01', '2026-12-31'],
])('getMonthRange of %s with monthOffset %d is %s to %s', (date, monthOffset, first, last) => {
  expect(getMonthRange(date, monthOffset)).toEqual({ first, last });
});

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2027-01-15', '2027-01-15'],
  ['2027-02-01', '2027-01-31'],
])('clampDate maps %s to %s in January 2027', (date, expectedDate) => {
  expect(clampDate(date, { first: '2027-01-01', last: '2027-01-31' })).toBe(expectedDate);
});
