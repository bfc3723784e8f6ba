import { createLocalizer } from '@/i18n/createLocalizer';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { describeTimeSources } from './describeTimeSources';

const localizer = createLocalizer({
  language: 'en',
  clock24: true,
  timezone: 'Europe/Berlin',
  appName: 'Test',
});

function describeConfig(overrides, timetable = {}) {
  return describeTimeSources(createTestConfig(overrides, timetable), '2027-01-07', localizer).join(
    ' ',
  );
}

test('describeTimeSources lists the offsets that are not 0', () => {
  expect(describeConfig({ offsets: { maghrib: 3 } })).toContain(
    'corrections in minutes: Maghrib +3.',
  );
});

test('describeTimeSources mentions no timetable if there is none', () => {
  expect(describeConfig({})).not.toContain('timetable');
});

test('describeTimeSources names the year that other years repeat', () => {
  expect(describeConfig({}, { '2027-01-07': TIMETABLE_DAY })).toContain(
    'In other years the same day of the timetable for 2027 is used.',
  );
});

test('describeTimeSources names the years of a timetable that spans several', () => {
  const timetable = { '2026-01-08': TIMETABLE_DAY, '2027-01-07': TIMETABLE_DAY };

  expect(describeConfig({}, timetable)).toContain('its nearest year, from 2026 to 2027');
});

test('describeTimeSources does not call today repeated while the timetable has it', () => {
  expect(describeConfig({}, { '2027-01-07': TIMETABLE_DAY })).not.toContain("Today's times");
});

test('describeTimeSources promises no repetition of a timetable that equals the calculation', () => {
  const calculatedDay = {
    fajr: '06:10',
    sunrise: '08:15',
    dhuhr: '12:14',
    asr: '13:53',
    maghrib: '16:10',
    isha: '18:09',
  };

  expect(describeConfig({}, { '2027-01-07': calculatedDay })).not.toContain('In other years');
});
