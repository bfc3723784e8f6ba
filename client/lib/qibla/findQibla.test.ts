import { findQibla } from './findQibla';

test.each([
  ['Berlin', 52.52, 13.405, 136.68, 4130],
  ['Sarajevo', 43.8563, 18.4131, 134.77, 3180],
  ['New York', 40.7128, -74.006, 58.48, 10306],
  ['Sydney', -33.8688, 151.2093, 277.5, 13236],
  ['Anchorage', 61.2181, -149.9003, 350.88, 10784],
  ['Mombasa', -4.0435, 39.6682, 0.34, 2832],
])(
  'findQibla matches the reference for %s',
  (_, latitude, longitude, bearingDegrees, distanceKm) => {
    expect(findQibla({ latitude, longitude })).toEqual({
      bearingDegrees: expect.closeTo(bearingDegrees, 2),
      distanceKm: expect.closeTo(distanceKm, 0),
    });
  },
);

test('findQibla returns null 33 m from the Kaaba', () => {
  expect(findQibla({ latitude: 21.4228, longitude: 39.8262 })).toBeNull();
});
