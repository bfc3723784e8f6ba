import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { LECTURE, YOUTH_CAMP } from '@test/fakes/FakeEventsSource';

import { deviceCalendarExporter } from './deviceCalendarExporter';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

test("an all-day event uses the platform's date convention", async () => {
  await deviceCalendarExporter.openEventEditor(YOUTH_CAMP);

  expect(createEventInCalendarAsync.mock.calls[0][0]).toMatchObject(
    Platform.select({
      ios: { startDate: new Date(2027, 0, 9), endDate: new Date(2027, 0, 10) },
      android: { startDate: new Date('2027-01-09T00:00Z'), endDate: new Date('2027-01-11T00:00Z') },
    }),
  );
});

test.each([
  ['16.4', Platform.select({ ios: 1, android: 0 })],
  ['17.0', 0],
])('on system version %s the permission is requested %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await deviceCalendarExporter.openEventEditor(LECTURE);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
