import { createCalendarMonth } from './calendarMonth';
import { calculateMonthStartOverrides } from './monthStarts';

function createCalendar(announcedStarts = {}, hijriAdjust = 0) {
  return { monthStartOverrides: calculateMonthStartOverrides(announcedStarts), hijriAdjust };
}

const RAMADAN_1448 = { system: 'hijri', year: 1448, month: 9 };

test.each([
  ['gregorian', 2028, 2, '2028-02-01', '2028-02-29'],
  ['hijri', 1448, 9, '2027-02-08', '2027-03-08'],
  ['hijri', 1448, 12, '2027-05-07', '2027-06-05'],
])('the %s month %d-%d is %s to %s', (system, year, month, first, last) => {
  expect(createCalendarMonth(createCalendar(), { system, year, month })).toMatchObject({
    first,
    last,
  });
});

test("a Hijri month follows the mosque's announced starts", () => {
  const calendar = createCalendar({ '1448-10': '2027-03-10' });

  expect(createCalendarMonth(calendar, RAMADAN_1448).last).toBe('2027-03-09');
});

test("a Hijri month follows the member's adjustment", () => {
  expect(createCalendarMonth(createCalendar({}, -1), RAMADAN_1448)).toMatchObject({
    first: '2027-02-09',
    last: '2027-03-09',
  });
});
