import { placeTables } from '@/services/device/placeTables';

import { createTownIndex, findNearestTown, findTowns, findUnambiguousTown } from './townIndex';

const townIndex = createTownIndex(placeTables);

test.each([
  ['MUNCHEN', 'München'],
  ['Tuebingen', 'Tübingen'],
  ['giessen', 'Gießen'],
  ['Beč', 'Wien'],
  ['bihac', 'Bihać'],
  ['İSTANBUL', 'Istanbul'],
  ['القاهرة', 'Cairo'],
  ['new y', 'New York City, NY'],
])('findTowns("%s") lists %s first', (query, expectedName) => {
  expect(findTowns(townIndex, query)[0].name).toBe(expectedName);
});

test('findTowns lists a town with many postal codes once', () => {
  expect(findTowns(townIndex, 'Köln').filter(({ name }) => name === 'Köln')).toHaveLength(1);
});

test('findUnambiguousTown returns null for a name that two cities share', () => {
  expect(findUnambiguousTown(findTowns(townIndex, 'London'), 'London')).toBeNull();
});

test('findNearestTown names the town at a position', () => {
  expect(findNearestTown(placeTables, { latitude: 43.8563, longitude: 18.38 }).name).toBe(
    'Sarajevo',
  );
});

test('findNearestTown returns null at sea', () => {
  expect(findNearestTown(placeTables, { latitude: 48, longitude: -30 })).toBeNull();
});
