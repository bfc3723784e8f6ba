import { screen } from '@testing-library/react-native';

import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { advanceClock, pressControl, renderApp } from '@test/renderApp';

const config = createTestConfig({
  iqamaRules: { dhuhr: 10 },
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

  expect(screen.getByText('Suhur ends')).toBeVisible();
  expect(screen.getByText('Tomorrow 05:40 · Suhur ends')).toBeVisible();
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
