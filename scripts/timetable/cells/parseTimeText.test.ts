import { formatClockTime } from '@/lib/time/clockTime';

import { countEmbeddedTimes, parseDelayText, parseJumaText, parseTimeText } from './parseTimeText';

test.each([
  ['fajr', '5.13', '05:13'],
  ['fajr', '5h13', '05:13'],
  ['fajr', '٠٥:١٣', '05:13'],
  ['fajr', '06:39:53', '06:39'],
  ['fajr', '12:40', '00:40'],
  ['dhuhr', '1:01', '13:01'],
  ['dhuhr', '11:56', '11:56'],
  ['dhuhr', '12:39 PM', '12:39'],
  ['isha', '08:25', '20:25'],
  ['isha', '8:25 PM', '20:25'],
  ['isha', '8:25 AM', '08:25'],
  ['isha', '00:12', '00:12'],
  ['isha', '12:12', '00:12'],
  ['isha', '01:05', '01:05'],
])('parseTimeText reads the %s time "%s" as %s', (prayer, text, expectedTime) => {
  expect(formatClockTime(parseTimeText(text, prayer))).toBe(expectedTime);
});

test.each(['12:45/13:45', '1:45 PM & 12:45 PM', '12.45 i 13.45', '12:45 1:45'])(
  'parseJumaText reads "%s" as two ascending sittings',
  (text) => {
    expect(parseJumaText(text).map(formatClockTime)).toEqual(['12:45', '13:45']);
  },
);

test.each([
  ['10', 10],
  ['+10', 10],
  ['10 min after', 10],
  ['0', 0],
  ['10 min before', null],
  ['-10', null],
  ['130', null],
])('parseDelayText reads "%s" as %s', (text, expectedMinutes) => {
  expect(parseDelayText(text)).toBe(expectedMinutes);
});

test('countEmbeddedTimes counts neither dates nor seconds', () => {
  expect(countEmbeddedTimes('01.02.2027;05:50:00;7.46')).toBe(2);
});
