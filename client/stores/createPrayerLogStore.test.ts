import { createCompleteLogs, createPrayerLog } from '@test/createPrayerLog';
import { createTestConfig } from '@test/createTestConfig';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { launchRuntime } from '@test/launchRuntime';

import { createPrayerLogStore } from './createPrayerLogStore';

const KEY = 'munara.prayerLogs';
const STORED_LOGS = { '2027-01-05': createPrayerLog() };
const TODAYS_FAJR = { date: '2027-01-07', prayer: 'fajr' };

function createStoreWith(logs, now = '2027-01-07T10:00:00+01:00') {
  const services = createFakeServices(now);
  const { storage, clock } = services;
  storage.setData(KEY, logs);
  return {
    services,
    storage,
    store: createPrayerLogStore(storage, clock, createTestConfig()),
    listStoredDates: () => Object.keys(storage.getData(KEY)),
  };
}

test.each([
  [
    'a prayer that has not started',
    (store) => store.setPrayerDone({ date: '2027-01-07', prayer: 'dhuhr' }, true),
  ],
  ['an excused day in the future', (store) => store.setDayExcused('2027-01-08', true)],
])('the store refuses %s', async (_, changeStore) => {
  const { store } = createStoreWith({});

  await changeStore(store);

  expect(store.getState().data).toEqual({});
});

describe('pruning on launch', () => {
  test('keeps exactly 365 days', async () => {
    const { services, storage } = createStoreWith(createCompleteLogs('2025-12-01', '2027-01-07'));

    await launchRuntime(services);

    expect(storage.getData(KEY)).toEqual(createCompleteLogs('2026-01-08', '2027-01-07'));
  });

  test.each([
    ['set back', '2025-06-01T10:00:00+02:00'],
    ['years ahead', '2037-01-07T10:00:00+01:00'],
  ])('deletes nothing when the clock is %s', async (_, now) => {
    const { services, storage } = createStoreWith(STORED_LOGS, now);

    await launchRuntime(services);

    expect(storage.getData(KEY)).toEqual(STORED_LOGS);
  });
});

describe('storage faults', () => {
  test('corrupt JSON is copied to a backup key, and logging continues', async () => {
    const { store, storage, listStoredDates } = createStoreWith({});
    storage.texts.set(KEY, '{"version":1,"data":{"2027');

    await store.setPrayerDone(TODAYS_FAJR, true);

    expect(storage.texts.get(`${KEY}.backup1`)).toBe('{"version":1,"data":{"2027');
    expect(listStoredDates()).toEqual(['2027-01-07']);
  });

  test('a second backup does not replace the first', async () => {
    const { store, storage } = createStoreWith({});
    storage.texts.set(`${KEY}.backup1`, 'first').set(KEY, 'second');

    await store.syncStorage();

    expect(Object.fromEntries(storage.texts)).toMatchObject({
      [`${KEY}.backup1`]: 'first',
      [`${KEY}.backup2`]: 'second',
    });
  });

  test('one invalid entry among valid ones loses no valid entry', async () => {
    const { store } = createStoreWith({ ...STORED_LOGS, '2027-01-06': { done: 'all' } });

    await store.syncStorage();

    expect(store.getState().data).toEqual(STORED_LOGS);
  });

  test('a tap after a failed read does not overwrite the stored value', async () => {
    const { store, storage } = createStoreWith(STORED_LOGS);
    storage.failsReads = true;

    await store.setPrayerDone(TODAYS_FAJR, true);

    expect(store.getState().error).toBe('readFailed');
    expect(storage.getData(KEY)).toEqual(STORED_LOGS);
  });

  test.each(['failsReads', 'failsWrites'])(
    'a tap during %s is saved once the storage works again',
    async (flag) => {
      const { store, storage, listStoredDates } = createStoreWith(STORED_LOGS);
      storage[flag] = true;
      await store.setPrayerDone(TODAYS_FAJR, true);
      storage[flag] = false;

      await store.syncStorage();

      expect(listStoredDates()).toEqual(['2027-01-05', '2027-01-07']);
      expect(store.getState().error).toBeNull();
    },
  );

  test('a newer format version is never overwritten', async () => {
    const { store, storage } = createStoreWith({});
    storage.setData(KEY, ['a later format'], 2);

    await store.setPrayerDone(TODAYS_FAJR, true);

    expect(store.getState().error).toBe('newerVersion');
    expect(storage.getData(KEY)).toEqual(['a later format']);
  });

  test('a tap before loading has finished is merged with the stored entries', async () => {
    const { store, listStoredDates } = createStoreWith(STORED_LOGS);
    void store.syncStorage();

    await store.setPrayerDone(TODAYS_FAJR, true);

    expect(listStoredDates()).toEqual(['2027-01-05', '2027-01-07']);
  });
});
