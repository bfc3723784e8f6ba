import { createDeviceClock } from './createDeviceClock';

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
