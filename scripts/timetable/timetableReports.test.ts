import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { formatCoverage, formatFallbackTimes, formatLargestDifferences } from './timetableReports';

const TIMETABLE = {
  '2027-01-04': TIMETABLE_DAY,
  '2027-01-07': { ...TIMETABLE_DAY, fajr: '05:50' },
  '2027-01-09': TIMETABLE_DAY,
};

test('formatCoverage gives the range and the gaps', () => {
  expect(formatCoverage(TIMETABLE)).toEqual([
    'The timetable has 3 days. It starts on 2027-01-04 and ends on 2027-01-09.',
    'Gaps: 2027-01-05 – 2027-01-06, 2027-01-08.',
  ]);
});

test('formatFallbackTimes tells repeated dates from calculated ones', () => {
  const config = createTestConfig({}, { '2027-01-04': TIMETABLE_DAY, '2027-01-06': TIMETABLE_DAY });

  expect(formatFallbackTimes(config).slice(1)).toEqual([
    '  calculated          2027-01-05, 2027-01-07 – 2028-01-03, 2028-01-05, 2028-01-07 – 2028-01-31',
    '  repeated from 2027  2028-01-04, 2028-01-06',
  ]);
});

test('formatLargestDifferences gives the signed difference and its date', () => {
  const config = createTestConfig({}, TIMETABLE);
  const days = Object.keys(TIMETABLE).map((date) => getDayTimes(config, date));

  expect(formatLargestDifferences(config, days)[1]).toMatch(/fajr +-20 min on 2027-01-07/);
});
