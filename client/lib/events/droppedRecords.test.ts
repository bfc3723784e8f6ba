import { createFeed } from '@test/createFeed';

import { parseCalendarFeed } from './parseCalendarFeed';

const START = 'DTSTART:20270110T100000Z';
const IDENTITY = ['UID:b', 'SUMMARY:Other'];

function parseWithValidRecord(lines) {
  const feedText = createFeed(lines, ['UID:a', 'SUMMARY:Class', START]);
  return parseCalendarFeed(feedText, new Date('2027-01-07T12:00:00Z'), 'Europe/Berlin');
}

function createDroppedResult(reason) {
  return { events: [{ title: 'Class' }], droppedRecords: [{ reason }] };
}

test.each([
  ['UID is missing', ['SUMMARY:Other', START]],
  ['UID exceeds 500 characters', [`UID:${'b'.repeat(501)}`, 'SUMMARY:Other', START]],
  ['SUMMARY is missing', ['UID:b', START]],
  ['DTSTART is missing', IDENTITY],
  ['STATUS is CANCELLED', [...IDENTITY, START, 'STATUS:CANCELLED']],
  ['CLASS is PRIVATE', [...IDENTITY, START, 'CLASS:PRIVATE']],
  ['CLASS is confidential', [...IDENTITY, START, 'class:confidential']],
  ['the record is a free/busy placeholder', ['UID:b', 'SUMMARY:Busy', START, 'LOCATION: ']],
  ['"20270230" is not a valid date or date-time', [...IDENTITY, 'DTSTART:20270230']],
  ['RRULE part FREQ=HOURLY is not supported', [...IDENTITY, START, 'RRULE:FREQ=HOURLY']],
  [
    'an RRULE part has more than 732 distinct values',
    [...IDENTITY, START, `RRULE:FREQ=DAILY;BYSETPOS=${[...Array(733).keys()]}`],
  ],
])('only that record is dropped when %s', (reason, lines) => {
  expect(parseWithValidRecord(lines)).toMatchObject(createDroppedResult(reason));
});

test.each(['Mars/Base', 'Mars/Base+01', '+0100', 'constructor', 'toString', '__proto__'])(
  'only that record is dropped when its DTEND has TZID=%s',
  (tzid) => {
    const lines = [...IDENTITY, START, `DTEND;TZID=${tzid}:20270110T120000`];

    expect(parseWithValidRecord(lines)).toMatchObject(
      createDroppedResult(`TZID "${tzid}" is not an IANA timezone`),
    );
  },
);

test.each([
  ['an unquoted', ''],
  ['a quoted', '"'],
])('only that record is dropped when it has %s parameter of 15 MB', (_, quote) => {
  const line = `LOCATION;X-DATA=${quote}${'a'.repeat(15_000_000)}${quote}:Hall`;

  expect(parseWithValidRecord([...IDENTITY, START, line])).toMatchObject(
    createDroppedResult('the parameters of a property exceed 1000000 characters'),
  );
});

test.each([
  ['CLASS:PUBLIC', ['SUMMARY:Tour', 'CLASS:PUBLIC']],
  ['an empty CLASS', ['SUMMARY:Tour', 'CLASS:']],
  ['the title "Busy" and a description', ['SUMMARY:Busy', 'DESCRIPTION:A talk']],
  ['the title "Busy" and a location', ['SUMMARY:Busy', 'LOCATION:Hall']],
  ['a title that only starts with "Busy"', ['SUMMARY:Busy bees']],
  [
    'a weekday repeated 1,000 times',
    ['SUMMARY:Tour', `RRULE:FREQ=WEEKLY;COUNT=1;BYDAY=${Array(1000).fill('SU')}`],
  ],
  [
    'an oversized parameter in its VALARM',
    ['SUMMARY:Tour', 'BEGIN:VALARM', `ATTACH;X=${'a'.repeat(2_000_000)}:a`, 'END:VALARM'],
  ],
])('a record with %s is listed', (_, lines) => {
  expect(parseWithValidRecord(['UID:b', START, ...lines]).events).toHaveLength(2);
});
