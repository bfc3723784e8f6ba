import { screen, within } from '@testing-library/react-native';

import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { pressControl, renderApp } from '@test/renderApp';

async function openMonthTable(options) {
  await renderApp(options);
  await pressControl('button', 'Monthly timetable');
}

function getRow(date: string) {
  return screen.getByLabelText(new RegExp(`, ${date}, .*Sunrise`));
}

test("a row's label ties each fasting label to its own time", async () => {
  await openMonthTable({ now: '2027-02-01T10:00:00Z' });

  expect(getRow('8 February 2027')).toHaveAccessibleName(
    'Monday, 8 February 2027, 1 Ramadan 1448, First day of Ramadan, Fajr (Suhur ends) 05:40, Sunrise 07:37, Dhuhr 12:22, Asr 14:38, Maghrib (Iftar) 17:05, Isha 18:55',
  );
});

test('a Friday gives each Juma sitting', async () => {
  await openMonthTable({ config: createTestConfig({ additionalJumaTimes: ['14:30'] }) });

  expect(within(getRow('8 January 2027')).getByText('Juma 13:30 / 14:30')).toBeVisible();
  expect(getRow('8 January 2027')).toHaveAccessibleName(/, Juma 13:30 \/ 14:30$/);
});

test('an Isha after midnight has "+1" on the 12-hour clock', async () => {
  await openMonthTable({ now: '2027-07-01T10:00:00Z', preferences: { clock24: false } });

  expect(within(getRow('22 July 2027')).getByText('12:42 +1')).toBeVisible();
  expect(getRow('22 July 2027')).toHaveAccessibleName(/Isha 12:42 after midnight$/);
});

test('a Fajr before midnight has "−1" and a note', async () => {
  const config = createTestConfig({}, { '2027-01-20': { ...TIMETABLE_DAY, fajr: '23:50' } });

  await openMonthTable({ config });

  expect(within(getRow('20 January 2027')).getByText('23:50 −1')).toBeVisible();
  expect(screen.getByText('−1 Before midnight, on the previous day.')).toBeVisible();
});

test('Laylat al-Qadr is named with the evening on which it begins', async () => {
  await openMonthTable({ now: '2027-02-15T10:00:00Z' });

  expect(getRow('5 March 2027')).toHaveTextContent(/Laylat al-Qadr begins in the evening$/);
  expect(getRow('6 March 2027')).toHaveTextContent(/Laylat al-Qadr begins the evening before$/);
});

test('a repeated day has a mark whose note names the year', async () => {
  await openMonthTable({ config: createTestConfig({}, { '2026-01-01': TIMETABLE_DAY }) });

  expect(within(getRow('1 January 2027')).getByText('23 *')).toBeVisible();
  expect(screen.getByText("* Times repeated from the mosque's 2026 timetable.")).toBeVisible();
});
