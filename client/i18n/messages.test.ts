import ar from './messages/ar.json';
import bs from './messages/bs.json';
import de from './messages/de.json';
import en from './messages/en.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

// Arabic expresses a count of one or two by the noun's form, without the number.
function listPlaceholders(message) {
  return (message.match(/{{(?!count,).*?}}/g) ?? []).sort();
}

const englishMessages = new Map(flattenMessages(en));

describe.each(Object.entries({ en, de, bs, ar }))('the %s messages', (language, messages) => {
  test('have every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    const keys = flattenMessages(messages)
      .filter(([, message]) => message !== '')
      .map(([key]) => key);

    expect(new Set(keys)).toEqual(new Set(expectedKeys));
  });

  test('have the placeholders of the English messages', () => {
    for (const [key, message] of flattenMessages(messages)) {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      expect([key, listPlaceholders(message)]).toEqual([key, listPlaceholders(englishMessage)]);
    }
  });
});
