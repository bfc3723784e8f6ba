import * as fc from 'fast-check';

import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import {
  assertProperty,
  configArbitrary,
  nowArbitrary,
  reminderSettingsArbitrary,
} from '@test/arbitraries';
import { createTestConfig } from '@test/createTestConfig';

import { planReminders } from './planReminders';

function listFireTimes(now: string, overrides: object, config = createTestConfig()) {
  const settings = {
    enabled: {},
    leadMinutes: 0,
    jumaEnabled: false,
    jumaLeadMinutes: 60,
    jumaSittingIndex: 0,
    ...overrides,
  };
  return planReminders(config, settings, new Date(now)).map(({ fireAt }) => fireAt);
}

test('planReminders follows the change to DST', () => {
  expect(listFireTimes('2027-03-27T00:00+01:00', { enabled: { fajr: true } }).slice(0, 2)).toEqual([
    new Date('2027-03-27T03:54+01:00'),
    new Date('2027-03-28T04:52+02:00'),
  ]);
});

test('planReminders follows the change from DST', () => {
  expect(listFireTimes('2027-10-30T00:00+02:00', { enabled: { fajr: true } }).slice(0, 2)).toEqual([
    new Date('2027-10-30T06:03+02:00'),
    new Date('2027-10-31T05:04+01:00'),
  ]);
});

test("planReminders keeps yesterday's Isha when it is after midnight and still ahead", () => {
  const [firstTime] = listFireTimes('2027-05-21T00:10+02:00', { enabled: { isha: true } });

  expect(firstTime).toEqual(new Date('2027-05-21T00:28+02:00'));
});

test('planReminders omits a reminder whose fireAt is before now although its prayer is not', () => {
  const [firstTime] = listFireTimes('2027-01-07T13:45+01:00', {
    enabled: { asr: true },
    leadMinutes: 15,
  });

  expect(firstTime).toEqual(new Date('2027-01-08T13:39+01:00'));
});

test("planReminders plans next week's Juma once this Friday's reminder has fired", () => {
  expect(listFireTimes('2027-01-08T12:30+01:00', { jumaEnabled: true })).toEqual([
    new Date('2027-01-15T12:30+01:00'),
  ]);
});

test.each([
  ['the chosen Juma sitting', 1, '2027-01-08T13:30+01:00'],
  ['the first Juma sitting when the chosen one no longer exists', 2, '2027-01-08T12:30+01:00'],
])('planReminders uses %s', (_, jumaSittingIndex, expectedTime) => {
  const config = createTestConfig({ additionalJumaTimes: [{ time: '14:30' }] });

  expect(
    listFireTimes('2027-01-07T10:00+01:00', { jumaEnabled: true, jumaSittingIndex }, config),
  ).toEqual([new Date(expectedTime)]);
});

describe('for any config, settings and now, planReminders', () => {
  function assertForAllPlans(checkPlan) {
    const anyConfig = fc.oneof(fc.constant(createTestConfig()), configArbitrary);
    const property = fc.property(
      anyConfig,
      reminderSettingsArbitrary,
      nowArbitrary,
      (config, settings, now) => {
        checkPlan(planReminders(config, settings, now), { config, settings, now });
      },
    );
    assertProperty(property, 150);
  }

  test('returns at most 60 reminders', () => {
    assertForAllPlans((plan) => expect(plan.length).toBeLessThanOrEqual(60));
  });

  test('returns no reminder in the past', () => {
    assertForAllPlans((plan, { now }) =>
      expect(plan.filter(({ fireAt }) => fireAt <= now)).toEqual([]),
    );
  });

  test('returns no duplicate notificationId', () => {
    assertForAllPlans((plan) =>
      expect(new Set(plan.map(({ notificationId }) => notificationId)).size).toBe(plan.length),
    );
  });

  test('returns seven reminders per enabled prayer', () => {
    assertForAllPlans((plan, { settings }) => {
      const counts = PRAYER_KEYS.map(
        (prayer) => plan.filter(({ subject }) => subject === prayer).length,
      );
      expect(counts).toEqual(PRAYER_KEYS.map((prayer) => (settings.enabled[prayer] ? 7 : 0)));
    });
  });

  test('fires at the displayed time minus leadMinutes', () => {
    assertForAllPlans((plan, { config, settings }) => {
      for (const { subject, notificationId, fireAt } of plan.filter(
        ({ subject }) => subject !== 'juma',
      )) {
        const displayedTime = getDayTimes(config, notificationId.slice(-10)).times[subject];
        expect(displayedTime - fireAt).toBe(settings.leadMinutes * 60_000);
      }
    });
  });
});

test.each([
  ['asr', 0, { prayer: 'asr', date: '2027-01-07' }],
  ['asr', 5, null],
  ['sunrise', 0, null],
])(
  'planReminders gives %s with leadMinutes %i the prayedTarget %j',
  (prayer, leadMinutes, expectedTarget) => {
    const settings = { enabled: { [prayer]: true }, leadMinutes };

    const [reminder] = planReminders(
      createTestConfig(),
      settings,
      new Date('2027-01-07T05:00+01:00'),
    );

    expect(reminder.prayedTarget).toEqual(expectedTarget);
  },
);
