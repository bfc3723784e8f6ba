import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/theme/palettes';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { advanceClock, pressControl, renderApp } from '@test/renderApp';

const config = createTestConfig({
  iqamaRules: { fajr: 20, dhuhr: 10, maghrib: 5 },
  jumaTime: '12:30',
  additionalJumaTimes: [{ time: '13:15' }],
});

test('a row shows its iqama', async () => {
  await renderApp({ config });

  expect(screen.getByLabelText('Dhuhr, 12:14, Iqama 12:24, Next prayer')).toBeVisible();
});

test('the card counts down to the iqama of the prayer that has started', async () => {
  await renderApp({ config, now: '2027-01-07T12:16:00+01:00' });

  expect(screen.getByText('Dhuhr iqama in 8 min')).toBeVisible();
});

test('the iqama countdown ends at the iqama', async () => {
  const services = await renderApp({ config, now: '2027-01-07T12:16:00+01:00' });

  await advanceClock(services, '2027-01-07T12:24:00+01:00');

  expect(screen.queryByText(/iqama in/)).toBeNull();
});

test("on a Friday the Juma times replace Dhuhr's iqama in the row", async () => {
  await renderApp({ config, now: '2027-01-08T10:00:00+01:00' });

  expect(screen.getByLabelText('Dhuhr, 12:14, Juma 12:30 / 13:15, Next prayer')).toBeVisible();
});

test('on a Friday the card counts down to the next Juma sitting', async () => {
  await renderApp({ config, now: '2027-01-08T12:45:00+01:00' });

  expect(screen.getByText('Juma in 30 min')).toBeVisible();
});

test('in Ramadan the Maghrib row and the card say Iftar', async () => {
  await renderApp({ now: '2027-02-08T16:00:00+01:00' });

  expect(screen.getAllByText('Iftar')).toHaveLength(2);
});

test("the evening before 1 Ramadan labels tomorrow's Fajr", async () => {
  await renderApp({ now: '2027-02-07T21:00:00+01:00' });

  expect(screen.getByLabelText('Fajr, Tomorrow, Suhur ends 05:40, Next prayer')).toBeVisible();
});

test("the evening before Eid does not label tomorrow's Fajr", async () => {
  await renderApp({ now: '2027-03-08T21:00:00+01:00' });

  expect(screen.queryByText(/Suhur ends/)).toBeNull();
});

test("only a day outside the mosque's timetable is marked as calculated", async () => {
  await renderApp({ config: createTestConfig({}, { '2027-01-07': TIMETABLE_DAY }) });
  expect(screen.queryByText(/These times are calculated/)).toBeNull();

  await pressControl('button', 'Next day');

  expect(screen.getByText(/These times are calculated/)).toBeVisible();
});

test('a mosque without a timetable has no day marked as calculated', async () => {
  await renderApp();

  expect(screen.queryByText(/These times are calculated/)).toBeNull();
});

test('a repeated day names the year of its times', async () => {
  await renderApp({ config: createTestConfig({}, { '2026-01-07': TIMETABLE_DAY }) });

  expect(screen.getByText("Times repeated from the mosque's 2026 timetable.")).toBeVisible();
});

test.each([
  [
    '2027-02-15T03:00Z',
    'Fajr, Suhur ends 05:28, Iqama 05:48, Next prayer',
    'FajrSuhur ends05:28Iqama 05:48',
  ],
  ['2027-02-15T03:00Z', 'Maghrib, Iftar 17:19, Iqama 17:24', 'MaghribIftar17:19Iqama 17:24'],
  [
    '2027-10-30T19:00Z',
    'Fajr, Tomorrow, 05:04, Iqama 05:24, Next prayer',
    'FajrTomorrow05:04Iqama 05:24',
  ],
  ['2027-05-21T22:10Z', 'Isha, Tonight, 00:39, Next prayer', 'IshaTonight00:39'],
])('at %s a row reads "%s", in that order also on screen', async (now, label, expectedText) => {
  await renderApp({ config, now });

  expect(screen.getByLabelText(label)).toHaveTextContent(expectedText);
});

test('before a prayer the card gives its iqama, as its row does', async () => {
  await renderApp({ config, now: '2027-01-07T10:00:00+01:00' });

  expect(screen.getAllByText('Iqama 12:24')).toHaveLength(2);
});

test.each([
  ['05:00', 1],
  ['13:14', 1],
  ['13:15', 0],
])('on a Friday at %s the card shows the Juma times %i times', async (time, expectedCount) => {
  await renderApp({ config, now: `2027-01-15T${time}+01:00` });

  expect(screen.queryAllByText('12:30 / 13:15')).toHaveLength(expectedCount);
});

test.each([
  ['12:17', 'goldTint'],
  ['13:15', 'mutedSurface'],
])("on a Friday at %s Dhuhr's row has the colour %s", async (time, colorToken) => {
  await renderApp({ config, now: `2027-01-15T${time}+01:00` });

  expect(screen.getByLabelText(/^Dhuhr, 12:17/).parent).toHaveStyle({
    backgroundColor: PALETTES.light[colorToken],
  });
});

test("while the card counts down to Juma, only Asr's row gives Asr's iqama", async () => {
  await renderApp({
    config: createTestConfig({ iqamaRules: { asr: '14:30' } }),
    now: '2027-01-15T11:17Z',
  });

  expect(screen.getAllByText('Iqama 14:30')).toHaveLength(1);
});
