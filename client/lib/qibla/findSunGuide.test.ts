import { findSunGuide } from './findSunGuide';

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const BERLIN_SOLAR_NOON = new Date('2027-01-07T12:12:30+01:00');

test.each([
  [137, { side: 'left', degrees: 43 }],
  [205, { side: 'right', degrees: 25 }],
  [181, { side: 'toward', degrees: 1 }],
  [1, { side: 'opposite', degrees: 179 }],
])(
  'with the sun due south, findSunGuide describes the bearing %i as %j',
  (bearingDegrees, expectedGuide) => {
    expect(findSunGuide(BERLIN, bearingDegrees, BERLIN_SOLAR_NOON)).toEqual(expectedGuide);
  },
);

test('findSunGuide returns null at night', () => {
  expect(findSunGuide(BERLIN, 137, new Date('2027-01-07T17:00:00+01:00'))).toBeNull();
});

test('findSunGuide returns null when the sun is near the zenith', () => {
  expect(
    findSunGuide({ latitude: 0, longitude: 0 }, 58, new Date('2027-03-20T12:00:00Z')),
  ).toBeNull();
});
