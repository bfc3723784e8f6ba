import * as fc from 'fast-check';

import { addDays, formatIsoDate, getYearRange, listDates } from '@/lib/time/isoDate';
import { assertProperty } from '@test/arbitraries';
import reference from '@test/fixtures/hijri.json';

import { calculateHijriDate } from './hijriCalendar';
import { findHoliday, listHolidays } from './holidays';
import { calculateMonthStartOverrides, findMonthStartViolation } from './monthStarts';

const REFERENCE_RANGE = getYearRange(2025, 2028);

function createCalendar({ announcedStarts = {}, hijriAdjust = 0 } = {}) {
  return { monthStartOverrides: calculateMonthStartOverrides(announcedStarts), hijriAdjust };
}

test('calculateHijriDate matches the Umm al-Qura month starts', () => {
  const hijriDates = Object.keys(reference.monthStarts).map((date) =>
    formatIsoDate(calculateHijriDate(createCalendar(), date)),
  );

  expect(hijriDates).toEqual(Object.values(reference.monthStarts));
});

test('findHoliday finds exactly the reference holidays', () => {
  const entries = listDates(REFERENCE_RANGE)
    .map((date) => [date, findHoliday(calculateHijriDate(createCalendar(), date))])
    .filter(([, holiday]) => holiday !== null);

  expect(entries).toEqual(Object.entries(reference.holidays));
});

test('listHolidays lists exactly the reference holidays', () => {
  const holidays = listHolidays(createCalendar(), REFERENCE_RANGE);

  expect(holidays.map(({ date, holiday }) => [date, holiday])).toEqual(
    Object.entries(reference.holidays),
  );
});

test.each([
  ['hijriAdjust +1', { hijriAdjust: 1 }, '2027-03-08'],
  ['a later announced start', { announcedStarts: { '1448-10': '2027-03-10' } }, '2027-03-10'],
  [
    'an announced start and hijriAdjust -1',
    { announcedStarts: { '1448-10': '2027-03-10' }, hijriAdjust: -1 },
    '2027-03-11',
  ],
  [
    'a late Ramadan that would have 28 days',
    { announcedStarts: { '1448-09': '2027-02-09' } },
    '2027-03-10',
  ],
])('%s moves Eid al-Fitr from 2027-03-09', (_, options, expectedDate) => {
  const calendar = createCalendar(options);

  expect(calculateHijriDate(calendar, expectedDate)).toEqual({ year: 1448, month: 10, day: 1 });
  expect(listHolidays(calendar, getYearRange(2027))).toContainEqual({
    holiday: 'eidAlFitr',
    date: expectedDate,
  });
});

describe('for any valid announced month starts', () => {
  const monthStarts2027 = Object.entries(reference.monthStarts).filter(([date]) =>
    date.startsWith('2027'),
  );
  const announcedStartsArbitrary = fc
    .array(fc.tuple(fc.constantFrom(...monthStarts2027), fc.integer({ min: -2, max: 2 })), {
      maxLength: 4,
    })
    .map((shifts) =>
      Object.fromEntries(
        shifts.map(([[date, hijriDate], dayCount]) => [
          hijriDate.slice(0, 7),
          addDays(date, dayCount),
        ]),
      ),
    )
    .filter((starts) =>
      Object.entries(starts).every(
        ([month, date]) => !findMonthStartViolation(starts, month, date),
      ),
    );

  test('each announced date is the first of its month', () => {
    const property = fc.property(announcedStartsArbitrary, (announcedStarts) => {
      const calendar = createCalendar({ announcedStarts });

      const hijriDates = Object.values(announcedStarts).map((date) =>
        formatIsoDate(calculateHijriDate(calendar, date)),
      );

      expect(hijriDates).toEqual(Object.keys(announcedStarts).map((month) => `${month}-01`));
    });
    assertProperty(property);
  });

  test('every month has 29 or 30 days', () => {
    const dates = listDates({ first: '2026-07-01', last: '2028-06-30' });
    const property = fc.property(announcedStartsArbitrary, (announcedStarts) => {
      const calendar = createCalendar({ announcedStarts });

      const days = dates.map((date) => calculateHijriDate(calendar, date).day);

      expect(new Set(days.filter((_, index) => days[index + 1] === 1))).toEqual(new Set([29, 30]));
    });
    assertProperty(property, 60);
  });
});
