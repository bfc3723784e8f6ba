import { createFeed } from '@test/createFeed';

import { parseCalendarFeed } from './parseCalendarFeed';
import { replaceConferenceBlocks } from './replaceConferenceBlocks';

const DELIMITER = '-::~:~::~:~:~:~::~:~::-';
const BLOCK = `${DELIMITER}\nPridružite se: https://meet.example.org/abc.\nhttps://help.example.org\n${DELIMITER}`;

test.each([
  ['keeps the text around a block', `A\n${BLOCK}\nB`, 'A\nhttps://meet.example.org/abc\nB'],
  [
    'keeps the text between two blocks',
    `${BLOCK}\nA\n${BLOCK}`,
    'https://meet.example.org/abc\nA\nhttps://meet.example.org/abc',
  ],
  ['accepts an indented delimiter', ` ${BLOCK}`, 'https://meet.example.org/abc'],
  ['removes a block without a URL', `A\n\n${DELIMITER}\nDo not edit.\n${DELIMITER}`, 'A'],
  ['keeps the text after a single delimiter', `${DELIMITER}\nA`, `${DELIMITER}\nA`],
])('replaceConferenceBlocks %s', (_, text, expectedText) => {
  expect(replaceConferenceBlocks(text)).toBe(expectedText);
});

test('a conference block in an HTML description is replaced by its URL', () => {
  const feedText = createFeed([
    'UID:a',
    'SUMMARY:Class',
    'DTSTART:20270110T100000Z',
    `DESCRIPTION:Welcome<br>${DELIMITER}<br><a href="https://meet.example.org/abc">Join</a><br>${DELIMITER}`,
  ]);

  const { events } = parseCalendarFeed(feedText, new Date('2027-01-07T12:00Z'), 'Europe/Berlin');

  expect(events[0].description).toBe('Welcome\nhttps://meet.example.org/abc');
});
