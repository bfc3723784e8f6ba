import { createTestConfig } from '@test/createTestConfig';
import { createReminderSettings } from '@test/reminders';

import { planReminders } from './planReminders';

function createPlan(
  now,
  subjects,
  { config = createTestConfig(), pausedUntil = null, hijriAdjust = 0, ...overrides } = {},
) {
  return planReminders({
    config,
    settings: createReminderSettings(subjects, overrides),
    calendar: { monthStartOverrides: config.monthStartOverrides, hijriAdjust },
    pausedUntil,
    now: new Date(now),
  });
}

const listFireTimes = (...planArguments) =>
  createPlan(...planArguments).map(({ fireAt }) => fireAt);
const listIds = (...planArguments) =>
  createPlan(...planArguments).map(({ notificationId }) => notificationId);

describe('prayer reminders', () => {
  test('follow the change to DST', () => {
    expect(listFireTimes('2027-03-27T00:00+01:00', ['fajr']).slice(0, 2)).toEqual([
      new Date('2027-03-27T03:54+01:00'),
      new Date('2027-03-28T04:52+02:00'),
    ]);
  });

  test('follow the change from DST', () => {
    expect(listFireTimes('2027-10-30T00:00+02:00', ['fajr']).slice(0, 2)).toEqual([
      new Date('2027-10-30T06:03+02:00'),
      new Date('2027-10-31T05:04+01:00'),
    ]);
  });

  test("include yesterday's Isha when it is after midnight and still ahead", () => {
    expect(listFireTimes('2027-05-21T00:10+02:00', ['isha'])[0]).toEqual(
      new Date('2027-05-21T00:28+02:00'),
    );
  });

  test('omit one whose fireAt is before now although its prayer is not', () => {
    const [firstTime] = listFireTimes('2027-01-07T13:45+01:00', ['asr'], { leadMinutes: 15 });

    expect(firstTime).toEqual(new Date('2027-01-08T13:39+01:00'));
  });
});

describe('Juma reminders', () => {
  test.each([
    [
      "before this Friday's reminder",
      '2027-01-08T12:29+01:00',
      'juma-2027-01-08',
      'juma-2027-03-26',
    ],
    [
      "from this Friday's reminder on",
      '2027-01-08T12:30+01:00',
      'juma-2027-01-15',
      'juma-2027-04-02',
    ],
  ])('cover twelve Fridays %s', (_, now, firstId, lastId) => {
    const ids = listIds(now, ['juma']);

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([12, firstId, lastId]);
  });

  test.each([
    ['the chosen sitting', 1, '2027-01-08T13:30+01:00'],
    ['the first sitting when the chosen one no longer exists', 2, '2027-01-08T12:30+01:00'],
  ])('use %s', (_, jumaSittingIndex, expectedTime) => {
    const config = createTestConfig({ additionalJumaTimes: [{ time: '14:30' }] });

    const [firstTime] = listFireTimes('2027-01-07T10:00+01:00', ['juma'], {
      config,
      jumaSittingIndex,
    });

    expect(firstTime).toEqual(new Date(expectedTime));
  });
});

describe('Suhur reminders, for a Ramadan from 8 February to 8 March 2027,', () => {
  test.each([
    ['85 days before', '2026-11-15', 0],
    ['twelve weeks before', '2026-11-16', 29],
    ['on its 20th day', '2027-02-27', 9],
    ['on its last day', '2027-03-08', 0],
  ])('at noon %s (%s) number %i', (_, date, expectedCount) => {
    expect(createPlan(`${date}T12:00+01:00`, ['suhur'])).toHaveLength(expectedCount);
  });

  test('fire suhurLeadMinutes before Fajr', () => {
    const [firstTime] = listFireTimes('2027-02-01T12:00+01:00', ['suhur'], {
      suhurLeadMinutes: 45,
    });

    expect(firstTime).toEqual(new Date('2027-02-08T04:55+01:00'));
  });

  test("follow the member's Hijri adjustment", () => {
    expect(listIds('2027-02-01T12:00+01:00', ['suhur'], { hijriAdjust: -1 })[0]).toBe(
      'suhur-2027-02-09',
    );
  });
});

describe('with a pause', () => {
  test('an Isha after midnight on the resume date is planned', () => {
    const [firstTime] = listFireTimes('2027-05-18T12:00+02:00', ['isha'], {
      pausedUntil: '2027-05-21',
    });

    expect(firstTime).toEqual(new Date('2027-05-21T00:28+02:00'));
  });

  test.each([
    ['of 60 days', '2027-03-08', 'asr-2027-03-08'],
    ['that has ended', '2027-01-01', 'asr-2027-01-07'],
    ['beyond the limit, from a wrong clock,', '2027-03-09', 'asr-2027-01-07'],
  ])('%s (until %s) the plan starts with %s', (_, pausedUntil, expectedId) => {
    expect(listIds('2027-01-07T10:00+01:00', ['asr'], { pausedUntil })[0]).toBe(expectedId);
  });
});

test.each([
  ['asr', 0, { prayer: 'asr', date: '2027-01-07' }],
  ['asr', 5, null],
  ['sunrise', 0, null],
  ['suhur', 0, null],
])(
  'a reminder for %s with leadMinutes %i has the prayedTarget %j',
  (subject, leadMinutes, expectedTarget) => {
    const [reminder] = createPlan('2027-01-07T05:00+01:00', [subject], { leadMinutes });

    expect(reminder.prayedTarget).toEqual(expectedTarget);
  },
);
