import { checkContactPhone } from './checkContactPhone';

test.each([
  '0049 (0)30 1234567',
  '+49 030 1234567',
  '(0049) 30/1234567',
  '+39 06 6988 4857',
  '+33 1.99.00.12.34',
])('checkContactPhone accepts %s', (contactPhone) => {
  expect(() => checkContactPhone(contactPhone)).not.toThrow();
});

test.each([
  ['+44 20 7946 09', 'A digit is probably missing'],
  ['030 1234567', 'it must start with a country code'],
  ['+36 06 20 123 4567', 'Write it as "+36 20 123 4567"'],
])('checkContactPhone rejects %s', (contactPhone, expectedMessage) => {
  expect(() => checkContactPhone(contactPhone)).toThrow(expectedMessage);
});
