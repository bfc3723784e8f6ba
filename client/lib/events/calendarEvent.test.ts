import { getEventDates, needsEndDate } from './calendarEvent';

function createEvent(start, end) {
  return { start: `2027-01-${start}+01:00`, end: `2027-01-${end}+01:00`, allDay: false };
}

test.each([
  ['08T22:00', '09T00:00', '2027-01-08'],
  ['08T22:00', '09T00:01', '2027-01-09'],
  ['08T00:00', '08T00:00', '2027-01-08'],
])('the last date of an event from %s to %s is %s', (start, end, expectedDate) => {
  expect(getEventDates(createEvent(start, end), 'Europe/Berlin').last).toBe(expectedDate);
});

test.each([
  ['08T18:00', '08T20:00', false],
  ['08T22:00', '09T00:00', false],
  ['08T00:00', '09T00:00', true],
  ['08T18:00', '10T14:00', true],
])('needsEndDate for an event from %s to %s is %s', (start, end, expectedValue) => {
  expect(needsEndDate(createEvent(start, end), 'Europe/Berlin')).toBe(expectedValue);
});
