import { BERLIN_MOSQUE_JSON } from '@test/createTestConfig';
import { createConfigDirectory } from '@test/staffCommands';

import { loadConfig } from './loadConfig';

function loadMosqueFile(content) {
  return loadConfig(createConfigDirectory({}, { 'mosque.json': content }));
}

test('loadConfig accepts a byte order mark and Windows line ends', () => {
  const text = JSON.stringify(BERLIN_MOSQUE_JSON, null, 2).replaceAll('\n', '\r\n');

  expect(loadMosqueFile(`\ufeff${text}`).address).toBe('Teststraße 1, 10178 Berlin');
});

test.each([
  [
    'Windows-1252',
    Buffer.from('{\n"city": "Köln"}', 'latin1'),
    'line 2 is not valid UTF-8: "city"',
  ],
  [
    'UTF-16',
    Buffer.from('{"city": "Ulm"}', 'utf16le'),
    'line 1 is not valid UTF-8: {"city": "Ulm"}',
  ],
])('loadConfig rejects %s', (_, content, expectedMessage) => {
  expect(() => loadMosqueFile(content)).toThrow(expectedMessage);
});

test.each([
  [
    '{"city": "Ulm", "\\u0063ity": "Köln"}',
    'city occurs more than once, with the values "Ulm" and "Köln"',
  ],
  ['{"offsets": {"asr": 1}, "offsets": {"asr": 2}}', 'the key offsets occurs'],
  ['{"iqamaRules": {"asr": 5, "asr": 10}}', 'the key iqamaRules.asr occurs'],
  [
    '{"additionalJumaTimes": [{"time": "13:00", "time": "14:00"}]}',
    'additionalJumaTimes.0.time occurs',
  ],
])('loadConfig rejects the duplicate key in %s', (text, expectedMessage) => {
  expect(() => loadMosqueFile(text)).toThrow(expectedMessage);
});

test('loadConfig accepts the same key in different objects', () => {
  const directory = createConfigDirectory({
    additionalJumaTimes: [{ time: '14:00' }, { time: '15:00' }],
  });

  expect(loadConfig(directory).jumaRules).toHaveLength(3);
});

test('loadConfig names the cause for a value that the schema also rejects', () => {
  const directory = createConfigDirectory({ joinUrl: 'https://example.org/join ' });

  expect(() => loadConfig(directory)).toThrow('contains whitespace');
});
