import { getCompassDirection } from './getCompassDirection';

test.each([
  [0.34, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [134.77, 'southEast'],
  [277.5, 'west'],
  [337, 'northWest'],
  [350.88, 'north'],
])('the compass direction of %d° is %s', (bearingDegrees, expectedDirection) => {
  expect(getCompassDirection(bearingDegrees)).toBe(expectedDirection);
});
