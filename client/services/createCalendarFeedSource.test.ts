import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFeed } from '@test/createFeed';

import { createCalendarFeedSource } from './createCalendarFeedSource';

const FEED_BYTES = Buffer.from(createFeed(['UID:a', 'SUMMARY:درس', 'DTSTART:20270110T100000Z']));

async function fetchFromServer(handleResponse, timeoutMs = 10_000) {
  const server = createServer((_, response) => handleResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const fetchFromLoopback = (_, options) =>
    fetch(`http://127.0.0.1:${server.address().port}`, options);
  const source = createCalendarFeedSource(fetchFromLoopback, {
    calendarId: 'a@example.org',
    timezone: 'Europe/Berlin',
    timeoutMs,
  });

  const result = await source.fetchEvents(new Date('2027-01-07T12:00:00Z'));

  server.close().closeAllConnections();
  return result;
}

test('a character that is split between two chunks is decoded', async () => {
  const splitIndex = FEED_BYTES.indexOf('درس') + 1;

  const result = await fetchFromServer((response) => {
    response.write(FEED_BYTES.subarray(0, splitIndex));
    setTimeout(() => response.end(FEED_BYTES.subarray(splitIndex)), 20);
  });

  expect(result).toMatchObject({ status: 'loaded', events: [{ title: 'درس' }] });
});

test.each([
  ['slow headers', () => undefined],
  ['a stalled body', (response) => response.write('BEGIN:VCALENDAR')],
])('%s give a timeout', async (_, handleResponse) => {
  expect(await fetchFromServer(handleResponse, 200)).toEqual({ status: 'timeout' });
});

test.each([404, 429])('status %i gives an httpError', async (statusCode) => {
  expect(await fetchFromServer((response) => response.writeHead(statusCode).end('<html>'))).toEqual(
    { status: 'httpError', statusCode },
  );
});

test('a dropped connection gives "unreachable"', async () => {
  const result = await fetchFromServer((response) =>
    response.write('BEGIN:VCALENDAR', () => response.destroy()),
  );

  expect(result).toEqual({ status: 'unreachable' });
});

test('a body over 20 MB gives "tooLarge" before it ends', async () => {
  expect(
    await fetchFromServer((response) => response.write(Buffer.alloc(20_000_001, 'a'))),
  ).toEqual({ status: 'tooLarge' });
});
