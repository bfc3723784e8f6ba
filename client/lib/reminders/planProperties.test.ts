import * as fc from 'fast-check';

import { isInRamadan } from '@/lib/hijri/hijriCalendar';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import {
  assertProperty,
  configArbitrary,
  nowArbitrary,
  reminderSettingsArbitrary,
} from '@test/arbitraries';
import { createTestConfig } from '@test/createTestConfig';
import { ALL_REMINDERS } from '@test/reminders';

import { limitReminders } from './limitReminders';
import { planReminders } from './planReminders';

function assertForAllPlans(checkPlan, arbitraries = {}) {
  const inputArbitrary = fc.record({
    config: fc.oneof(fc.constant(createTestConfig()), configArbitrary),
    settings: reminderSettingsArbitrary,
    now: nowArbitrary,
    hijriAdjust: fc.integer({ min: -2, max: 2 }),
    pauseDays: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 60 })),
    ...arbitraries,
  });
  const property = fc.property(
    inputArbitrary,
    ({ config, settings, now, hijriAdjust, pauseDays }) => {
      const calendar = { monthStartOverrides: config.monthStartOverrides, hijriAdjust };
      const pausedUntil = addDays(getZonedDate(now, config.timezone), pauseDays);
      const options = { config, settings, calendar, pausedUntil, now };
      checkPlan(planReminders(options), options);
    },
  );
  assertProperty(property, 150);
}

const filterBySubject = (plan, expectedSubject) =>
  plan.filter(({ subject }) => subject === expectedSubject);

describe('for any config, settings, pause and now, the plan', () => {
  test('has no reminder in the past', () => {
    assertForAllPlans((plan, { now }) =>
      expect(plan.filter(({ fireAt }) => fireAt <= now)).toEqual([]),
    );
  });

  test('has no reminder during the pause', () => {
    assertForAllPlans((plan, { config, pausedUntil }) =>
      expect(
        plan.filter(({ fireAt }) => getZonedDate(fireAt, config.timezone) < pausedUntil),
      ).toEqual([]),
    );
  });

  test('has no duplicate notificationId', () => {
    assertForAllPlans((plan) =>
      expect(new Set(plan.map(({ notificationId }) => notificationId)).size).toBe(plan.length),
    );
  });

  test('has seven reminders per enabled prayer, also after the cap', () => {
    assertForAllPlans((plan, { settings }) => {
      const counts = PRAYER_KEYS.map(
        (prayer) => filterBySubject(limitReminders(plan), prayer).length,
      );
      expect(counts).toEqual(PRAYER_KEYS.map((prayer) => (settings.enabled[prayer] ? 7 : 0)));
    });
  });

  test('fires at the displayed time minus leadMinutes', () => {
    assertForAllPlans((plan, { config, settings }) => {
      for (const { subject, day, fireAt } of plan.filter(({ subject }) =>
        PRAYER_KEYS.includes(subject),
      )) {
        expect(getDayTimes(config, day.date).times[subject] - fireAt).toBe(
          settings.leadMinutes * 60_000,
        );
      }
    });
  });

  test('has Suhur reminders on days of Ramadan only', () => {
    assertForAllPlans((plan, { calendar }) =>
      expect(
        filterBySubject(plan, 'suhur').filter(({ day }) => !isInRamadan(calendar, day.date)),
      ).toEqual([]),
    );
  });
});

describe('with every reminder enabled shortly before Ramadan, limitReminders', () => {
  const arbitraries = {
    settings: fc.constant(ALL_REMINDERS),
    now: fc.date({ min: new Date('2026-12-01'), max: new Date('2027-01-25'), noInvalidDate: true }),
    pauseDays: fc.nat(10),
  };

  test('keeps exactly the 60 earliest reminders', () => {
    assertForAllPlans((plan) => {
      const sortedTimes = plan.map(({ fireAt }) => fireAt).sort((left, right) => left - right);
      expect(limitReminders(plan).map(({ fireAt }) => fireAt)).toEqual(sortedTimes.slice(0, 60));
    }, arbitraries);
  });

  test('marks only the last remaining Suhur reminder for renewal, if it omits one', () => {
    assertForAllPlans((plan) => {
      const reminders = filterBySubject(limitReminders(plan), 'suhur');
      const isTruncated = reminders.length < filterBySubject(plan, 'suhur').length;
      expect(reminders.filter(({ needsRenewal }) => needsRenewal)).toEqual(
        isTruncated ? reminders.slice(-1) : [],
      );
    }, arbitraries);
  });
});
