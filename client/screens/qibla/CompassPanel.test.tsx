import { screen } from '@testing-library/react-native';
import { act, Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressControl, renderApp, runInBackground } from '@test/renderApp';

import { createFlatSample } from '../../../dev/fakes/FakeCompassSensor';

const BERLIN_FIELD = {
  declinationDegrees: 5.2,
  horizontalMicrotesla: 18.6,
  downwardMicrotesla: 46.7,
};
const ZERO_FIELD = { declinationDegrees: 0, horizontalMicrotesla: 0, downwardMicrotesla: 0 };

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

test('without a magnetometer after sunset the bearing has a direction and an instruction', async () => {
  const { compassSensor } = await renderApp({ now: '2027-01-07T20:00:00+01:00' });
  compassSensor.isAvailable = false;

  await pressControl('tab', 'Qibla');

  expect(screen.getByText('South-east')).toBeVisible();
  expect(
    screen.getByText('Find north on a map, face it, and turn 137° to your right.'),
  ).toBeVisible();
});

test('a field of (0, 0, 0) shows the figure-8 hint and no direction', async () => {
  const services = await renderCompass();

  turnPhone(services, 90, ZERO_FIELD);

  expect(screen.getByText(/^Move the phone in a figure-8/)).toBeVisible();
  expect(screen.queryByTestId('kaabaMarker')).toBeNull();
  expect(screen.queryByText(/^Turn/)).toBeNull();
});

test('a field of (0, 0, 0) is announced once', async () => {
  const services = await renderCompass();

  turnPhone(services, 90, ZERO_FIELD);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Calibrate the compass'],
  ]);
});

test('a loss of calibration removes the Kaaba marker', async () => {
  const services = await renderCompass();
  turnPhone(services, 137);

  turnPhone(services, 137, ZERO_FIELD);

  expect(screen.queryByTestId('kaabaMarker')).toBeNull();
});

test('the guidance resumes after calibration', async () => {
  const services = await renderCompass();
  turnPhone(services, 137);
  turnPhone(services, 137, ZERO_FIELD);

  turnPhone(services, 137);

  expect(screen.getByTestId('kaabaMarker')).toBeVisible();
  expect(screen.getByText('You are facing the Qibla')).toBeVisible();
});

test('at a heading of 90° the N is on the left and upright', async () => {
  const services = await renderCompass();

  turnPhone(services, 90);
  act(() => jest.advanceTimersByTime(200));

  const { transform } = getAnimatedStyle(screen.getByText('N').parent.parent);
  const rotations = transform
    .filter(({ rotate }) => rotate)
    .map(({ rotate }) => parseFloat(rotate));
  expect(rotations).toEqual([expect.closeTo(-90, 0), expect.closeTo(90, 0)]);
});
