import { LECTURE, YOUTH_CAMP } from '@test/fakes/FakeEventsSource';

import { getEventStatus, isCacheOutdated } from './eventCache';

// LECTURE ends at 2027-01-07T20:00Z, and YOUTH_CAMP starts two days later.
const CACHE = { events: [LECTURE], hasMoreEvents: false, fetchedAt: '2027-01-07T09:00Z' };

test.each([
  ['2027-01-07T08:59Z', false, false],
  ['2027-01-14T09:00Z', false, false],
  ['2027-01-14T09:01Z', false, true],
  ['2026-12-01T09:00Z', false, true],
  ['2027-01-07T19:59Z', true, false],
  ['2027-01-07T20:00Z', true, true],
])('at %s with hasMoreEvents %s, isCacheOutdated is %s', (now, hasMoreEvents, expectedValue) => {
  expect(isCacheOutdated({ ...CACHE, hasMoreEvents }, new Date(now), 'Europe/Berlin')).toBe(
    expectedValue,
  );
});

test.each([
  [
    'missing at the last start of a capped list',
    'removed',
    { ...LECTURE, id: 'other' },
    { hasMoreEvents: true },
  ],
  ['in the cache', 'scheduled', LECTURE, {}],
  ['missing from a complete list', 'removed', YOUTH_CAMP, {}],
  ['after the end of a capped list', 'scheduled', YOUTH_CAMP, { hasMoreEvents: true }],
  [
    'missing within a capped list',
    'removed',
    LECTURE,
    { events: [YOUTH_CAMP], hasMoreEvents: true },
  ],
  [
    'that ended before the download',
    'ended',
    LECTURE,
    { events: [], fetchedAt: '2027-01-07T20:00Z' },
  ],
])('the status of an event %s is "%s"', (_, expectedStatus, event, cacheFields) => {
  expect(getEventStatus({ ...CACHE, ...cacheFields }, event, 'Europe/Berlin')).toBe(expectedStatus);
});
