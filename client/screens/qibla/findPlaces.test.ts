import { parsePlaceQuery } from '@/lib/places/parsePlaceQuery';
import { findSingleExactMatch, formatPlace } from '@/lib/places/places';
import { bundledPostalLookup } from '@test/bundledPostalLookup';

import { findPlaces } from './findPlaces';

const findWithSwissDefault = (text) => findPlaces(bundledPostalLookup, parsePlaceQuery(text), 'CH');

test.each([
  ['1010', '1010 Lausanne'],
  ['A-1010', '1010 Wien'],
  ['1010 Wien', '1010 Wien'],
  ['1010 Beč, Austrija', '1010 Wien'],
  ['1010, Österreich', '1010 Wien'],
  ['5400 Baden', '5400 Baden'],
  ['Berlin 10115', '10115 Berlin'],
  ['71000 Sarajevo', 'Sarajevo'],
])('with the default country CH, the exact match of "%s" is %s', async (text, expectedPlace) => {
  const place = findSingleExactMatch(await findWithSwissDefault(text));

  expect(formatPlace(place)).toBe(expectedPlace);
});

test.each([
  ['75015 Paris', ['Paris', '75015 Bretten']],
  ['CH-8500 Frauenf', ['Frauenfeld', '8500 Frauenfeld']],
  ['F-75015', ['75015 Bretten']],
  ['A-1010 Qwertz', ['1010 Wien']],
])('"%s" has no exact match, and suggests %j', async (text, expectedPlaces) => {
  const matches = await findWithSwissDefault(text);

  expect(matches.filter(({ isExact }) => !isExact).map(({ place }) => formatPlace(place))).toEqual(
    expectedPlaces,
  );
});
