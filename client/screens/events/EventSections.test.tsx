import { screen } from '@testing-library/react-native';

import { parseCalendarFeed } from '@/lib/events/parseCalendarFeed';
import { RAMADAN_FEED } from '@test/createFeed';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { LECTURE } from '@test/fakes/FakeEventsSource';
import { pressControl, renderApp } from '@test/renderApp';

/** now is 2027-01-07. */
async function renderOfflineList(events, fetchedAt) {
  const services = createFakeServices();
  services.eventsSource.isOffline = true;
  services.storage.setData('munara.eventCache', { events, fetchedAt });
  await renderApp({ services });
  await pressControl('tab', 'Events');
  return services;
}

test('with three daily Ramadan series, the list ends by saying that more events follow', async () => {
  const eventsSource = {
    fetchEvents: async (now) => parseCalendarFeed(RAMADAN_FEED, now, 'Europe/Berlin'),
  };
  await renderApp({ services: { ...createFakeServices(), eventsSource } });

  await pressControl('tab', 'Events');

  expect(screen.getByText('More events follow')).toBeVisible();
});

test('a complete list does not say that more events follow', async () => {
  await renderApp();

  await pressControl('tab', 'Events');

  expect(screen.queryByText('More events follow')).toBeNull();
});

test('offline, a four-month-old cache is reported as out of date, not as empty', async () => {
  await renderOfflineList([], '2026-09-07T10:00:00Z');

  expect(screen.getByText('This list is out of date')).toBeVisible();
  expect(screen.queryByText(/No upcoming events|Showing saved events/)).toBeNull();
});

test('Retry replaces an outdated list', async () => {
  const { eventsSource } = await renderOfflineList([], '2026-09-07T10:00:00Z');
  eventsSource.isOffline = false;

  await pressControl('button', 'Retry');

  expect(screen.getByText('Evening lecture')).toBeVisible();
  expect(screen.queryByText('This list is out of date')).toBeNull();
});

test.each([
  ['2027-01-06T10:00:00Z', 'Showing saved events'],
  ['2026-12-07T10:00:00Z', 'This list is out of date'],
])('offline, the events of a cache from %s show below "%s"', async (fetchedAt, expectedText) => {
  await renderOfflineList([LECTURE], fetchedAt);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByText('Evening lecture')).toBeVisible();
});

test.each([
  ['Evening lecture', 3],
  ['Main hall, Berlin', 2],
])('a card limits "%s" to %i lines', async (text, lineCount) => {
  await renderApp();

  await pressControl('tab', 'Events');

  expect(screen.getByText(text)).toHaveProp('numberOfLines', lineCount);
});

test('a Bosnian heading starts with a capital', async () => {
  await renderApp({ preferences: { language: 'bs' } });

  await pressControl('tab', 'Događaji');

  expect(screen.getByRole('heading', { name: 'Subota, 9. januar' })).toBeVisible();
});
