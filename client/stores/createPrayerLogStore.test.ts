import { addDays } from '@/lib/time/isoDate';
import { createCompleteLogs, createPrayerLog, createTrackerData } from '@test/createPrayerLog';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { launchAndStop } from '@test/launchRuntime';

const KEY = 'munara.prayerLogs';
const NOW = '2027-01-07T10:00:00+01:00';
const LOGS_OF_300_DAYS = createCompleteLogs('2026-03-13', '2027-01-06');
const OLD_LOGS = { '2025-06-01': createPrayerLog() };

function createServicesWith(logs) {
  const services = createFakeServices();
  services.storage.setData(KEY, logs);
  return services;
}

async function loadLogs(services, now = NOW) {
  const { stores } = await launchAndStop(services, now);
  return stores.prayerLogs.getState().data.logs;
}

async function launchOnDates(services, dateCount) {
  for (let index = 0; index < dateCount; index += 1) {
    await launchAndStop(services, `${addDays('2027-01-07', index)}T10:00Z`);
  }
}

test('the store ignores a prayer that has not started', async () => {
  const { prayerLogs } = (await launchAndStop(createServicesWith({}), NOW)).stores;

  await prayerLogs.setPrayerDone({ date: '2027-01-07', prayer: 'dhuhr' }, true);

  expect(prayerLogs.getState().data.logs).toEqual({});
});

test('one invalid entry among valid ones loses no valid entry', async () => {
  const services = createServicesWith({ ...LOGS_OF_300_DAYS, '2027-01-07': { done: 'all' } });

  expect(await loadLogs(services)).toEqual(LOGS_OF_300_DAYS);
});

test.each([
  [1, '2027-01-06'],
  [60, '2027-01-05'],
])(
  'a stored log without its last %i characters keeps the entries until %s',
  async (length, lastDate) => {
    const services = createServicesWith(LOGS_OF_300_DAYS);
    services.storage.texts.set(KEY, services.storage.texts.get(KEY).slice(0, -length));

    expect(await loadLogs(services)).toEqual(createCompleteLogs('2026-03-13', lastDate));
  },
);

describe('pruning on launch', () => {
  test('keeps exactly 365 days', async () => {
    const services = createServicesWith(createCompleteLogs('2025-12-01', '2027-01-07'));

    expect(await loadLogs(services)).toEqual(createCompleteLogs('2026-01-08', '2027-01-07'));
  });

  test('removes an old entry even if it is the only one', async () => {
    expect(await loadLogs(createServicesWith(OLD_LOGS))).toEqual({});
  });

  test.each([
    ['set back', '2025-06-01T10:00Z'],
    ['180 days ahead', '2027-07-06T10:00Z'],
    ['ten years ahead', '2037-01-07T10:00Z'],
  ])('loses nothing to a launch with the clock %s', async (_, wrongNow) => {
    const services = createServicesWith(LOGS_OF_300_DAYS);
    await launchOnDates(services, 35);

    await launchAndStop(services, wrongNow);

    expect(await loadLogs(services)).toEqual(LOGS_OF_300_DAYS);
  });

  test('loses nothing to a prayer that is logged with the clock a year ahead', async () => {
    const services = createServicesWith(LOGS_OF_300_DAYS);
    const { stores } = await launchAndStop(services, '2028-01-07T10:00Z');

    await stores.prayerLogs.setPrayerDone({ date: '2028-01-07', prayer: 'fajr' }, true);
    await launchAndStop(services, '2028-01-07T11:00Z');

    expect(await loadLogs(services)).toMatchObject(LOGS_OF_300_DAYS);
  });

  test.each([
    [29, true],
    [30, false],
  ])(
    'after launches on %i further dates, the storage has the pruned entry: %s',
    async (dateCount, isStored) => {
      const services = createServicesWith(OLD_LOGS);

      await launchOnDates(services, 1 + dateCount);

      expect(services.storage.texts.get(KEY).includes('2025-06-01')).toBe(isStored);
    },
  );

  test('counts many launches on one date once', async () => {
    const services = createServicesWith(LOGS_OF_300_DAYS);

    for (let index = 0; index < 40; index += 1) await launchAndStop(services, '2037-01-07T10:00Z');

    expect(await loadLogs(services)).toEqual(LOGS_OF_300_DAYS);
  });

  test('deletes an excuse together with the entries of its dates', async () => {
    const services = createFakeServices();
    services.storage.setData(KEY, createTrackerData(OLD_LOGS, '2025-06-01'), 2);

    await launchOnDates(services, 31);

    expect(services.storage.texts.get(KEY)).not.toContain('2025-06-01');
  });

  test.each([
    [29, true],
    [30, false],
  ])(
    'after launches on %i further dates, the storage has a damaged copy: %s',
    async (dateCount, isStored) => {
      const services = createFakeServices();
      services.storage.texts.set(`${KEY}.backup1`, 'damaged');

      await launchOnDates(services, 1 + dateCount);

      expect(services.storage.texts.has(`${KEY}.backup1`)).toBe(isStored);
    },
  );
});
