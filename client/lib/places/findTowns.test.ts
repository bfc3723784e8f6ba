import { findTowns } from './findTowns';
import { findSingleExactMatch } from './places';
import { createTownIndex } from './townIndex';
import townTable from '../../../postal/towns.json';

const townIndex = createTownIndex(townTable);

const listNames = (query) => findTowns(townIndex, query).map(({ place }) => place.name);
const findExactTown = (query) => findSingleExactMatch(findTowns(townIndex, query));

describe.each([
  [
    'case and diacritics',
    { MUNCHEN: 'München', bihac: 'Bihać', İSTANBUL: 'Istanbul', Xian: 'Xi’an' },
  ],
  [
    'digraphs',
    { Tuebingen: 'Tübingen', Koeln: 'Köln', giessen: 'Gießen', Medjugorje: 'Međugorje' },
  ],
  ['abbreviations', { 'Sankt Pölten': 'St. Pölten', 'St. Wendel': 'Sankt Wendel' }],
  [
    'aliases',
    {
      Beč: 'Wien',
      Munich: 'München',
      Mekka: 'Mecca',
      Dschidda: 'Jeddah',
      Njujork: 'New York City, NY',
      القاهرة: 'Cairo',
    },
  ],
  [
    'Cyrillic',
    {
      Сарајево: 'Sarajevo',
      'БАЊА ЛУКА': 'Banja Luka',
      Међугорје: 'Međugorje',
      Минхен: 'München',
      Москва: 'Moscow',
    },
  ],
  [
    'qualifiers',
    {
      'Frankfurt/Main': 'Frankfurt am Main',
      'Frankfurt (Main)': 'Frankfurt am Main',
      'Frankfurt an der Oder': 'Frankfurt (Oder)',
      'Neustadt a.d. Aisch': 'Neustadt an der Aisch',
      'Buchs SG': 'Buchs (SG)',
      'Brugg AG': 'Brugg',
      Chicago: 'Chicago, IL',
      Biel: 'Biel/Bienne',
    },
  ],
])('%s', (_, expectedNames) => {
  test.each(Object.entries(expectedNames))(
    'the exact match of "%s" is %s',
    (query, expectedName) => {
      expect(findExactTown(query).name).toBe(expectedName);
    },
  );
});

test.each([
  'Frauenfeld',
  'La Chaux-de-Fonds',
  'Carouge',
  'Glarus',
  'Onex',
  'Wengen',
  'Hamburg',
  'Pula',
])('%s is listed once', (name) => {
  expect(findExactTown(name).name).toBe(name);
});

test.each([
  ['Berlin, Germany', 'Germany'],
  ['Berlin Deutschland', 'Germany'],
  ['Berlin (Njemačka)', 'Germany'],
  ['برلين، ألمانيا', 'Germany'],
  ['Сарајево, Босна и Херцеговина', 'Bosnia & Herzegovina'],
  ['Banja Luka, Bosnia and Herzegovina', 'Bosnia & Herzegovina'],
  ['Bihać, BiH', 'Bosnia & Herzegovina'],
  ['London, Can', 'Canada'],
  ['London, UK', 'United Kingdom'],
  ['Baden, CH', 'Switzerland'],
  ['New York, United States of America', 'United States'],
])('the exact match of "%s" is in %s', (query, expectedCountry) => {
  expect(findExactTown(query).countryName.en).toBe(expectedCountry);
});

test.each([
  ['Como', 'Comodoro Rivadavia'],
  ['Kemer', 'Kemerovo'],
  ['new y', 'New York City, NY'],
  ['Frankfurt a. M.', 'Frankfurt am Main'],
  ['Tölz', 'Bad Tölz'],
  ['Beogr', 'Belgrade'],
  ['München, Bayern', 'München'],
  ['Baden-Baden, Schwarzwald', 'Baden-Baden'],
  ['Zermatt VS', 'Zermatt'],
  ['Berlin-Neukölln', 'Berlin'],
  ['Berlin, France', 'Berlin'],
])('"%s" suggests %s without matching it exactly', (query, name) => {
  expect(findTowns(townIndex, query)).toMatchObject([{ place: { name }, isExact: false }]);
});

test.each(['London', 'Halle', 'Frankfurt', 'Toledo'])('"%s" has several exact matches', (query) => {
  expect(findTowns(townIndex, query).slice(0, 2)).toMatchObject([
    { isExact: true },
    { isExact: true },
  ]);
});

test.each([
  ['Halle, Germany', ['Halle (Saale)', 'Halle (Westfalen)', 'Halle']],
  ['Neustadt', ['Neustadt an der Weinstraße', 'Neustadt am Rübenberge']],
])('"%s" lists the larger towns first', (query, expectedNames) => {
  expect(listNames(query).slice(0, expectedNames.length)).toEqual(expectedNames);
});

test('a city matched by an alias precedes a village of that name', () => {
  expect(listNames('Berne').slice(0, 2)).toEqual(['Bern', 'Berne']);
});

test('an exact match precedes a larger town that starts with the query', () => {
  expect(listNames('Pula')).toEqual(['Pula', 'Pulandian']);
});

test('a match of the first word precedes a larger town that matches in a later word', () => {
  expect(listNames('Berlin').slice(0, 3)).toEqual(['Berlin', 'Berlingen', 'Bernau bei Berlin']);
});

test('the "ue" of a diphthong is not read as an umlaut', () => {
  expect(listNames('Neuenkirchen')).not.toContain('Neunkirchen');
});

test('at most 12 partial matches are listed', () => {
  expect(listNames('Ber')).toHaveLength(12);
});

test('more than 12 exact matches are listed', () => {
  expect(listNames('Neustadt').length).toBeGreaterThan(12);
});

test.each(['', 'B', '.*', '(((', '東京', 'rajevo', 'Qwertz'])('"%s" has no match', (query) => {
  expect(listNames(query)).toEqual([]);
});
