import { createConfigDirectory, runStaffCommand } from '@test/staffCommands';

test('config:check exits 0 for a valid config', () => {
  expect(runStaffCommand('checkConfig', createConfigDirectory())).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('is valid'),
  });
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

test('config:check --release refuses the documentation IBAN', () => {
  const directory = createConfigDirectory({
    bankAccount: { holder: 'Test', iban: 'DE89 3704 0044 0532 0130 00' },
  });

  expect(runStaffCommand('checkConfig', directory, '--release')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('bankAccount.iban must not be a sample value'),
  });
});
