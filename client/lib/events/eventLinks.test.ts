import { findEventLinks } from './eventLinks';

function listDescriptionUrls(description, location?) {
  return findEventLinks({ description, location }).descriptionLinks.map(({ url }) => url);
}

test.each([
  ['Sign up: https://example.org/a?b=1&c=2.', 'https://example.org/a?b=1&c=2'],
  ['Sign up (https://example.org/a), please', 'https://example.org/a'],
  ['https://example.org/Eid_(feast)', 'https://example.org/Eid_(feast)'],
  ['<https://example.org/a>', 'https://example.org/a'],
  ['„https://example.org/a“', 'https://example.org/a'],
  ['التسجيل: https://example.org/a\u200f، شكرًا', 'https://example.org/a'],
  ['Https://Example.org/džuma', 'https://example.org/d%C5%BEuma'],
  ['https://example.org or https://example.org/', 'https://example.org/'],
])('the description "%s" has the one link %s', (description, expectedUrl) => {
  expect(listDescriptionUrls(description)).toEqual([expectedUrl]);
});

test.each(['http://example.org', 'javascript:alert(1)', 'https://[', 'https://example.org/regi…'])(
  'the description "%s" has no link',
  (description) => {
    expect(listDescriptionUrls(description)).toEqual([]);
  },
);

test('the host of a link is not its user name', () => {
  const description = 'https://mosque.example.org@other.example.com';

  expect(findEventLinks({ description }).descriptionLinks).toMatchObject([
    { host: 'other.example.com', path: '' },
  ]);
});

test("the location's link is not repeated for the description", () => {
  expect(listDescriptionUrls('https://example.org/a', 'https://example.org/a')).toEqual([]);
});

test.each([
  ['https://example.org/j/12', ['https://example.org/j/12'], undefined],
  ['http://example.org/j/12', ['http://example.org/j/12'], undefined],
  ['meet.example.org/abc', ['https://meet.example.org/abc'], undefined],
  ['Zoom: https://example.org/j/12', ['https://example.org/j/12'], undefined],
  ['Hauptstraße 1 (https://example.org/j/12)', ['https://example.org/j/12'], 'Hauptstraße 1'],
  ['St.Georg/Saal', [], 'St.Georg/Saal'],
])('the location "%s" has the links %j and the address %s', (location, expectedUrls, address) => {
  expect(findEventLinks({ location })).toMatchObject({
    locationLinks: expectedUrls.map((url) => ({ url })),
    address,
  });
});
