import { getCalendars } from 'expo-localization';

import { createDeviceClock } from './createDeviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.setSystemTime(new Date('2027-01-07T10:00:42.300Z')));

test('ticks are aligned to multiples of intervalMs', () => {
  const clock = createDeviceClock();
  const tickTimes = [];
  clock.subscribeToTicks(60_000, () => tickTimes.push(clock.getNow().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-07T10:01:00.000Z', '2027-01-07T10:02:00.000Z']);
});

test('unsubscribing during a tick stops the ticks', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = createDeviceClock().subscribeToTicks(1000, listener);

  jest.advanceTimersByTime(5000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['Asia/Kolkata', 330],
  ['America/New_York', -300],
  ['GMT+03:00', 180],
])('the UTC offset of a phone in %s is %i minutes', (timeZone, expectedMinutes) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(createDeviceClock().getDeviceUtcOffsetMinutes(new Date())).toBe(expectedMinutes);
});

test('the UTC offset follows a timezone change while the app runs', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  const clock = createDeviceClock();
  clock.getDeviceUtcOffsetMinutes(new Date());

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Riyadh' }]);

  expect(clock.getDeviceUtcOffsetMinutes(new Date())).toBe(180);
});
