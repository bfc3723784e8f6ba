import { parsePlaceQuery } from './parsePlaceQuery';

test.each(['01067', ' 01067 ', '٠١٠٦٧', '۰۱۰۶۷', '01 067', '01\u00a0067', '01067.'])(
  'parsePlaceQuery reads "%s" as the code 01067',
  (input) => {
    expect(parsePlaceQuery(input)).toEqual({ postalCode: '01067', prefixCountry: null, name: '' });
  },
);

test.each([
  ['A-1010', 'AT'],
  ['AT-1010', 'AT'],
  ['a 1010', 'AT'],
  ['A–1010', 'AT'],
  ['CH-1010', 'CH'],
  ['ch1010', 'CH'],
  ['D - 1010', 'DE'],
  ['DE-1010', 'DE'],
])('parsePlaceQuery reads the prefix of "%s" as %s', (input, prefixCountry) => {
  expect(parsePlaceQuery(input)).toEqual({ postalCode: '1010', prefixCountry, name: '' });
});

test.each(['01067 Dresden', '01067, Dresden', 'Dresden 01067'])(
  'parsePlaceQuery separates the code of "%s" from the name',
  (input) => {
    expect(parsePlaceQuery(input)).toMatchObject({ postalCode: '01067', name: 'Dresden' });
  },
);

test("parsePlaceQuery does not read a name's last letter as a prefix", () => {
  expect(parsePlaceQuery('Jena 07743')).toMatchObject({ prefixCountry: null, name: 'Jena' });
});

test('parsePlaceQuery returns an empty code for a name alone', () => {
  expect(parsePlaceQuery(' Bad Tölz ')).toMatchObject({ postalCode: '', name: 'Bad Tölz' });
});
