import { checkCopiedFields } from './checkCopiedFields';

test.each([
  [
    { donateUrl: 'https://example.org/\u200bgive' },
    'donateUrl "https://example.org/<U+200B>give" contains an invisible character',
  ],
  [{ privacyUrl: 'https://example.org/daten\u00adschutz' }, '<U+00AD>'],
  [{ joinUrl: 'https://example.org/join\u00a0' }, '<U+00A0>'],
  [{ calendarId: 'abc\ufe0f@example.org' }, '<U+FE0F>'],
  [{ contactPhone: '\u202a+49 30 1234567\u202c' }, '"<U+202A>+49 30 1234567<U+202C>"'],
  [{ imprintUrl: ' https://example.org' }, 'imprintUrl " https://example.org" contains whitespace'],
  [{ contactMessagingUrl: 'https://example.org/49…' }, 'contains an ellipsis'],
  [{ calendarId: 'abc...@example.org' }, 'contains an ellipsis'],
  [{ calendarId: 'abc@example.org&ctz=Europe%2FBerlin' }, 'contains a query parameter'],
  [{ calendarId: 'abc@example.org?hl' }, 'contains a query parameter'],
])('checkCopiedFields rejects %j', (fields, expectedMessage) => {
  expect(() => checkCopiedFields(fields)).toThrow(expectedMessage);
});

test.each([
  { donateUrl: 'https://example.org/donate?amount=10&note=Ramadan%201448' },
  { joinUrl: 'https://example.org/članstvo' },
  { calendarId: 'de.islamic#holiday@example.org' },
  { contactPhone: '+49\u00a030 1234567' },
  { name: 'مسجد\u200f النور…' },
])('checkCopiedFields accepts %j', (fields) => {
  expect(() => checkCopiedFields(fields)).not.toThrow();
});
