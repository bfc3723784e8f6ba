import { listDates } from '@/lib/time/isoDate';

import { setDaysExcused, setPrayerDone } from './logEdits';
import { getPrayerLog } from './prayerLogs';
import { EMPTY_TRACKER_DATA } from './TrackerData';

const createTime = (today) => ({ today, updatedAt: `${today}T12:00:00.000Z` });

function setDayExcused(data, date, isExcused, today = date) {
  return setDaysExcused(data, { first: date, last: date }, isExcused, createTime(today));
}

function listExcusedDates(data) {
  return listDates({ first: '2026-12-01', last: '2027-06-01' }).filter(
    (date) => getPrayerLog(data, date).isExcused,
  );
}

const EXCUSED_SINCE_1_JANUARY = setDayExcused(EMPTY_TRACKER_DATA, '2027-01-01', true);

test('an excuse that starts today continues for 60 days', () => {
  expect(listExcusedDates(EXCUSED_SINCE_1_JANUARY)).toEqual(
    listDates({ first: '2027-01-01', last: '2027-03-01' }),
  );
});

test('an excuse writes no entry for a future date', () => {
  expect(Object.keys(EXCUSED_SINCE_1_JANUARY.logs)).toEqual(['2027-01-01']);
});

test('excusing a past date does not continue', () => {
  const data = setDayExcused(EMPTY_TRACKER_DATA, '2027-01-01', true, '2027-01-02');

  expect(listExcusedDates(data)).toEqual(['2027-01-01']);
});

test('clearing today ends the excuse and keeps its earlier dates', () => {
  const data = setDayExcused(EXCUSED_SINCE_1_JANUARY, '2027-01-03', false);

  expect(listExcusedDates(data)).toEqual(['2027-01-01', '2027-01-02']);
});

test('clearing a past date of the excuse changes only that date', () => {
  const data = setDayExcused(EXCUSED_SINCE_1_JANUARY, '2027-01-03', false, '2027-01-10');

  expect(listExcusedDates(data)).toHaveLength(59);
});

test('a prayer dated after the first date ends the excuse', () => {
  const target = { date: '2027-01-03', prayer: 'asr' };

  const data = setPrayerDone(EXCUSED_SINCE_1_JANUARY, target, true, createTime('2027-01-05'));

  expect(listExcusedDates(data)).toEqual(['2027-01-01', '2027-01-02']);
});

test.each([
  ['a prayer dated on the first date', '2027-01-01', true],
  ['removing a prayer', '2027-01-03', false],
])('%s does not end the excuse', (_, date, isDone) => {
  const data = setPrayerDone(
    EXCUSED_SINCE_1_JANUARY,
    { date, prayer: 'fajr' },
    isDone,
    createTime('2027-01-05'),
  );

  expect(listExcusedDates(data)).toHaveLength(60);
});

test('a new excuse keeps the dates of one that reached its limit', () => {
  const data = setDayExcused(EXCUSED_SINCE_1_JANUARY, '2027-06-01', true);

  expect(listExcusedDates(data)).toHaveLength(61);
});

test('a range writes no entry after today', () => {
  const range = { first: '2027-01-01', last: '2027-01-09' };

  const data = setDaysExcused(EMPTY_TRACKER_DATA, range, true, createTime('2027-01-02'));

  expect(Object.keys(data.logs)).toEqual(['2027-01-01', '2027-01-02']);
});

test('a range that includes today does not extend the ongoing excuse', () => {
  const range = { first: '2027-01-01', last: '2027-01-20' };

  const data = setDaysExcused(EXCUSED_SINCE_1_JANUARY, range, true, createTime('2027-01-20'));

  expect(listExcusedDates(data)).toHaveLength(60);
});
