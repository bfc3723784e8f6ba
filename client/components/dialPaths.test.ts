import { createArcPath } from './dialPaths';

test.each([
  [90, 'M0.00 -100.00A100 100 0 0 1 100.00 -0.00'],
  [270, 'M0.00 -100.00A100 100 0 1 1 -100.00 0.00'],
  [365, 'M0.00 -100.00A100 100 0 1 1 -0.87 -100.00'],
])('createArcPath from the top with sweepDegrees %i returns %s', (sweepDegrees, expectedPath) => {
  expect(createArcPath(0, sweepDegrees, 100)).toBe(expectedPath);
});
