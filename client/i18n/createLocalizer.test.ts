import { createLocalizer } from './createLocalizer';
import bs from './messages/bs.json';

function createBerlinLocalizer(language, clock24 = true) {
  return createLocalizer({ language, clock24, timezone: 'Europe/Berlin' });
}

test.each([
  ['en', 'Friday, 1 January 2027'],
  ['de', 'Freitag, 1. Januar 2027'],
  ['bs', 'petak, 1. januar 2027.'],
  ['ar', 'الجمعة، ١ يناير ٢٠٢٧'],
])('formatDate in %s returns "%s"', (language, expectedText) => {
  expect(createBerlinLocalizer(language).formatDate('2027-01-01', 'longDate')).toBe(expectedText);
});

test.each([
  ['en', '00:05', '12:05 AM'],
  ['en', '12:05', '12:05 PM'],
  ['ar', '18:09', '٦:٠٩ م'],
])(
  'formatTimeOfDay on the 12-hour clock in %s formats %s as "%s"',
  (language, time, expectedText) => {
    const instant = new Date(`2027-01-07T${time}+01:00`);

    expect(createBerlinLocalizer(language, false).formatTimeOfDay(instant)).toBe(expectedText);
  },
);

test.each([
  ['en', '10,306.5'],
  ['de', '10.306,5'],
  ['ar', '١٠٬٣٠٦٫٥'],
])('formatDecimal in %s returns "%s"', (language, expectedText) => {
  expect(createBerlinLocalizer(language).formatDecimal(10306.5)).toBe(expectedText);
});

test.each([
  ['bs', 21, '21 dan'],
  ['ar', 2, 'يومان'],
  ['ar', 11, '١١ يومًا'],
])('t in %s selects the plural form for %i', (language, count, expectedText) => {
  expect(createBerlinLocalizer(language).t('tracker.days', { count })).toBe(expectedText);
});

test('t falls back to English for a missing message', () => {
  const replacedProperty = jest.replaceProperty(bs, 'prayers', {});

  const text = createBerlinLocalizer('bs').t('prayers.sunrise');
  replacedProperty.restore();

  expect(text).toBe('Sunrise');
});

test('t inserts a parameter that contains message syntax as text', () => {
  const text = createBerlinLocalizer('en').t('today.mosqueLocalTime', {
    city: '$t(prayers.fajr) <b>',
  });

  expect(text).toBe('Times are local to the mosque in $t(prayers.fajr) <b>.');
});
