import { createFakeServices } from '@test/fakes/createFakeServices';
import { LECTURE, YOUTH_CAMP } from '@test/fakes/FakeEventsSource';
import { flushPromises, launchRuntime } from '@test/launchRuntime';

test('each launch makes one request, also with a fresh cache', async () => {
  const services = createFakeServices();

  await launchRuntime(services);
  await launchRuntime(services);

  expect(services.eventsSource.requestCount).toBe(2);
});

test.each([
  ['10:29', 0],
  ['10:31', 1],
])(
  'with a cache from 10:00, entering the foreground at %s makes %i requests',
  async (time, expectedCount) => {
    const services = createFakeServices('2027-01-07T10:00+01:00');
    await launchRuntime(services);
    services.eventsSource.requestCount = 0;

    services.clock.setNow(`2027-01-07T${time}+01:00`);
    services.lifecycle.enterState('foreground');
    await flushPromises();

    expect(services.eventsSource.requestCount).toBe(expectedCount);
  },
);

test('concurrent refreshes share one request', async () => {
  const services = createFakeServices();
  const { eventFeed } = await launchRuntime(services);
  services.eventsSource.requestCount = 0;

  await Promise.all([eventFeed.refreshEvents(), eventFeed.refreshEvents()]);

  expect(services.eventsSource.requestCount).toBe(1);
});

async function refreshWithThrowingSource() {
  const services = createFakeServices();
  const runtime = await launchRuntime(services);
  jest.spyOn(services.eventsSource, 'fetchEvents').mockRejectedValue(new Error('Injected failure'));
  await runtime.eventFeed.refreshEvents();
  return runtime;
}

test('an error thrown by the source ends the refresh as "unexpectedError"', async () => {
  const { eventFeed } = await refreshWithThrowingSource();

  expect(eventFeed.status.getState()).toEqual({ isRefreshing: false, failure: 'unexpectedError' });
});

test('an error thrown by the source keeps the cache', async () => {
  const { stores } = await refreshWithThrowingSource();

  expect(stores.eventCache.getState().data.events).toEqual([LECTURE, YOUTH_CAMP]);
});
