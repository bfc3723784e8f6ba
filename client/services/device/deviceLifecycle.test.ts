import { AppState } from 'react-native';

import { deviceLifecycle } from './deviceLifecycle';

test.each([
  ['active', 1],
  ['background', 1],
  ['inactive', 0],
])('the app state "%s" calls the listener %i times', (state, expectedCount) => {
  const listener = jest.fn();
  deviceLifecycle.subscribeToChanges(listener);

  AppState.addEventListener.mock.calls[0][1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the app state "%s" isInForeground is %s', (state, expectedResult) => {
  AppState.currentState = state;

  expect(deviceLifecycle.isInForeground()).toBe(expectedResult);
});
