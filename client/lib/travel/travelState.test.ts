import {
  findCurrentPosition,
  hasRecentDistantPosition,
  isSavedLocationReusable,
} from './travelState';

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const SARAJEVO = { latitude: 43.8563, longitude: 18.4131 };
const BERLIN_FIX = {
  ...BERLIN,
  source: 'gps',
  label: 'Berlin',
  obtainedAt: '2027-02-12T06:00:00Z',
  deviceTimezone: 'Europe/Berlin',
};

function createState(overrides) {
  return {
    savedLocation: BERLIN_FIX,
    lastKnownPosition: null,
    deviceTimezone: 'Europe/Berlin',
    now: new Date('2027-02-12T12:00:00Z'),
    ...overrides,
  };
}

// One degree of latitude is 111.2 km.
test.each([
  [
    'newer and 24.5 km away',
    true,
    { ...BERLIN, latitude: 52.74, obtainedAt: '2027-02-12T11:00:00Z' },
  ],
  [
    'newer and 25.6 km away',
    false,
    { ...BERLIN, latitude: 52.75, obtainedAt: '2027-02-12T11:00:00Z' },
  ],
  ['older and distant', true, { ...SARAJEVO, obtainedAt: '2027-02-12T05:00:00Z' }],
  ['equally old and distant', true, { ...SARAJEVO, obtainedAt: '2027-02-12T06:00:00Z' }],
  ['distant and 30 seconds after now', false, { ...SARAJEVO, obtainedAt: '2027-02-12T12:00:30Z' }],
])(
  'with a last known position that is %s, isSavedLocationReusable is %s',
  (_, expected, lastKnownPosition) => {
    expect(isSavedLocationReusable(createState({ lastKnownPosition }))).toBe(expected);
  },
);

test('a fix is not reusable after the clock was set back by a day', () => {
  expect(isSavedLocationReusable(createState({ now: new Date('2027-02-11T12:00:00Z') }))).toBe(
    false,
  );
});

test('a fix dated in the future does not override the last known position', () => {
  const savedLocation = { ...BERLIN_FIX, obtainedAt: '2030-01-01T00:00:00Z' };
  const lastKnownPosition = { ...SARAJEVO, obtainedAt: '2027-02-12T11:00:00Z' };

  expect(findCurrentPosition(createState({ savedLocation, lastKnownPosition }))).toBe(
    lastKnownPosition,
  );
});

test('after a timezone change a last known position near the saved fix is not current', () => {
  const lastKnownPosition = { ...BERLIN, obtainedAt: '2027-02-12T07:00:00Z' };

  expect(
    findCurrentPosition(createState({ lastKnownPosition, deviceTimezone: 'Europe/Istanbul' })),
  ).toBeNull();
});

test('after a timezone change a newer distant position is current', () => {
  const lastKnownPosition = { ...SARAJEVO, obtainedAt: '2027-02-12T11:00:00Z' };

  expect(
    findCurrentPosition(createState({ lastKnownPosition, deviceTimezone: 'Europe/Sarajevo' })),
  ).toBe(lastKnownPosition);
});

test.each([
  ['2027-02-09T12:01:00Z', true],
  ['2027-02-09T12:00:00Z', false],
])('for Sarajevo at %s, hasRecentDistantPosition is %s', (obtainedAt, expected) => {
  const state = createState({
    savedLocation: null,
    lastKnownPosition: { ...SARAJEVO, obtainedAt },
  });

  expect(hasRecentDistantPosition(state, BERLIN)).toBe(expected);
});
