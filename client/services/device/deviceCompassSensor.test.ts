import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { deviceCompassSensor } from './deviceCompassSensor';

const mockRemove = jest.fn();

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

function emitFlatReadings() {
  Accelerometer.addListener.mock.calls[0][0]({
    x: 0,
    y: 0,
    z: Platform.select({ ios: -1, android: 1 }),
  });
  Magnetometer.addListener.mock.calls[0][0]({ x: 0, y: 18, z: -46 });
}

test('up points out of the screen of a phone that lies flat', () => {
  const onSample = jest.fn();
  deviceCompassSensor.subscribeToSamples(onSample, jest.fn());

  emitFlatReadings();

  expect(onSample.mock.calls[0][0].up.z).toBe(1);
});

test('only a sensor that never emits is reported as unavailable', () => {
  const [onEmittingUnavailable, onSilentUnavailable] = [jest.fn(), jest.fn()];
  deviceCompassSensor.subscribeToSamples(jest.fn(), onEmittingUnavailable);
  emitFlatReadings();
  deviceCompassSensor.subscribeToSamples(jest.fn(), onSilentUnavailable);

  jest.advanceTimersByTime(2000);

  expect(onEmittingUnavailable).not.toHaveBeenCalled();
  expect(onSilentUnavailable).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops both sensors', () => {
  const unsubscribe = deviceCompassSensor.subscribeToSamples(jest.fn(), jest.fn());

  unsubscribe();

  expect(mockRemove).toHaveBeenCalledTimes(2);
});
