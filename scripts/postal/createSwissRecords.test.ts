import { createSwissRecords } from './createSwissRecords';

const createRow = (locality, municipality, canton) => ({
  city_name: locality,
  community_name: municipality,
  canton,
});

test('a code is labelled with its municipality, and keeps its locality', () => {
  const [record] = createSwissRecords({ 8500: createRow('Gerlikon', 'Frauenfeld', 'TG') });

  expect(record).toEqual({ code: '8500', label: 'Frauenfeld', locality: 'Gerlikon', canton: 'TG' });
});

test('a locality that is itself a municipality labels its code', () => {
  const [, record] = createSwissRecords({
    1003: createRow('Lausanne', 'Lausanne', 'VD'),
    1006: createRow('Lausanne 27', 'Lac Léman (VD)', 'VD'),
  });

  expect(record.label).toBe('Lausanne');
});

test('a shared code is labelled with its main town', () => {
  const [record] = createSwissRecords({ 6900: createRow('Paradiso', 'Paradiso', 'TI') });

  expect(record.label).toBe('Lugano');
});

test('a code of Liechtenstein is omitted', () => {
  expect(createSwissRecords({ 9490: createRow('Vaduz', 'Vaduz', 'LI') })).toEqual([]);
});
