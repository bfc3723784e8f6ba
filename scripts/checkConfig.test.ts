import path from 'node:path';

import { RELEASE_FIELDS } from '@test/releaseFields';
import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

test('config:check exits 0 for a valid config', () => {
  expect(runStaffCommand('checkConfig', createConfigDirectory())).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('is valid'),
  });
});

test('config:check names the town at the coordinates, whatever city says', () => {
  const { stdout } = runStaffCommand('checkConfig', createConfigDirectory({ city: 'Köln' }));

  expect(stdout).toContain(
    'The town nearest to latitude 52.52, longitude 13.405 is Berlin, Germany',
  );
});

test('config:check exits 1 with only the message for an invalid field', () => {
  expect(runStaffCommand('checkConfig', createConfigDirectory({ asrFactor: 3 }))).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'mosque.json: asrFactor must be 1 or 2, received 3',
  });
});

test('config:check names the line of a JSON syntax error', () => {
  const directory = createConfigDirectory(
    {},
    { 'mosque.json': '{\n  "name": "A"\n  "city": "B"\n}' },
  );

  expect(runStaffCommand('checkConfig', directory).stderr).toMatch(
    /mosque.json: invalid JSON[^]*> 3 \|/,
  );
});

function runReleaseCheck(identifier) {
  const expo = {
    name: 'Džemat',
    ios: { bundleIdentifier: identifier },
    android: { package: identifier },
  };
  const directory = createConfigDirectory(RELEASE_FIELDS, { 'app.json': JSON.stringify({ expo }) });
  return runStaffCommand(
    'checkConfig',
    directory,
    '--release',
    '--app-file',
    path.join(directory, 'app.json'),
  );
}

test('config:check --release exits 0 and warns of a missing imprintUrl', () => {
  expect(runReleaseCheck('de.dzemat.app')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Warning: imprintUrl is missing'),
  });
});

test.each([
  ['org.munara.app', 'app.json: expo.android.package must not be a sample value'],
  [
    'de.dzemat-ulm.app',
    'app.json: expo.android.package must be a reversed domain name without hyphens',
  ],
])('config:check --release rejects the identifier %s', (identifier, expectedMessage) => {
  expect(runReleaseCheck(identifier)).toEqual({
    exitCode: 1,
    stdout: expect.not.stringContaining('is valid'),
    stderr: expect.stringContaining(expectedMessage),
  });
});
