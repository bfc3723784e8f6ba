import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl, renderApp } from '@test/renderApp';

function createEvent(title, start) {
  const startMs = Date.parse(`${start}+01:00`);
  const [startText, end] = [startMs, startMs + 3_600_000].map((epochMs) =>
    new Date(epochMs).toISOString(),
  );
  return { id: title, title, start: startText, end, allDay: false };
}

const EVENTS = [
  {
    id: 'holidays',
    title: 'Winter holidays',
    start: '2027-03-08',
    end: '2027-03-09',
    allDay: true,
  },
  createEvent('Funeral prayer', '2027-03-08T14:30'),
  createEvent('Lecture', '2027-03-08T16:00'),
  createEvent('Eid prayer', '2027-03-09T07:30'),
  createEvent('Dinner', '2027-03-10T19:00'),
];

async function renderProgramme(now) {
  const services = createFakeServices(`${now}+01:00`);
  services.eventsSource.events = EVENTS;
  await renderApp({ services });
}

/** The list below the rows comes first, and the bar with the next event last. */
function listEventLabels() {
  return screen
    .queryAllByRole('button', { name: / · / })
    .map(({ props }) => props.accessibilityLabel);
}

test.each([
  ['2027-03-08T10:00', ['16:00 · Lecture', 'All day · Winter holidays', '14:30 · Funeral prayer']],
  ['2027-03-08T14:45', ['14:30 · Funeral prayer', 'All day · Winter holidays', '16:00 · Lecture']],
  ['2027-03-08T16:30', ['All day · Winter holidays', '16:00 · Lecture']],
  ['2027-03-08T21:00', ['All day · Winter holidays', 'Tomorrow 07:30 · Eid prayer']],
  ['2027-03-09T06:55', ['07:30 · Eid prayer']],
  ['2027-03-09T21:00', []],
])('at %s Today shows the events %j', async (now, expectedLabels) => {
  await renderProgramme(now);

  expect(listEventLabels()).toEqual(expectedLabels);
});

test("another day in view shows that day's events", async () => {
  await renderProgramme('2027-03-09T21:00');

  await pressControl('button', 'Next day');

  expect(listEventLabels()).toEqual(['19:00 · Dinner']);
});

test("in the evening another day in view does not show its next morning's event", async () => {
  const services = createFakeServices('2027-03-07T21:00+01:00');
  services.eventsSource.events = [createEvent('Eid prayer', '2027-03-09T07:30')];
  await renderApp({ services });

  await pressControl('button', 'Next day');

  expect(listEventLabels()).toEqual([]);
});
