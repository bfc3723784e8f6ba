import { calculateGuidance } from './calculateGuidance';

test.each([
  [15, 'high'],
  [15.1, 'medium'],
  [30, 'medium'],
  [30.1, 'low'],
])('an error of %d° is %s accuracy', (errorDegrees, expectedAccuracy) => {
  expect(calculateGuidance(null, { headingDegrees: 0, errorDegrees }, 0).accuracy).toBe(
    expectedAccuracy,
  );
});

test.each([
  [350, 'right'],
  [20, 'left'],
  [363, 'aligned'],
])('a heading of %i° gives "%s" for a bearing of 5°', (headingDegrees, expectedHint) => {
  expect(calculateGuidance(null, { headingDegrees, errorDegrees: 0 }, 5).hint).toBe(expectedHint);
});
