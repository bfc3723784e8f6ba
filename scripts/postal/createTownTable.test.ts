import { getTown } from '@/lib/places/townTable';
import { createGazetteerPlace } from '@test/createGazetteerPlace';

import { createTownTable } from './createTownTable';

function createTown({ postalCode = undefined, ...fields }) {
  const gazetteerPlace = createGazetteerPlace(fields);
  return { ...gazetteerPlace, gazetteerPlace, postalCode };
}

test('a town is read back with its position rounded to 0.01°', () => {
  const table = createTownTable([
    createTown({ name: 'Lima', latitude: -12.0432, longitude: -77.0282 }),
  ]);

  expect(getTown(table, 0)).toMatchObject({ name: 'Lima', latitude: -12.04, longitude: -77.03 });
});

test("a town's country is named in each language", () => {
  const table = createTownTable([createTown({ country: 'AT' })]);

  expect(getTown(table, 0).countryName).toEqual({
    de: 'Österreich',
    en: 'Austria',
    bs: 'Austrija',
    ar: 'النمسا',
  });
});

test('towns of the same radius share a size class', () => {
  const towns = [700_000, 650_000, 500].map((population) => createTown({ population }));

  expect(createTownTable(towns).sizeClasses).toEqual([
    { radiusKm: 8, endRowIndex: 2 },
    { radiusKm: 0, endRowIndex: 3 },
  ]);
});

test('only towns of the same name and country keep their postal codes', () => {
  const table = createTownTable([
    createTown({ name: 'Berg', country: 'AT', postalCode: '2413' }),
    createTown({ name: 'Berg', country: 'DE', postalCode: '82335' }),
    createTown({ name: 'Berg', country: 'DE', postalCode: '95180' }),
  ]);

  expect(table.postalCodes).toEqual({ 1: '82335', 2: '95180' });
});

test('ASCII and Arabic aliases are separate entries, without airport codes or the name itself', () => {
  const alternateNames = ['Beč', 'Беч', 'فيينا', 'VIE', 'Vienna', 'Wien'];

  const table = createTownTable([createTown({ name: 'Wien', isCapital: true, alternateNames })]);

  expect(table.aliases).toEqual(['0|bec|vienna', '0|فيينا']);
});

test('a city outside Europe keeps only common Latin aliases', () => {
  const town = createTown({
    name: 'Cairo',
    population: 7_000_000,
    timezone: 'Africa/Cairo',
    alternateNames: ['Kairas', 'Kairo'],
  });

  expect(createTownTable([town]).aliases).toEqual(['0|kairo']);
});

test('a village has no aliases', () => {
  const town = createTown({ name: 'Ferlach', population: 500, alternateNames: ['Borovlje'] });

  expect(createTownTable([town]).aliases).toEqual([]);
});
