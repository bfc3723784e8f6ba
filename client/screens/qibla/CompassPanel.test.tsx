import { screen } from '@testing-library/react-native';
import { act, Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressControl, renderApp, runInBackground } from '@test/renderApp';

import { createFlatSample } from '../../../dev/fakes/FakeCompassSensor';

const BERLIN_FIELD = {
  declinationDegrees: 5.2,
  horizontalMicrotesla: 18.6,
  downwardMicrotesla: 46.7,
};

async function renderCompass(options = {}) {
  const services = await renderApp(options);
  await pressControl('tab', 'Qibla');
  return services;
}

/** Emits enough samples for the low-pass filter to settle. */
function turnPhone({ compassSensor }, headingDegrees, field = BERLIN_FIELD) {
  const samples = Array(40).fill(createFlatSample(headingDegrees, field));
  act(() => samples.forEach((sample) => compassSensor.samples.emitValue(sample)));
}

test.each([
  [90, 'Turn right'],
  [180, 'Turn left'],
  [137, 'You are facing the Qibla'],
])('a heading of %i° shows and announces "%s"', async (headingDegrees, expectedHint) => {
  const services = await renderCompass();

  turnPhone(services, headingDegrees);

  expect(screen.getByText(expectedHint)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expectedHint]]);
});

test('reaching alignment plays one haptic despite a tremor', async () => {
  const services = await renderCompass();

  for (const headingDegrees of [90, 137, 141, 137]) turnPhone(services, headingDegrees);

  expect(services.haptics.impactCount).toBe(1);
});

test('low accuracy shows the figure-8 hint and never claims alignment', async () => {
  const services = await renderCompass();

  turnPhone(services, 137, { ...BERLIN_FIELD, horizontalMicrotesla: 80 });

  expect(screen.getByText(/^Move the phone in a figure-8/)).toBeVisible();
  expect(screen.queryByText('You are facing the Qibla')).toBeNull();
});

test('a sample causes a render only when the hint changes', async () => {
  const onRender = jest.fn();
  const services = await renderCompass({
    wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} />,
  });
  turnPhone(services, 10);
  onRender.mockClear();

  turnPhone(services, 100);
  expect(onRender).not.toHaveBeenCalled();

  turnPhone(services, 180);
  expect(onRender).toHaveBeenCalled();
});

test('the sensors stop on another tab', async () => {
  const { compassSensor } = await renderCompass();
  expect(compassSensor.samples.listeners.size).toBe(1);

  await pressControl('tab', 'Today');

  expect(compassSensor.samples.listeners.size).toBe(0);
});

test('the sensors stop in the background', async () => {
  const services = await renderCompass();

  await runInBackground(services, () =>
    expect(services.compassSensor.samples.listeners.size).toBe(0),
  );
});

test('a phone without a magnetometer shows the bearing and the sun instead of the dial', async () => {
  const { compassSensor } = await renderApp({ now: '2027-01-07T12:12:30+01:00' });
  compassSensor.isAvailable = false;

  await pressControl('tab', 'Qibla');

  expect(screen.queryByLabelText('Qibla compass')).toBeNull();
  expect(screen.getByText('Compass not available')).toBeVisible();
  expect(screen.getByText('137°')).toBeVisible();
  expect(screen.getByText('The Qibla is 43° to the left of the sun')).toBeVisible();
});
