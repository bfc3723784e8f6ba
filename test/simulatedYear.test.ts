import * as fc from 'fast-check';

import { createLocalizer } from '@/i18n/createLocalizer';
import { LANGUAGES } from '@/lib/languages';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { planReminders } from '@/lib/reminders/planReminders';
import { addMinutes } from '@/lib/time/durations';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { formatNotifications } from '@/runtime/formatNotifications';
import { updateFields } from '@/stores/createPersistedStore';

import { reminderSettingsArbitrary } from './arbitraries';
import { createTestConfig } from './createTestConfig';
import { createFakeServices } from './fakes/createFakeServices';
import { flushPromises, launchRuntime } from './launchRuntime';

const config = createTestConfig({ jumaTimeDst: '14:30', additionalJumaTimes: [{ time: '15:00' }] });

/** Drives the real runtime, and records independently what the member has asked for. */
class SimulatedPhone {
  services = createFakeServices('2027-01-01T00:00:00+01:00');
  runtime;
  expectedSettings = {
    enabled: {},
    leadMinutes: 0,
    jumaEnabled: true,
    jumaLeadMinutes: 60,
    jumaSittingIndex: 0,
  };
  expectedPreferences = { language: 'en', clock24: true };
  expectedTicks = new Set<string>();

  async launchApp() {
    this.runtime?.stopJobs();
    this.runtime = await launchRuntime(this.services, config);
  }

  async enterForeground() {
    this.services.lifecycle.enterState('background');
    await flushPromises();
    this.services.lifecycle.enterState('foreground');
  }

  async tapBell({ prayer, flag }) {
    this.expectedSettings = {
      ...this.expectedSettings,
      enabled: { ...this.expectedSettings.enabled, [prayer]: flag },
    };
    await this.runtime.reminders.setPrayerEnabled(prayer, flag);
  }

  async changeSettings({ settings }) {
    this.expectedSettings = settings;
    await updateFields(this.runtime.stores.reminderSettings, settings);
  }

  async changePreferences({ language }) {
    this.expectedPreferences = { language, clock24: !this.expectedPreferences.clock24 };
    await updateFields(this.runtime.stores.preferences, this.expectedPreferences);
  }

  async tickPrayer({ obligatoryPrayer: prayer, daysAgo, flag }) {
    await this.enterForeground();
    const now = this.services.clock.getNow();
    const date = addDays(getZonedDate(now, config.timezone), -daysAgo);
    if (!flag) this.expectedTicks.delete(`${date} ${prayer}`);
    else if (getDayTimes(config, date).times[prayer] <= now) {
      this.expectedTicks.add(`${date} ${prayer}`);
    }
    await this.runtime.stores.prayerLogs.setPrayerDone({ date, prayer }, flag);
  }

  async changeTimezone({ timezone }) {
    this.services.clock.deviceTimezone = timezone;
    await this.enterForeground();
  }

  async changeNetwork({ flag }) {
    this.services.eventsSource.isOffline = flag;
    await this.enterForeground();
  }

  async injectStorageFault(step) {
    const faultName = step.daysAgo % 2 === 0 ? 'failsReads' : 'failsWrites';
    this.services.storage[faultName] = true;
    await this.launchApp();
    await this.tickPrayer(step);
    await this.tapBell(step);
    await flushPromises();
    this.services.storage[faultName] = false;
    await this.enterForeground();
  }

  listExpectedNotifications() {
    const plan = planReminders(config, this.expectedSettings, this.services.clock.getNow());
    return formatNotifications(
      plan,
      config.name,
      createLocalizer({
        ...this.expectedPreferences,
        timezone: config.timezone,
        appName: 'Munara',
      }),
    );
  }

  listStoredTicks() {
    const logs = this.services.storage.getData('munara.prayerLogs') ?? {};
    return Object.entries(logs).flatMap(([date, { done }]) =>
      OBLIGATORY_PRAYERS.filter((prayer) => done[prayer]).map((prayer) => `${date} ${prayer}`),
    );
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'launchApp',
    'enterForeground',
    'tapBell',
    'changeSettings',
    'changePreferences',
    'tickPrayer',
    'changeTimezone',
    'changeNetwork',
    'injectStorageFault',
  ),
  elapsedMinutes: fc.integer({ min: 1, max: 1200 }),
  flag: fc.boolean(),
  prayer: fc.constantFrom(...PRAYER_KEYS),
  obligatoryPrayer: fc.constantFrom(...OBLIGATORY_PRAYERS),
  daysAgo: fc.nat(3),
  settings: reminderSettingsArbitrary,
  language: fc.constantFrom(...LANGUAGES),
  timezone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'),
});

test('through a simulated year the reminders equal the plan and no saved entry is lost', async () => {
  const phone = new SimulatedPhone();
  const { clock, reminderScheduler, storage, eventsSource } = phone.services;
  reminderScheduler.permission = 'granted';
  await phone.launchApp();

  for (const step of fc.sample(stepArbitrary, { seed: 1448, numRuns: 1000, unbiased: true })) {
    clock.setNow(addMinutes(clock.getNow(), step.elapsedMinutes).getTime());
    await phone[step.action](step);
    await flushPromises();

    const firstRetainedDate = addDays(getZonedDate(clock.getNow(), config.timezone), -364);
    const listRetained = (ticks) => [...ticks].filter((tick) => tick >= firstRetainedDate).sort();
    expect(reminderScheduler.listPending()).toEqual(phone.listExpectedNotifications());
    expect(listRetained(phone.listStoredTicks())).toEqual(listRetained(phone.expectedTicks));
    expect(storage.getData('munara.eventCache').events).toEqual(eventsSource.events);
  }

  expect(clock.getNow().getUTCFullYear()).toBe(2028);
});
