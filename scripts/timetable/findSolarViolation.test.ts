import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { findSolarViolation } from './findSolarViolation';

function findViolation(times) {
  return findSolarViolation(createTestConfig(), '2027-01-07', { ...TIMETABLE_DAY, ...times });
}

// In Berlin on this date, the 20° dawn is at 05:56, sunrise at 08:15, solar noon at 12:12, Asr at
// 13:54 or 14:24, sunset at 16:10 and the 20° dusk at 18:29.
test.each([
  ['fajr', '05:28', '05:24'],
  ['fajr', '07:43', '07:47'],
  ['sunrise', '07:47', '07:43'],
  ['sunrise', '08:23', '08:27'],
  ['dhuhr', '12:04', '12:00'],
  ['dhuhr', '12:40', '12:44'],
  ['asr', '13:46', '13:42'],
  ['asr', '14:52', '14:56'],
  ['maghrib', '16:00', '15:59'],
  ['maghrib', '16:40', '16:41'],
  ['isha', '16:42', '16:38'],
  ['isha', '18:57', '19:01'],
])('the range of %s includes %s and excludes %s', (prayer, validTime, invalidTime) => {
  expect(findViolation({ [prayer]: validTime })).toBeNull();
  expect(findViolation({ [prayer]: invalidTime })).toMatchObject({ prayer });
});

test('times within their ranges must also ascend', () => {
  expect(findViolation({ maghrib: '16:40', isha: '16:40' }).problem).toContain(
    'must be after maghrib',
  );
});

test.each([
  ['06:20 08:10 12:20 14:20 16:50 18:00', 'a typing error'],
  ['06:20 08:10 12:20 16:20 14:20 18:00', 'two columns are swapped'],
  ['05:20 07:10 11:20 13:20 15:20 17:00', 'the row is one hour early'],
  ['07:20 09:10 13:20 15:20 17:20 19:00', 'the row is one hour late'],
  ['06:49 08:42 12:58 14:52 17:12 18:58', 'the table is for another city'],
])('the likely cause for %s is: %s', (timesText, expectedCause) => {
  const [fajr, sunrise, dhuhr, asr, maghrib, isha] = timesText.split(' ');

  expect(findViolation({ fajr, sunrise, dhuhr, asr, maghrib, isha }).problem).toContain(
    `Likely cause: ${expectedCause}`,
  );
});
