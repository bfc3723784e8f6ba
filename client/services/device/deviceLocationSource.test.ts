import { Location } from 'expo-location/next';

import { deviceLocationSource } from './deviceLocationSource';

jest.mock('expo-location/next', () => ({
  LocationProfile: {},
  Location: {
    getForegroundPermissions: jest.fn(async () => ({ granted: false })),
    requestForegroundPermissions: jest.fn(async () => ({ granted: true })),
    hasLocationServicesEnabled: jest.fn(() => true),
    getPosition: jest.fn(),
  },
}));

const coordinates = { latitude: 52.52, longitude: 13.405 };

test('requestPosition returns a current fix', async () => {
  Location.getPosition.mockResolvedValueOnce({ coordinates, timestamp: Date.now() });

  expect(await deviceLocationSource.requestPosition()).toEqual({ status: 'found', coordinates });
});

test.each([
  [
    'a denied permission',
    'denied',
    'requestForegroundPermissions',
    async () => ({ granted: false }),
  ],
  ['disabled services', 'servicesDisabled', 'hasLocationServicesEnabled', () => false],
  ['no fix', 'timeout', 'getPosition', async () => null],
  [
    'a day-old fix',
    'timeout',
    'getPosition',
    async () => ({ coordinates, timestamp: Date.now() - 86_400_000 }),
  ],
  [
    'a native error',
    'timeout',
    'getPosition',
    () => Promise.reject(new Error('Provider unavailable')),
  ],
])(
  'requestPosition reports %s as "%s"',
  async (_, expectedStatus, functionName, implementation) => {
    Location[functionName].mockImplementationOnce(implementation);

    expect(await deviceLocationSource.requestPosition()).toEqual({ status: expectedStatus });
  },
);

test('requestPosition does not ask again after a grant of approximate location', async () => {
  Location.getForegroundPermissions.mockResolvedValueOnce({ granted: true, accuracy: 'reduced' });
  Location.getPosition.mockResolvedValueOnce({ coordinates, timestamp: Date.now() });

  expect(await deviceLocationSource.requestPosition()).toEqual({ status: 'found', coordinates });
  expect(Location.requestForegroundPermissions).not.toHaveBeenCalled();
});

test('findLastKnownPosition returns the cached fix without starting the GPS', async () => {
  const obtainedAt = '2027-02-10T08:00:00.000Z';
  Location.getForegroundPermissions.mockResolvedValueOnce({ granted: true });
  Location.getPosition.mockResolvedValueOnce({ coordinates, timestamp: Date.parse(obtainedAt) });

  expect(await deviceLocationSource.findLastKnownPosition()).toEqual({
    ...coordinates,
    obtainedAt,
  });
  expect(Location.getPosition.mock.calls).toEqual([[{ timeout: 0 }]]);
});

test('findLastKnownPosition neither prompts nor reads a position without the permission', async () => {
  expect(await deviceLocationSource.findLastKnownPosition()).toBeNull();
  expect(Location.requestForegroundPermissions).not.toHaveBeenCalled();
  expect(Location.getPosition).not.toHaveBeenCalled();
});

test.each([
  ['an empty cache', async () => null],
  ['a native error', () => Promise.reject(new Error('Provider unavailable'))],
])('findLastKnownPosition returns null for %s', async (_, implementation) => {
  Location.getForegroundPermissions.mockResolvedValueOnce({ granted: true });
  Location.getPosition.mockImplementationOnce(implementation);

  expect(await deviceLocationSource.findLastKnownPosition()).toBeNull();
});

test('hasAccess is false while the location services are off', async () => {
  Location.getForegroundPermissions.mockResolvedValueOnce({ granted: true });
  Location.hasLocationServicesEnabled.mockReturnValueOnce(false);

  expect(await deviceLocationSource.hasAccess()).toBe(false);
});
