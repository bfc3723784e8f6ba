import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BERLIN_MOSQUE_JSON } from './createTestConfig';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'munara-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Returns a new directory with a mosque.json and the given other files. */
export function createConfigDirectory(overrides = {}, files: Record<string, string | Buffer> = {}) {
  const directory = mkdtempSync(path.join(temporaryDirectory, 'config-'));
  const mosqueText = JSON.stringify({ ...BERLIN_MOSQUE_JSON, ...overrides });
  for (const [fileName, content] of Object.entries({ 'mosque.json': mosqueText, ...files })) {
    writeFileSync(path.join(directory, fileName), content);
  }
  return directory;
}

export function runStaffCommand(scriptName: string, configDirectory: string, ...options: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      `scripts/${scriptName}.ts`,
      '--config-directory',
      configDirectory,
      ...options,
    ],
    { encoding: 'utf8', env: { ...process.env, FORCE_COLOR: '0' } },
  );
  return { exitCode: status, stdout: stdout.trim(), stderr: stderr.trim() };
}
