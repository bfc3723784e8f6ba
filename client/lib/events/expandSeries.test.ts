import { createFeed } from '@test/createFeed';

import { parseCalendarFeed } from './parseCalendarFeed';

// Mondays at 18:00 in Berlin: 15, 22 and 29 March. DST begins on 28 March.
const SERIES = ['UID:a', 'SUMMARY:Class', 'DTSTART;TZID=Europe/Berlin:20270315T180000'];
const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';
const SECOND_OCCURRENCE = ['UID:a', 'RECURRENCE-ID:20270322T170000Z'];

function parseEvents(...records) {
  return parseCalendarFeed(
    createFeed(...records),
    new Date('2027-03-10T12:00:00Z'),
    'Europe/Berlin',
  ).events;
}

function listStarts(...records) {
  return parseEvents(...records).map(({ start }) => start.slice(5, 16));
}

test('a weekly event keeps its wall-clock time across DST', () => {
  expect(listStarts([...SERIES, THREE_WEEKS])).toEqual([
    '03-15T17:00',
    '03-22T17:00',
    '03-29T16:00',
  ]);
});

test('every date of an EXDATE list is excluded and still counts towards COUNT', () => {
  expect(listStarts([...SERIES, THREE_WEEKS, 'EXDATE:20270315T170000Z,20270329T160000Z'])).toEqual([
    '03-22T17:00',
  ]);
});

test('RDATE adds an occurrence without duplicating an existing one', () => {
  expect(listStarts([...SERIES, 'RDATE:20270315T170000Z,20270401T100000Z'])).toEqual([
    '03-15T17:00',
    '04-01T10:00',
  ]);
});

test.each(['20270401T120000Z', 'PT2H'])(
  'an RDATE period that ends with %s has its own end',
  (periodEnd) => {
    expect(
      parseEvents([...SERIES, `RDATE;VALUE=PERIOD:20270401T100000Z/${periodEnd}`])[1].end,
    ).toBe('2027-04-01T12:00:00.000Z');
  },
);

test('a date-only UNTIL covers its whole day', () => {
  expect(listStarts([...SERIES, 'RRULE:FREQ=WEEKLY;UNTIL=20270322'])).toEqual([
    '03-15T17:00',
    '03-22T17:00',
  ]);
});

test('an all-day series ends on the date of an UNTIL in UTC', () => {
  const lines = [
    'UID:a',
    'SUMMARY:Camp',
    'DTSTART;VALUE=DATE:20270315',
    'RRULE:FREQ=DAILY;UNTIL=20270316T235959Z',
  ];

  expect(listStarts(lines)).toEqual(['03-15', '03-16']);
});

test('an UNTIL before DTSTART gives no occurrence', () => {
  expect(listStarts([...SERIES, 'RRULE:FREQ=WEEKLY;UNTIL=20270314T225959Z'])).toEqual([]);
});

test('an override before its series moves the occurrence, and keeps its id and title', () => {
  const events = parseEvents(
    [...SECOND_OCCURRENCE, 'DTSTART:20270323T090000Z'],
    [...SERIES, THREE_WEEKS],
  );

  expect(events).toHaveLength(3);
  expect(events[1]).toMatchObject({
    id: 'a/2027-03-22T17:00:00.000Z',
    title: 'Class',
    start: '2027-03-23T09:00:00.000Z',
  });
});

test.each([
  ['cancels it', 'STATUS:CANCELLED'],
  ['moves it into the past', 'DTSTART:20270101T090000Z'],
  ['moves it beyond the window', 'DTSTART:20280101T090000Z'],
])('an occurrence is removed by an override that %s', (_, line) => {
  expect(listStarts([...SERIES, THREE_WEEKS], [...SECOND_OCCURRENCE, line])).toEqual([
    '03-15T17:00',
    '03-29T16:00',
  ]);
});

test.each(['CLASS:PRIVATE', 'SUMMARY:Busy'])(
  'an override with %s removes its occurrence',
  (line) => {
    const override = [...SECOND_OCCURRENCE, 'DTSTART:20270322T170000Z', line];

    expect(listStarts([...SERIES, THREE_WEEKS], override)).toEqual(['03-15T17:00', '03-29T16:00']);
  },
);

test.each([
  ['SUMMARY:Open class', ['Open class']],
  ['SUMMARY:', []],
])('a private series whose override has "%s" lists the titles %j', (line, expectedTitles) => {
  const events = parseEvents(
    [...SERIES, THREE_WEEKS, 'CLASS:PRIVATE'],
    [...SECOND_OCCURRENCE, 'DTSTART:20270322T170000Z', line],
  );

  expect(events.map(({ title }) => title)).toEqual(expectedTitles);
});

test('an override takes the title of a series whose DTSTART and RDATE are past', () => {
  const events = parseEvents(
    ['UID:a', 'SUMMARY:Class', 'DTSTART:20260105T170000Z', 'RDATE:20260112T170000Z'],
    ['UID:a', 'RECURRENCE-ID:20260112T170000Z', 'DTSTART:20270320T090000Z'],
  );

  expect(events).toMatchObject([{ title: 'Class' }]);
});

test('an EXDATE excludes an occurrence that has been in progress for days', () => {
  const lines = ['UID:a', 'SUMMARY:Camp', 'DTSTART:20270301T100000Z', 'DURATION:P2W'];

  expect(listStarts([...lines, 'RRULE:FREQ=MONTHLY;COUNT=2', 'EXDATE:20270301T100000Z'])).toEqual([
    '04-01T10:00',
  ]);
});

test('a date-only EXDATE excludes that day of a timed series', () => {
  expect(listStarts([...SERIES, THREE_WEEKS, 'EXDATE;VALUE=DATE:20270322'])).toEqual([
    '03-15T17:00',
    '03-29T16:00',
  ]);
});

test('an EXDATE in a timezone west of UTC excludes the first occurrence', () => {
  expect(listStarts([...SERIES, 'EXDATE;TZID=Pacific/Honolulu:20270315T070000'])).toEqual([]);
});

test('an RDATE with a time adds a whole day to an all-day series', () => {
  expect(
    listStarts(['UID:a', 'SUMMARY:Camp', 'DTSTART;VALUE=DATE:20270315', 'RDATE:20270316T230000Z']),
  ).toEqual(['03-15', '03-17']);
});

test('a series that starts in the year 1 is expanded', () => {
  expect(
    listStarts(['UID:a', 'SUMMARY:Day', 'DTSTART;VALUE=DATE:00010401', 'RRULE:FREQ=YEARLY']),
  ).toEqual(['04-01']);
});

test('an override that moves a past occurrence into the window is listed without its series', () => {
  expect(
    listStarts([
      'UID:a',
      'SUMMARY:Class',
      'RECURRENCE-ID:20260105T170000Z',
      'DTSTART:20270320T090000Z',
    ]),
  ).toEqual(['03-20T09:00']);
});

test.each(['EXDATE;VALUE=DATE:20270316', 'EXDATE:20270315T230000Z'])(
  '%s excludes that day of an all-day series',
  (line) => {
    expect(
      listStarts([
        'UID:a',
        'SUMMARY:Camp',
        'DTSTART;VALUE=DATE:20270315',
        'RRULE:FREQ=DAILY;COUNT=3',
        line,
      ]),
    ).toEqual(['03-15', '03-17']);
  },
);
