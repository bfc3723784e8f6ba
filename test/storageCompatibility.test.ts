import { createFakeServices } from './fakes/createFakeServices';
// Members' phones hold this format. Never edit the fixture; add a migration instead.
import version1 from './fixtures/storage/version1.json';
import { launchRuntime } from './launchRuntime';

test('every store loads its complete value from format version 1', async () => {
  const services = createFakeServices('2027-01-07T10:00:00+01:00');
  services.eventsSource.isOffline = true;
  for (const [key, value] of Object.entries(version1)) {
    services.storage.texts.set(key, JSON.stringify(value));
  }

  const { stores } = await launchRuntime(services);

  for (const [storeName, store] of Object.entries(stores)) {
    expect(store.getState()).toEqual({
      data: version1[`munara.${storeName}`].data,
      isLoaded: true,
      error: null,
    });
  }
});
