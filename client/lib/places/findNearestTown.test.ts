import { findNearestTown } from './findNearestTown';
import townTable from '../../../postal/towns.json';

test.each([
  ['central Sarajevo', 43.8563, 18.4131, 'Sarajevo'],
  ['Baščaršija', 43.8598, 18.4313, 'Sarajevo'],
  ['Floridsdorf', 48.28, 16.41, 'Wien'],
  ['Spandau', 52.535, 13.2, 'Berlin'],
  ['a town within the radius of Frankfurt', 50.1, 8.765, 'Offenbach am Main'],
  ["Frankfurt's east port, nearer to Offenbach's centre", 50.112, 8.735, 'Frankfurt am Main'],
  ['a small town outside Sarajevo', 43.817, 18.57, 'Pale'],
  ['the sea 25 km north of Heligoland', 54.41, 7.89, 'Helgoland'],
  ['the sea 21 km south of Heligoland', 53.99, 7.89, 'Helgoland'],
  ['the southern and western hemispheres', -34.61, -58.38, 'Buenos Aires'],
])('findNearestTown at %s (%d, %d) returns %s', (_, latitude, longitude, expectedName) => {
  expect(findNearestTown(townTable, { latitude, longitude }).name).toBe(expectedName);
});

test.each([
  ['35 km west of Heligoland', 54.18, 7.35],
  ['at the North Pole', 90, 0],
])('findNearestTown returns null %s', (_, latitude, longitude) => {
  expect(findNearestTown(townTable, { latitude, longitude })).toBeNull();
});
