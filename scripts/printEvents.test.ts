import { createFeed } from '@test/createFeed';
import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

import { formatFeedFailure } from './events/eventFormats';

function printFeed(feedText) {
  const directory = createConfigDirectory({}, { 'feed.ics': feedText });
  return runStaffCommand(
    'printEvents',
    directory,
    '--feed',
    `${directory}/feed.ics`,
    '--now',
    '2027-01-07',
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
