import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp, runAndSettle } from '@test/renderApp';

async function renderEventList(now?: string) {
  const services = await renderApp({ now });
  await pressControl('tab', 'Events');
  return services;
}

test('events are grouped under date headings', async () => {
  await renderEventList();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Events',
    'Today · Thursday, 7 January',
    'Saturday, 9 January',
  ]);
});

test('a multi-day event in progress shows its range and a mark', async () => {
  await renderEventList('2027-01-10T10:00:00+01:00');

  expect(
    screen.getByLabelText('Youth camp, Saturday, 9 January – Sunday, 10 January, Happening now'),
  ).toBeVisible();
});

test('an event leaves the list when it ends', async () => {
  const services = await renderEventList('2027-01-07T20:59:00+01:00');
  expect(screen.getByText('Evening lecture')).toBeVisible();

  await advanceClock(services, '2027-01-07T21:00:00+01:00');

  expect(screen.queryByText('Evening lecture')).toBeNull();
});

test('a pull to refresh that returns no events shows the empty state', async () => {
  const { eventsSource } = await renderEventList();
  eventsSource.events = [];
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);

  await runAndSettle(list.props.refreshControl.props.onRefresh);

  expect(screen.getByText('No upcoming events')).toBeVisible();
});

test('opening the tab refreshes a cache that is older than 30 minutes', async () => {
  const services = await renderApp({ now: '2027-01-07T10:00:00+01:00' });
  await advanceClock(services, '2027-01-07T10:31:00+01:00');

  await pressControl('tab', 'Events');

  expect(screen.getByText('Last updated Thursday, 7 January, 10:31')).toBeVisible();
});

test("Today's event line opens the detail", async () => {
  await renderApp();

  await pressControl('button', '19:30 · Evening lecture');

  expect(screen.getByText('Tea afterwards.')).toBeVisible();
});

test('Today has no event line on a day without events', async () => {
  await renderApp();

  await pressControl('button', 'Next day');

  expect(screen.queryByText(/Evening lecture|Youth camp/)).toBeNull();
});

test("in another timezone a caption says that the times are the mosque's", async () => {
  const { clock } = await renderApp();
  clock.deviceTimezone = 'Asia/Riyadh';

  await pressControl('tab', 'Events');

  expect(screen.getByText('Times are local to the mosque in Berlin.')).toBeVisible();
});
