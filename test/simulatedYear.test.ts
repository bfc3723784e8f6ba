import * as fc from 'fast-check';

import { LANGUAGES } from '@/lib/languages';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { addMinutes } from '@/lib/time/durations';

import { reminderSettingsArbitrary } from './arbitraries';
import { flushPromises } from './launchRuntime';
import { SimulatedPhone } from './SimulatedPhone';

// No timer of the app fires, and Jest's own limit is off, so the machine's speed has no effect.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
jest.setTimeout(2 ** 31 - 1);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'launchApp',
    'enterForeground',
    'setReminderEnabled',
    'changeSettings',
    'changePreferences',
    'pauseReminders',
    'logPrayer',
    'changeNetwork',
    'injectStorageError',
    'launchWithWrongClock',
    'terminateDuringSync',
  ),
  elapsedMinutes: fc.integer({ min: 1, max: 2600 }),
  isEnabled: fc.boolean(),
  prayer: fc.constantFrom(...PRAYER_KEYS),
  obligatoryPrayer: fc.constantFrom(...OBLIGATORY_PRAYERS),
  dayCount: fc.nat(3),
  settings: reminderSettingsArbitrary,
  language: fc.constantFrom(...LANGUAGES),
  hijriAdjust: fc.integer({ min: -2, max: 2 }),
  clockErrorDays: fc.integer({ min: -800, max: 800 }),
  storageFailure: fc.constantFrom('failsReads', 'failsWrites'),
  callCount: fc.nat(50),
});

const snapshots = [];

beforeAll(async () => {
  const phone = new SimulatedPhone();
  const { clock } = phone.services;
  await phone.launchApp();

  for (const step of fc.sample(stepArbitrary, { seed: 1448, numRuns: 500, unbiased: true })) {
    clock.setNow(addMinutes(clock.getNow(), step.elapsedMinutes).getTime());
    const termination = await phone[step.action](step);
    await flushPromises();
    snapshots.push({ ...phone.createSnapshot(), termination });
  }
});

function listTerminations() {
  return snapshots.flatMap(({ termination }) => termination ?? []);
}

describe('in a simulated year', () => {
  test('more than 365 days pass', () => {
    expect(snapshots.at(-1).now.getUTCFullYear()).toBe(2028);
  });

  test('the pending reminders equal the plan after each step', () => {
    for (const { pending, planned } of snapshots) expect(pending).toEqual(planned);
  });

  test('no logged prayer is lost', () => {
    for (const { storedPrayers, loggedPrayers } of snapshots) {
      expect(storedPrayers).toEqual(loggedPrayers);
    }
  });

  test('the event cache is never lost', () => {
    for (const { cachedEventCount } of snapshots) expect(cachedEventCount).toBeGreaterThan(0);
  });

  test('a termination during a sync loses no pending reminder that is still planned', () => {
    expect.hasAssertions();
    for (const { lostIds } of listTerminations()) expect(lostIds).toEqual([]);
  });

  test('a termination during a sync leaves at most 60 reminders pending', () => {
    expect.hasAssertions();
    for (const { pendingCount } of listTerminations()) expect(pendingCount).toBeLessThanOrEqual(60);
  });
});
