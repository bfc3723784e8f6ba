import { createLocalizer } from '@/i18n/createLocalizer';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { limitReminders } from '@/lib/reminders/limitReminders';
import { planReminders } from '@/lib/reminders/planReminders';
import { DAY_MS } from '@/lib/time/durations';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { formatNotifications } from '@/runtime/formatNotifications';
import { updateFields } from '@/stores/createPersistedStore';

import { createTestConfig } from './createTestConfig';
import { createFakeServices } from './fakes/createFakeServices';
import { flushPromises, launchRuntime } from './launchRuntime';
import { createReminderSettings } from './reminders';

const config = createTestConfig({ jumaTimeDst: '14:30', additionalJumaTimes: [{ time: '15:00' }] });

function sortById(notifications) {
  return notifications.toSorted((left, right) =>
    left.notificationId.localeCompare(right.notificationId),
  );
}

/** Drives the real runtime, and records independently what the member has asked for. */
export class SimulatedPhone {
  services = createFakeServices('2027-01-01T00:00:00+01:00');
  scheduler = Object.assign(this.services.reminderScheduler, { permission: 'granted' });
  runtime;
  expectedSettings = createReminderSettings(['juma']);
  expectedPreferences = { language: 'en', clock24: true, hijriAdjust: 0 };
  expectedPausedUntil = null;
  expectedPrayers = new Set<string>();

  getToday() {
    return getZonedDate(this.services.clock.getNow(), config.timezone);
  }

  async launchApp() {
    this.runtime?.stopJobs();
    this.runtime = await launchRuntime(this.services, config);
  }

  async enterForeground() {
    this.services.lifecycle.enterState('background');
    await flushPromises();
    this.services.lifecycle.enterState('foreground');
  }

  async setReminderEnabled({ prayer, isEnabled }) {
    const enabled = { ...this.expectedSettings.enabled, [prayer]: isEnabled };
    this.expectedSettings = { ...this.expectedSettings, enabled };
    await this.runtime.reminderPermission.setReminderEnabled(prayer, isEnabled);
  }

  async changeSettings({ settings }) {
    this.expectedSettings = settings;
    await updateFields(this.runtime.stores.reminderSettings, settings);
  }

  async changePreferences({ language, hijriAdjust }) {
    this.expectedPreferences = {
      language,
      hijriAdjust,
      clock24: !this.expectedPreferences.clock24,
    };
    await updateFields(this.runtime.stores.preferences, this.expectedPreferences);
  }

  async pauseReminders({ dayCount }) {
    await this.enterForeground();
    await flushPromises();
    this.expectedPausedUntil = addDays(this.getToday(), dayCount);
    await updateFields(this.runtime.stores.reminderState, {
      pausedUntil: this.expectedPausedUntil,
    });
  }

  async logPrayer({ obligatoryPrayer: prayer, dayCount, isEnabled: isDone }) {
    await this.enterForeground();
    const date = addDays(this.getToday(), -dayCount);
    const hasStarted = getDayTimes(config, date).times[prayer] <= this.services.clock.getNow();
    if (!isDone) this.expectedPrayers.delete(`${date} ${prayer}`);
    else if (hasStarted) this.expectedPrayers.add(`${date} ${prayer}`);
    await this.runtime.stores.prayerLogs.setPrayerDone({ date, prayer }, isDone);
  }

  async changeNetwork({ isEnabled }) {
    this.services.eventsSource.isOffline = !isEnabled;
    await this.enterForeground();
  }

  async injectStorageError(step) {
    this.services.storage[step.storageFailure] = true;
    await this.launchApp();
    await this.logPrayer(step);
    await this.setReminderEnabled(step);
    await flushPromises();
    this.services.storage[step.storageFailure] = false;
    await this.enterForeground();
  }

  async launchWithWrongClock({ clockErrorDays }) {
    const nowMs = this.services.clock.getNow().getTime();
    this.services.clock.setNow(nowMs + clockErrorDays * DAY_MS);
    if (this.expectedPausedUntil > addDays(this.getToday(), 60)) this.expectedPausedUntil = null;
    await this.launchApp();
    this.services.clock.setNow(nowMs);
    await this.launchApp();
  }

  /** The first callCount changes of the sync reach the system, and the others never settle. */
  async terminateDuringSync(step) {
    const initialIds = await this.scheduler.listPendingIds();
    let remainingCount = step.callCount;
    const spies = ['schedule', 'cancelNotification', 'cancelAll'].map((methodName) => {
      const callMethod = this.scheduler[methodName].bind(this.scheduler);
      return jest.spyOn(this.scheduler, methodName).mockImplementation((argument) => {
        remainingCount -= 1;
        return remainingCount >= 0 ? callMethod(argument) : new Promise(() => undefined);
      });
    });
    await this.changeSettings(step);
    await flushPromises();

    const pendingIds = await this.scheduler.listPendingIds();
    const lostIds = this.listPlannedNotifications()
      .map(({ notificationId }) => notificationId)
      .filter((id) => initialIds.includes(id) && !pendingIds.includes(id));
    spies.forEach((spy) => spy.mockRestore());
    await this.launchApp();
    return { lostIds, pendingCount: pendingIds.length };
  }

  listPlannedNotifications() {
    const { hijriAdjust, ...preferences } = this.expectedPreferences;
    const calendar = { monthStartOverrides: config.monthStartOverrides, hijriAdjust };
    const localizer = createLocalizer({
      ...preferences,
      timezone: config.timezone,
      appName: 'Munara',
    });
    const plan = planReminders({
      config,
      calendar,
      settings: this.expectedSettings,
      pausedUntil: this.expectedPausedUntil,
      now: this.services.clock.getNow(),
    });
    return formatNotifications(limitReminders(plan), {
      mosqueName: config.name,
      calendar,
      localizer,
    });
  }

  createSnapshot() {
    const { clock, storage } = this.services;
    const firstRetainedDate = addDays(this.getToday(), -364);
    const listRetained = (prayers) =>
      prayers.filter((prayer) => prayer >= firstRetainedDate).sort();
    const storedPrayers = Object.entries(storage.getData('munara.prayerLogs').logs).flatMap(
      ([date, { done }]) =>
        OBLIGATORY_PRAYERS.filter((prayer) => done[prayer]).map((prayer) => `${date} ${prayer}`),
    );
    return {
      now: clock.getNow(),
      pending: sortById(this.scheduler.listPending()),
      planned: sortById(this.listPlannedNotifications()),
      storedPrayers: listRetained(storedPrayers),
      loggedPrayers: listRetained([...this.expectedPrayers]),
      cachedEventCount: storage.getData('munara.eventCache').events.length,
    };
  }
}
