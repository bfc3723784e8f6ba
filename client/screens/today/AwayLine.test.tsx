import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  pressControl,
  renderApp,
  runAndSettle,
  runInBackground,
} from '@test/renderApp';
import {
  BERLIN,
  openQiblaTab,
  renderAppAt,
  SARAJEVO,
  selectTown,
  travelTo,
} from '@test/travelSteps';

function queryAwayLine() {
  return screen.queryByRole('button', { name: 'Not local: these times are for Berlin' });
}

test('in Sarajevo, which has the same UTC offset, Today says whose times it shows', async () => {
  await renderAppAt(SARAJEVO, '2027-02-12T16:00:00+01:00');

  expect(queryAwayLine()).toBeVisible();
});

test('near the mosque Today has no such line', async () => {
  await renderAppAt(BERLIN);

  expect(queryAwayLine()).toBeNull();
});

test('another UTC offset shows the line without any position', async () => {
  const services = await renderApp();

  await runInBackground(services, () => (services.clock.deviceTimezone = 'Asia/Riyadh'));

  expect(queryAwayLine()).toBeVisible();
});

test('a distant entered place shows the line without the permission', async () => {
  await openQiblaTab({ status: 'denied' });
  await selectTown('Sarajevo');

  await pressControl('tab', 'Today');

  expect(queryAwayLine()).toBeVisible();
});

test('a last known position near the mosque overrides an older distant Qibla location', async () => {
  const services = await renderAppAt(SARAJEVO, '2027-02-12T10:00:00+01:00');
  await pressControl('tab', 'Qibla');
  await pressControl('tab', 'Today');

  await travelTo(services, BERLIN, '2027-02-12T16:00:00+01:00');

  expect(queryAwayLine()).toBeNull();
});

test('the line disappears when the position is three days old', async () => {
  const services = await renderAppAt(SARAJEVO, '2027-02-12T10:00:00+01:00');

  await advanceClock(services, '2027-02-15T10:00:00+01:00');

  expect(queryAwayLine()).toBeNull();
});

test('Today requests no position', async () => {
  const { locationSource } = await renderAppAt(SARAJEVO);

  expect(locationSource.requestCount).toBe(0);
});

test('Today does not store the last known position', async () => {
  const services = await renderAppAt(SARAJEVO);

  await runInBackground(services, () => undefined);

  expect([...services.storage.texts.values()].join()).not.toContain('43.85');
});

test('the last known position is not read in the background', async () => {
  const { lifecycle, locationSource } = await renderAppAt(SARAJEVO);
  const positionSpy = jest.spyOn(locationSource, 'findLastKnownPosition');

  await runAndSettle(() => lifecycle.enterState('background'));

  expect(positionSpy).not.toHaveBeenCalled();
});
