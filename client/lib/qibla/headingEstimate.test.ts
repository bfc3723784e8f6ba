import * as fc from 'fast-check';

import { calculateTurnDegrees, convertToRadians } from '@/lib/angles';
import { createRange } from '@/lib/collections';
import { assertProperty, createDecimalArbitrary } from '@test/arbitraries';

import { calculateUpVector } from './compassSample';
import { calculateGeomagneticField } from './geomagneticField';
import { calculateHeadingEstimate } from './headingEstimate';
import { createFlatSample } from '../../../dev/fakes/FakeCompassSensor';

const NOW = new Date('2027-01-01T00:00:00Z');
const BERLIN_FIELD = calculateGeomagneticField({ latitude: 52.52, longitude: 13.405 }, NOW);

function rotateInPlane(vector, [firstAxis, secondAxis], degrees) {
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return {
    ...vector,
    [firstAxis]: cosine * vector[firstAxis] - sine * vector[secondAxis],
    [secondAxis]: sine * vector[firstAxis] + cosine * vector[secondAxis],
  };
}

/** Converts a vector from east-north-up axes to the phone's. */
function convertToPhoneAxes(vector, { heading, pitch, roll }) {
  return rotateInPlane(
    rotateInPlane(rotateInPlane(vector, 'xy', heading), 'zy', pitch),
    'xz',
    roll,
  );
}

function estimateFromHeadings(headings, measuredField = BERLIN_FIELD) {
  return headings.reduce(
    (previous, heading) =>
      calculateHeadingEstimate(previous, createFlatSample(heading, measuredField), BERLIN_FIELD),
    null,
  );
}

test("the declination in Berlin matches NOAA's value for 2027", () => {
  expect(BERLIN_FIELD.declinationDegrees).toBeCloseTo(5.21, 1);
});

test('the heading is recovered within 1° for any attitude, platform and hemisphere', () => {
  const attitudeArbitrary = fc.record({
    heading: createDecimalArbitrary(0, 360),
    pitch: createDecimalArbitrary(-60, 60),
    roll: createDecimalArbitrary(-60, 60),
  });
  const coordinatesArbitrary = fc.record({
    latitude: createDecimalArbitrary(-55, 70),
    longitude: createDecimalArbitrary(-180, 180),
  });
  const property = fc.property(
    attitudeArbitrary,
    coordinatesArbitrary,
    fc.constantFrom('ios', 'android'),
    (attitude, coordinates, platform) => {
      const field = calculateGeomagneticField(coordinates, NOW);
      const earthField = rotateInPlane(
        { x: 0, y: field.horizontalMicrotesla, z: -field.downwardMicrotesla },
        'yx',
        field.declinationDegrees,
      );
      const acceleration = convertToPhoneAxes(
        { x: 0, y: 0, z: platform === 'ios' ? -1 : 1 },
        attitude,
      );
      const sample = {
        magneticField: convertToPhoneAxes(earthField, attitude),
        up: calculateUpVector(acceleration, platform),
      };

      const { headingDegrees } = calculateHeadingEstimate(null, sample, field);

      expect(Math.abs(calculateTurnDegrees(headingDegrees, attitude.heading))).toBeLessThan(1);
    },
  );
  assertProperty(property, 2000);
});

test('the filter passes from 350° to 10° through north', () => {
  expect(estimateFromHeadings([350, 10]).headingDegrees).toBeCloseTo(-6);
});

test('the heading stays continuous through two full turns', () => {
  const headings = [...createRange(144).map((index) => index * 5), ...Array(60).fill(720)];

  expect(estimateFromHeadings(headings).headingDegrees).toBeCloseTo(720);
});

test('a steady turn does not count as jitter', () => {
  expect(
    estimateFromHeadings(createRange(40).map((index) => index * 20)).errorDegrees,
  ).toBeLessThan(1);
});

test('erratic samples raise the error above 30°', () => {
  expect(
    estimateFromHeadings(createRange(40).map((index) => (index % 2) * 40)).errorDegrees,
  ).toBeGreaterThan(30);
});

test.each([
  ['strength', { horizontalMicrotesla: 37, downwardMicrotesla: 93 }],
  ['inclination', { horizontalMicrotesla: 35, downwardMicrotesla: 35 }],
])('a field with the wrong %s raises the error above 30°', (_, strength) => {
  expect(estimateFromHeadings([90], { ...BERLIN_FIELD, ...strength }).errorDegrees).toBeGreaterThan(
    30,
  );
});
