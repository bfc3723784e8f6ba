import { postalTables } from '@test/bundledPostalLookup';

import { listPositionViolations } from './positionChecks';

function listTableViolations(country, table) {
  const positions = Object.keys(table)
    .sort()
    .map((code) => ({
      code,
      coordinates: { latitude: table[code].lat, longitude: table[code].lon },
    }));
  return listPositionViolations(country, positions);
}

test.each(Object.keys(postalTables))(
  'every point of %s lies in its country and near its neighbouring codes',
  (country) => {
    expect(listTableViolations(country, postalTables[country])).toEqual([]);
  },
);

test.each([
  ['abroad', { lat: 48.15, lon: 17.11 }, /^AT 1010 lies in SK$/],
  ['far from its neighbours', { lat: 47.26, lon: 11.39 }, /^AT 1010 is 38\d km from/],
])('listPositionViolations reports a point that is %s', (_, entry, expectedViolation) => {
  expect(listTableViolations('AT', { ...postalTables.AT, 1010: entry })).toEqual([
    expect.stringMatching(expectedViolation),
  ]);
});
