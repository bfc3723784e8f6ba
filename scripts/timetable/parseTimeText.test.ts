import { formatClockTime } from '@/lib/time/clockTime';

import { parseTimeText } from './parseTimeText';

test.each([
  ['dhuhr', '1:01', '13:01'],
  ['dhuhr', '11:56', '11:56'],
  ['isha', '8:25', '20:25'],
  ['isha', '8:25 PM', '20:25'],
  ['isha', '00:12', '00:12'],
  ['isha', '12:12', '00:12'],
  ['isha', '01:05', '01:05'],
  ['fajr', '12:40', '00:40'],
])('parseTimeText reads the %s time "%s" as %s', (prayer, text, expectedTime) => {
  expect(formatClockTime(parseTimeText(text, prayer))).toBe(expectedTime);
});
