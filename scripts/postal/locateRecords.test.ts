import { createGazetteerPlace } from '@test/createGazetteerPlace';

import { locateRecords } from './locateRecords';

const NEAR_LINZ = { latitude: 48.2, longitude: 14.25 };
const IN_TYROL = { latitude: 47.26, longitude: 11.39 };

/** Locates the code 4053 between four located codes around Linz. */
function locateRecord(fields, places = []) {
  const createNeighbour = (code, latitude) => ({
    code,
    label: code,
    coordinates: { latitude, longitude: 14.3 },
  });
  const records = [
    createNeighbour('4020', 48.3),
    createNeighbour('4030', 48.26),
    { code: '4053', label: 'Haid', ...fields },
    createNeighbour('4055', 48.18),
    createNeighbour('4060', 48.28),
  ];
  return locateRecords('AT', records, places.map(createGazetteerPlace))[2];
}

test('locateRecords keeps valid source coordinates', () => {
  const record = locateRecord({ coordinates: NEAR_LINZ }, [{ name: 'Haid' }]);

  expect(record).toMatchObject({ coordinates: NEAR_LINZ, method: 'source coordinates' });
});

test('locateRecords rejects source coordinates far from the neighbouring codes', () => {
  const record = locateRecord({ coordinates: IN_TYROL }, [{ name: 'Haid', ...NEAR_LINZ }]);

  expect(record).toMatchObject({ coordinates: NEAR_LINZ, method: 'place name' });
});

test('locateRecords chooses the namesake nearest to the neighbouring codes', () => {
  const record = locateRecord({}, [
    { name: 'Haid', latitude: 48, longitude: 14 },
    { name: 'Haid', ...NEAR_LINZ },
  ]);

  expect(record.coordinates).toMatchObject(NEAR_LINZ);
});

test("locateRecords prefers the locality's position to the municipality's", () => {
  const record = locateRecord({ label: 'Ansfelden', locality: 'Haid' }, [
    { name: 'Ansfelden' },
    { name: 'Haid', ...NEAR_LINZ },
  ]);

  expect(record.coordinates).toMatchObject(NEAR_LINZ);
});

test('locateRecords ignores a place in another canton', () => {
  const record = locateRecord({ canton: 'ZH' }, [{ name: 'Haid', region: 'BE' }]);

  expect(record.method).toBe('neighbouring code');
});

test.each([
  ['accepts', 48.2, 'place name'],
  ['rejects', 47.95, 'neighbouring code'],
])('locateRecords %s a match of the first word at latitude %d', (_, latitude, expectedMethod) => {
  const record = locateRecord({ label: 'Haid bei Ansfelden' }, [{ name: 'Haid', latitude }]);

  expect(record.method).toBe(expectedMethod);
});

test('locateRecords gives an unknown name the position of the numerically nearest code', () => {
  expect(locateRecord({})).toMatchObject({
    coordinates: { latitude: 48.18, longitude: 14.3 },
    method: 'neighbouring code',
  });
});

test('locateRecords copies no position from another postal zone', () => {
  const records = [
    { code: '3940', label: 'Near', coordinates: NEAR_LINZ },
    { code: '3950', label: 'Near', coordinates: NEAR_LINZ },
    { code: '3999', label: 'Unknown' },
    { code: '4000', label: 'Linz', coordinates: { latitude: 48.3, longitude: 14.3 } },
  ];

  expect(locateRecords('AT', records, [])[2].coordinates).toEqual(NEAR_LINZ);
});

test('locateRecords throws if no code can be located', () => {
  expect(() => locateRecords('AT', [{ code: '4053', label: 'Haid' }], [])).toThrow(
    'Postal code 4053 has no located neighbour',
  );
});
