import * as fc from 'fast-check';

import { assertProperty } from '@test/arbitraries';
import { createFeed } from '@test/createFeed';

import { parseCalendarFeed } from './parseCalendarFeed';

const IDENTITY = ['UID:a', 'SUMMARY:Class'];
const START = 'DTSTART:20270110T100000Z';

function parseFeed(feedText) {
  return parseCalendarFeed(feedText, new Date('2027-01-07T12:00:00Z'), 'Europe/Berlin');
}

function parseEvents(...lines) {
  return parseFeed(createFeed([...IDENTITY, ...lines])).events;
}

test('text is unfolded before it is unescaped', () => {
  expect(parseEvents(START, 'LOCATION:Hall\\\r\n , 1\\;\r\n\t2 \\\\n')[0].location).toBe(
    'Hall, 1;2 \\n',
  );
});

test('a byte order mark and LF line ends give the same result as CRLF', () => {
  const feedText = createFeed([...IDENTITY, START]);

  expect(parseFeed(`\ufeff${feedText.replaceAll('\r', '')}`).events).toMatchObject([
    { title: 'Class' },
  ]);
});

test("a VALARM's properties do not replace the event's", () => {
  const feedText = createFeed([
    'BEGIN:VALARM',
    'UID:alarm',
    'SUMMARY:Alarm',
    'END:VALARM',
    ...IDENTITY,
    START,
  ]);

  expect(parseFeed(feedText).events).toMatchObject([
    { id: 'a/2027-01-10T10:00:00.000Z', title: 'Class' },
  ]);
});

test.each([
  ['DTSTART:20270110T100000', '2027-01-10T09:00:00.000Z'],
  ['DTSTART;X-NOTE="a:b;TZID=UTC";TZID="US/Eastern":20270110T100000', '2027-01-10T15:00:00.000Z'],
  ['DTSTART;VALUE=DATE:20270110', '2027-01-10'],
])('%s starts at %s', (line, expectedStart) => {
  expect(parseEvents(line)[0].start).toBe(expectedStart);
});

test.each([
  [
    'DTEND takes precedence over DURATION',
    [START, 'DURATION:PT5H', 'DTEND:20270110T110000Z'],
    '2027-01-10T11:00:00.000Z',
  ],
  [
    'a day of DURATION is a calendar day across DST',
    ['DTSTART:20270327T120000', 'DURATION:P1D'],
    '2027-03-28T10:00:00.000Z',
  ],
  [
    'the hours of DURATION are elapsed time across DST',
    ['DTSTART:20270327T120000', 'DURATION:PT24H'],
    '2027-03-28T11:00:00.000Z',
  ],
  [
    'an end before the start gives zero length',
    [START, 'DTEND:20270110T090000Z'],
    '2027-01-10T10:00:00.000Z',
  ],
  ['an all-day event without an end lasts one day', ['DTSTART;VALUE=DATE:20270110'], '2027-01-11'],
])('%s', (_, lines, expectedEnd) => {
  expect(parseEvents(...lines)[0].end).toBe(expectedEnd);
});

test.each([
  ['in progress since last month', 1, ['DTSTART:20261201T100000Z', 'DURATION:P8W']],
  ['of zero length at now', 1, ['DTSTART:20270107T120000Z']],
  ['that ends at now', 0, ['DTSTART:20270107T110000Z', 'DTEND:20270107T120000Z']],
  ['that starts exactly 90 days after now', 0, ['DTSTART:20270407T120000Z']],
])('an event %s is listed %i times', (_, expectedCount, lines) => {
  expect(parseEvents(...lines)).toHaveLength(expectedCount);
});

test.each([
  [50, false],
  [51, true],
])('with series of 50 and %i occurrences, hasMoreEvents is %s', (count, expectedValue) => {
  const feedText = createFeed(
    [...IDENTITY, START, 'RRULE:FREQ=DAILY;COUNT=50'],
    ['UID:b', 'SUMMARY:Other', START, `RRULE:FREQ=DAILY;COUNT=${count}`],
  );

  expect(parseFeed(feedText).hasMoreEvents).toBe(expectedValue);
});

test('hasMoreEvents is true for a later record that follows exactly 100 occurrences', () => {
  const feedText = createFeed(
    [...IDENTITY, START, 'RRULE:FREQ=DAILY;COUNT=50'],
    ['UID:b', 'SUMMARY:Other', START, 'RRULE:FREQ=DAILY;COUNT=50'],
    ['UID:c', 'SUMMARY:Later', 'DTSTART:20270401T100000Z'],
  );

  expect(parseFeed(feedText).hasMoreEvents).toBe(true);
});

test('the cap of 100 events is applied after sorting', () => {
  const dailyLines = ['SUMMARY:Daily', START, 'RRULE:FREQ=DAILY'];

  const { events } = parseFeed(
    createFeed(
      ['UID:b', ...dailyLines],
      ['UID:c', ...dailyLines],
      [...IDENTITY, 'DTSTART:20270108T100000Z'],
    ),
  );

  expect(events).toHaveLength(100);
  expect(events[0].title).toBe('Class');
});

test('text after END:VCALENDAR is ignored', () => {
  expect(parseFeed(`${createFeed([...IDENTITY, START])}<!-- cached -->`).events).toHaveLength(1);
});

test.each([
  ['notCalendar', '<!DOCTYPE html><title>Sign in</title>'],
  ['truncated', createFeed([...IDENTITY, START]).slice(0, -10)],
  ['truncated', `${createFeed()}BEGIN:VCALENDAR\r\nBEGIN:VEVENT`],
])('the whole feed fails as "%s"', (status, feedText) => {
  expect(parseFeed(feedText)).toEqual({ status });
});

test('a description is plain text of at most 8,000 characters', () => {
  expect(parseEvents(START, `DESCRIPTION:<b>${'a'.repeat(9000)}</b>`)[0].description).toBe(
    `${'a'.repeat(7999)}…`,
  );
});

test("100 events with the longest texts fit AsyncStorage's limit of 2 MB", () => {
  const text = '\u0001'.repeat(9000);
  const lines = [
    `UID:${text.slice(0, 500)}`,
    `SUMMARY:${text}`,
    `LOCATION:${text}`,
    `DESCRIPTION:${text}`,
    START,
    'RRULE:FREQ=DAILY',
    'DURATION:P30D',
  ];

  const { events } = parseFeed(createFeed(lines).replace('20270110', '20260110'));

  expect(events).toHaveLength(100);
  expect(Buffer.byteLength(JSON.stringify(events))).toBeLessThan(2_000_000);
});

test('a mutated feed never makes the parser throw', () => {
  const feedText = createFeed(
    [
      ...IDENTITY,
      'DTSTART;TZID=Europe/Berlin:20200106T180000',
      'DURATION:P1DT2H',
      'RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=1MO,-1FR;BYSETPOS=1;COUNT=99',
      'EXDATE:20270301T170000Z',
    ],
    [
      'UID:a',
      'RECURRENCE-ID:20270104T170000Z',
      START,
      'DESCRIPTION:<a href="https://www.google.com/url?q=%41">x</a>&#65;',
    ],
    [
      'UID:b',
      'SUMMARY:Camp',
      'DTSTART;VALUE=DATE:20270201',
      'DTEND;VALUE=DATE:20270203',
      'RRULE:FREQ=DAILY;UNTIL=20270301',
      'RDATE:20270401',
    ],
  );
  const mutationArbitrary = fc.record({
    index: fc.noBias(fc.nat(feedText.length)),
    deleteCount: fc.nat(2),
    insertion: fc.oneof(
      fc.constantFrom(...'019-;:,="\\<\n', '999999999999', '\r\n '),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  });
  const property = fc.property(fc.array(mutationArbitrary, { maxLength: 5 }), (mutations) => {
    const mutatedText = mutations.reduce(
      (text, { index, deleteCount, insertion }) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
      feedText,
    );

    expect(() => parseFeed(mutatedText)).not.toThrow();
  });
  assertProperty(property, 3000);
});
