import { Location } from 'expo-location/next';

import { deviceLocationSource } from './deviceLocationSource';

jest.mock('expo-location/next', () => ({
  LocationProfile: {},
  Location: {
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
