import { createFakeServices } from '@test/fakes/createFakeServices';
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

test('an error thrown by the source ends the refresh and keeps the cache', async () => {
  const services = createFakeServices();
  const { eventFeed, stores } = await launchRuntime(services);
  jest.spyOn(services.eventsSource, 'fetchEvents').mockRejectedValue(new Error('Injected failure'));

  await eventFeed.refreshEvents();

  expect(eventFeed.status.getState().isRefreshing).toBe(false);
  expect(stores.eventCache.getState().data.events).toEqual(services.eventsSource.events);
});
