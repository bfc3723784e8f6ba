import { z } from 'zod/v3';

import { FakeKeyValueStorage } from '@test/fakes/FakeKeyValueStorage';

import { createPersistedStore, updateFields } from './createPersistedStore';

const FORMAT = {
  key: 'counts',
  migrations: [({ count }) => ({ first: count }), (data) => ({ ...data, second: data.first * 10 })],
  schema: z.object({ first: z.number(), second: z.number() }),
  defaultData: { first: 0, second: 0 },
};

function createStoreWith(data = { first: 1, second: 2 }, version = 3) {
  const storage = new FakeKeyValueStorage();
  storage.setData('counts', data, version);
  return { storage, store: createPersistedStore(storage, FORMAT) };
}

test.each([
  [1, { count: 4 }, { first: 4, second: 40 }],
  [2, { first: 5 }, { first: 5, second: 50 }],
  [3, { first: 6, second: 7 }, { first: 6, second: 7 }],
])(
  'version %i passes through the later migrations before validation',
  async (version, data, expectedData) => {
    const { store } = createStoreWith(data, version);

    await store.syncStorage();

    expect(store.getState().data).toEqual(expectedData);
  },
);

test('a migrated value is saved with the current version', async () => {
  const { store, storage } = createStoreWith({ count: 4 }, 1);

  await updateFields(store, { first: 9 });

  expect(JSON.parse(storage.texts.get('counts'))).toEqual({
    version: 3,
    data: { first: 9, second: 40 },
  });
});

test('a text that is not JSON is copied before it is replaced', async () => {
  const { store, storage } = createStoreWith();
  storage.texts.set('counts', '<html>');

  await updateFields(store, { first: 9 });

  expect(storage.texts.get('counts.backup1')).toBe('<html>');
});

test('a second damaged copy does not replace the first', async () => {
  const { store, storage } = createStoreWith();
  storage.texts.set('counts.backup1', 'first').set('counts', 'second');

  await store.syncStorage();

  expect(Object.fromEntries(storage.texts)).toMatchObject({
    'counts.backup1': 'first',
    'counts.backup2': 'second',
  });
});

test('an update after a failed read does not overwrite the stored value', async () => {
  const { store, storage } = createStoreWith();
  storage.failsReads = true;

  await updateFields(store, { first: 9 });

  expect(storage.getData('counts')).toEqual({ first: 1, second: 2 });
});

describe.each([
  ['failsReads', 'readFailed'],
  ['failsWrites', 'writeFailed'],
])('an update while the storage %s', (failureName, expectedError) => {
  async function updateDuringFailure() {
    const { store, storage } = createStoreWith();
    storage[failureName] = true;
    await updateFields(store, { first: 9 });
    storage[failureName] = false;
    return { store, storage };
  }

  test(`reports ${expectedError}`, async () => {
    const { store } = await updateDuringFailure();

    expect(store.getState().error).toBe(expectedError);
  });

  test('is saved by the next sync', async () => {
    const { store, storage } = await updateDuringFailure();

    await store.syncStorage();

    expect(storage.getData('counts')).toEqual({ first: 9, second: 2 });
  });

  test('has no error after the next sync', async () => {
    const { store } = await updateDuringFailure();

    await store.syncStorage();

    expect(store.getState().error).toBeNull();
  });
});

test('a newer format version is never overwritten', async () => {
  const { store, storage } = createStoreWith(['a later format'], 4);

  await updateFields(store, { first: 9 });

  expect(storage.getData('counts')).toEqual(['a later format']);
});

test('an update before loading has finished is applied to the stored value', async () => {
  const { store, storage } = createStoreWith();
  void store.syncStorage();

  await updateFields(store, { first: 9 });

  expect(storage.getData('counts')).toEqual({ first: 9, second: 2 });
});
