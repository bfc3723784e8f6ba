import { listDates } from '@/lib/time/isoDate';

import { listYearMonths } from './listYearMonths';
import { EMPTY_TRACKER_DATA } from './TrackerData';

test('listYearMonths has each of the last 365 days once', () => {
  const months = listYearMonths(EMPTY_TRACKER_DATA, '2027-02-01');

  expect(months.reverse().flatMap(({ days }) => days.map(({ date }) => date))).toEqual(
    listDates({ first: '2026-02-02', last: '2027-02-01' }),
  );
});
