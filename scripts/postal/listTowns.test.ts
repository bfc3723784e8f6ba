import { createGazetteerPlace } from '@test/createGazetteerPlace';

import { listTowns } from './listTowns';

/** All records are Austrian, and have the default position of createGazetteerPlace. */
function listTownNames({ places = [], records = [] }) {
  const locatedRecords = records.map(({ latitude = 48.3, ...fields }, index) => ({
    code: String(4000 + index),
    coordinates: { latitude, longitude: 14.29 },
    ...fields,
  }));
  const towns = listTowns(places.map(createGazetteerPlace), { DE: [], AT: locatedRecords, CH: [] });
  return towns.map(({ name }) => name);
}

test('listTowns sorts postal and other towns by descending population', () => {
  const names = listTownNames({
    places: [
      { name: 'Neum', country: 'BA', population: 4_000 },
      { name: 'Linz', population: 200_000 },
    ],
    records: [{ label: 'Haid' }, { label: 'Linz' }],
  });

  expect(names).toEqual(['Linz', 'Neum', 'Haid']);
});

test('listTowns lists a city once, under its postal name', () => {
  const names = listTownNames({
    places: [{ name: 'Vienna', alternateNames: ['Wien'], isCapital: true }],
    records: [{ label: 'Wien' }, { label: 'Wien', latitude: 48.45 }],
  });

  expect(names).toEqual(['Wien']);
});

test("listTowns prefers the gazetteer's town centre to the position of a code", () => {
  const place = createGazetteerPlace({ name: 'Linz', latitude: 48.3 });
  const coordinates = { latitude: 48.25, longitude: 14.29 };
  const record = { code: '4030', label: 'Linz', coordinates, method: 'place name' as const };

  const [town] = listTowns([place], { DE: [], AT: [record], CH: [] });

  expect(town.latitude).toBe(48.3);
});

test('listTowns keeps two distant villages of the same name', () => {
  const records = [{ label: 'Berg' }, { label: 'Berg', latitude: 47 }];

  expect(listTownNames({ records })).toEqual(['Berg', 'Berg']);
});

test.each([
  ['Lauterbrunnen', 'Wengen', ['Lauterbrunnen', 'Wengen']],
  ['Brugg', 'Brugg AG', ['Brugg']],
  ['Weisenheim am Berg', 'Weisenheim am Sand', ['Weisenheim am Berg', 'Weisenheim am Sand']],
])('listTowns lists the label %s and the locality %s as %j', (label, locality, expectedNames) => {
  expect(listTownNames({ records: [{ label, locality }] })).toEqual(expectedNames);
});

test('listTowns omits districts and small towns abroad', () => {
  const places = [
    { name: 'Como', country: 'IT', population: 85_000 },
    { name: 'Trastevere', country: 'IT', population: 150_000, isDistrict: true },
  ];

  expect(listTownNames({ places })).toEqual([]);
});

test('listTowns adds a namesake with at least a tenth of the population', () => {
  const places = [
    { name: 'Toledo', country: 'US', region: 'OH', population: 280_000 },
    { name: 'Toledo', country: 'ES', population: 83_000 },
    { name: 'Toledo', country: 'US', region: 'IA', population: 20_000 },
  ];

  expect(listTownNames({ places })).toEqual(['Toledo, OH', 'Toledo']);
});

test('listTowns qualifies a repeated name with the nearest larger town', () => {
  const places = [
    { name: 'Sarajevo', country: 'BA', population: 700_000, latitude: 43.85 },
    { name: 'Tuzla', country: 'BA', population: 140_000, latitude: 44.54 },
    { name: 'Kiseljak', country: 'BA', population: 8_000, latitude: 43.94 },
    { name: 'Kiseljak', country: 'BA', population: 3_000, latitude: 44.49 },
  ];

  expect(listTownNames({ places }).slice(2)).toEqual(['Kiseljak', 'Kiseljak (Tuzla)']);
});
