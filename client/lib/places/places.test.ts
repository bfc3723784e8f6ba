import { parsePlaceQuery } from './places';

test.each(['01067', ' 01067 ', '٠١٠٦٧', '01 067', 'D-01067', '01067 Dresden'])(
  'parsePlaceQuery reads "%s" as 01067',
  (input) => {
    expect(parsePlaceQuery(input, 'DE')).toEqual({ kind: 'postalCode', text: '01067' });
  },
);

test("parsePlaceQuery applies the country's code length", () => {
  expect(parsePlaceQuery('10115', 'AT').kind).toBe('invalidPostalCode');
});
