import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { LECTURE, YOUTH_CAMP } from '@test/fakes/FakeEventsSource';
import { pressControl, renderApp, runInBackground } from '@test/renderApp';

async function renderDetail(event) {
  const services = createFakeServices('2027-01-07T10:00:00+01:00');
  services.eventsSource.events = [event];
  await renderApp({ services });
  await pressControl('tab', 'Events');
  await pressControl('button', new RegExp(`^${event.title}`));
  return services;
}

function refreshEvents(services, events, now = '2027-01-07T11:00:00+01:00') {
  services.eventsSource.events = events;
  return runInBackground(services, () => services.clock.setNow(now));
}

test('an all-day event shows "All day" as its time', async () => {
  await renderDetail(YOUTH_CAMP);

  expect(screen.getByText('All day')).toBeVisible();
});

test('an event from Friday 18:00 to Sunday 14:00 shows both days with their times', async () => {
  await renderDetail({ ...LECTURE, start: '2027-01-08T17:00:00Z', end: '2027-01-10T13:00:00Z' });

  expect(screen.getByText('Friday, 8 January, 18:00')).toBeVisible();
  expect(screen.getByText('Sunday, 10 January, 14:00')).toBeVisible();
});

test('an event that is cancelled while it is open shows a notice in place of "Add to my calendar"', async () => {
  const services = await renderDetail(LECTURE);

  await refreshEvents(services, []);

  expect(screen.getByText('This event was cancelled or moved')).toBeVisible();
  expect(screen.queryByText('Add to my calendar')).toBeNull();
});

test('an event that ends while it is open is not reported as cancelled', async () => {
  const services = await renderDetail(LECTURE);

  await refreshEvents(services, [], '2027-01-07T22:00:00+01:00');

  expect(screen.getByText('This event has ended')).toBeVisible();
});

test('an event that is edited while it is open shows the change', async () => {
  const services = await renderDetail(LECTURE);

  await refreshEvents(services, [{ ...LECTURE, location: 'Library' }]);

  expect(screen.getByText('Library')).toBeVisible();
});

test('each https link in the description has a button that names its host', async () => {
  const description = 'Register: https://forms.example.org/trip. See https://example.com';

  await renderDetail({ ...LECTURE, description });

  expect(screen.getByRole('button', { name: 'Open forms.example.org, /trip' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open example.com' })).toBeVisible();
});

test.each([undefined, 'https://meet.example.org/abc'])(
  'an event with the location %s has no maps button',
  async (location) => {
    await renderDetail({ ...LECTURE, location });

    expect(screen.getByText('Add to my calendar')).toBeVisible();
    expect(screen.queryByText('Open in maps')).toBeNull();
  },
);
