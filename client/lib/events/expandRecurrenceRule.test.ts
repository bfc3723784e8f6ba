// The expected starts were calculated with python-dateutil 2.9.0.
import recurrenceCases from '@test/fixtures/recurrenceCases.json';

import { expandRecurrenceRule } from './expandRecurrenceRule';
import { parseRecurrenceRule } from './parseRecurrenceRule';

function expandCase({ rrule, dtstart, windowStart, windowEnd }) {
  const window = { startMs: Date.parse(`${windowStart}Z`), endMs: Date.parse(`${windowEnd}Z`) };
  const wallTimes = expandRecurrenceRule(
    parseRecurrenceRule(rrule, 'UTC'),
    Date.parse(`${dtstart}Z`),
    window,
  );
  return wallTimes.map((wallTimeMs) => new Date(wallTimeMs).toISOString().slice(0, 19));
}

test('expandRecurrenceRule agrees with every reference case', () => {
  const actualCases = recurrenceCases.map((recurrenceCase) => ({
    ...recurrenceCase,
    expected: expandCase(recurrenceCase),
  }));

  expect(actualCases).toEqual(recurrenceCases);
});

test('expandRecurrenceRule returns only DTSTART for a rule that never matches', () => {
  const starts = expandCase({
    rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
    dtstart: '2027-01-30T10:00:00',
    windowStart: '2027-01-01T00:00:00',
    windowEnd: '2037-01-01T00:00:00',
  });

  expect(starts).toEqual(['2027-01-30T10:00:00']);
});
