import { createFakeServices } from './fakes/createFakeServices';
// Members' phones hold these formats. Never edit a fixture; add a migration instead.
import version1 from './fixtures/storage/version1.json';
import version2 from './fixtures/storage/version2.json';
import { launchRuntime } from './launchRuntime';

async function launchWithStorage(values) {
  const services = createFakeServices('2027-01-07T10:00:00+01:00');
  services.eventsSource.isOffline = true;
  for (const [key, value] of Object.entries(values)) {
    services.storage.texts.set(key, JSON.stringify(value));
  }
  return launchRuntime(services);
}

test.each(['preferences', 'reminderSettings', 'qiblaLocation', 'eventCache'])(
  '%s loads every field of format version 1',
  async (storeName) => {
    const { stores } = await launchWithStorage(version1);

    expect(stores[storeName].getState().data).toMatchObject(version1[`munara.${storeName}`].data);
  },
);

test('the prayer log loads every entry of format version 1', async () => {
  const { stores } = await launchWithStorage(version1);

  expect(stores.prayerLogs.getState().data.logs).toEqual(version1['munara.prayerLogs'].data);
});

test('no value of format version 1 counts as damaged', async () => {
  const { stores } = await launchWithStorage(version1);

  expect(stores.damagedCopies.getState().data).toEqual({});
});

test('reminder settings of format version 1 have the Suhur reminder disabled', async () => {
  const { stores } = await launchWithStorage(version1);

  expect(stores.reminderSettings.getState().data.suhurEnabled).toBe(false);
});

test.each(Object.keys(version2))('%s loads every field of release 1.1', async (key) => {
  const { stores } = await launchWithStorage(version2);

  expect(stores[key.replace('munara.', '')].getState().data).toMatchObject(version2[key].data);
});
