import { createFakeServices } from '@test/fakes/createFakeServices';
import { LECTURE, YOUTH_CAMP } from '@test/fakes/FakeEventsSource';
import { launchRuntime } from '@test/launchRuntime';

const fetchedAt = '2027-01-06T12:00:00.000Z';

async function loadCache(data, version) {
  const services = createFakeServices();
  services.eventsSource.isOffline = true;
  services.storage.setData('munara.eventCache', data, version);
  return (await launchRuntime(services)).stores.eventCache.getState().data;
}

test('an invalid cached event is removed, and the others are kept', async () => {
  const events = [{ ...YOUTH_CAMP, start: '2027-02-30' }, LECTURE];

  const cache = await loadCache({ events, hasMoreEvents: true, fetchedAt }, 2);

  expect(cache).toEqual({ events: [LECTURE], hasMoreEvents: true, fetchedAt });
});

test('an invalid hasMoreEvents is reset, and the events are kept', async () => {
  const cache = await loadCache({ events: [LECTURE], hasMoreEvents: 'yes', fetchedAt }, 2);

  expect(cache).toEqual({ events: [LECTURE], hasMoreEvents: false, fetchedAt });
});

test.each([
  [99, false],
  [100, true],
])(
  'a version 1 cache of %i events migrates to hasMoreEvents %s',
  async (eventCount, hasMoreEvents) => {
    const events = Array(eventCount).fill(LECTURE);

    expect(await loadCache({ events, fetchedAt }, 1)).toEqual({ events, hasMoreEvents, fetchedAt });
  },
);
