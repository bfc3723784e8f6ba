import { createFeed, RAMADAN_FEED } from '@test/createFeed';
import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

import { formatDroppedRecords, formatEventLine, formatFeedFailure } from './events/eventFormats';

function printFeed(feedText, ...options) {
  const directory = createConfigDirectory({}, { 'feed.ics': feedText });
  return runStaffCommand(
    'printEvents',
    directory,
    '--feed',
    `${directory}/feed.ics`,
    '--now',
    '2027-01-07',
    ...options,
  );
}

test('events:print lists the events on stdout and the dropped records on stderr', () => {
  const feedText = createFeed(
    ['UID:a', 'SUMMARY:Class', 'DTSTART:20270110T100000Z', 'DURATION:PT1H'],
    ['UID:b', 'SUMMARY:Trip'],
  );

  expect(printFeed(feedText)).toEqual({
    exitCode: 0,
    stdout: '2027-01-10  11:00 – 12:00  Class',
    stderr: 'Dropped "Trip" (UID "b"): DTSTART is missing',
  });
});

test('events:print exits 1 for an HTML page', () => {
  expect(printFeed('<html></html>')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('feed.ics: the content is not an iCalendar feed'),
  });
});

test('status 404 is explained as a calendar that is not public', () => {
  expect(formatFeedFailure({ status: 'httpError', statusCode: 404 })).toContain(
    'the calendar is not public',
  );
});

test('events:print ends a capped list by saying that more events follow', () => {
  expect(printFeed(RAMADAN_FEED).stdout.split('\n').slice(100)).toEqual([
    'More events follow: members see only the first 100 of the next 90 days.',
  ]);
});

test('events:print --json reports a capped list on stderr, so that stdout stays JSON', () => {
  const { stdout, stderr } = printFeed(RAMADAN_FEED, '--json');

  expect(JSON.parse(stdout)).toHaveLength(100);
  expect(stderr).toContain('More events follow');
});

test('formatEventLine gives both days of a multi-day event with their times', () => {
  const event = {
    title: 'Retreat',
    start: '2027-01-08T17:00Z',
    end: '2027-01-10T13:00Z',
    allDay: false,
  };

  expect(formatEventLine(event, 'Europe/Berlin')).toBe(
    '2027-01-08  18:00 – 2027-01-10 14:00  Retreat',
  );
});

test('formatDroppedRecords shortens a title to 200 characters', () => {
  expect(
    formatDroppedRecords([{ uid: 'a', title: 'x'.repeat(201), reason: 'DTSTART is missing' }]),
  ).toEqual([`Dropped "${'x'.repeat(199)}…" (UID "a"): DTSTART is missing`]);
});

test('formatDroppedRecords lists 200 records and then their total', () => {
  const records = Array(250).fill({ uid: 'a', title: 'Trip', reason: 'DTSTART is missing' });

  expect(formatDroppedRecords(records).slice(200)).toEqual(['Dropped 250 records in total']);
});
