import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createConfigDirectory } from '@test/staffCommands';

import { formatPngFragment, renderSvg } from './icons/renderSvg';

const SMALL_PNG = renderSvg('<circle cx="50" cy="50" r="40" fill="gold"/>', 64).asPng();

function runCommand(logoContent, ...options) {
  const directory = createConfigDirectory({}, { logo: logoContent });
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'scripts/renderIcons.ts',
      path.join(directory, 'logo'),
      '--output-directory',
      directory,
      ...options,
    ],
    { encoding: 'utf8' },
  );
  const imageNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.png'));
  return { exitCode: status, stdout, stderr, directory, imageNames };
}

describe('icons:render with a small PNG and --background', () => {
  let result;
  beforeAll(() => {
    result = runCommand(SMALL_PNG, '--background', '102030');
  });

  test('writes every image that app.json refers to', () => {
    const expectedNames = readFileSync('app.json', 'utf8').match(/[\w-]+\.png/g);

    expect(result).toMatchObject({
      exitCode: 0,
      imageNames: expect.arrayContaining(expectedNames),
    });
  });

  test('writes logo.png with a width of 192 pixels', () => {
    expect(readFileSync(path.join(result.directory, 'logo.png')).readUInt32BE(16)).toBe(192);
  });

  test('uses the given background', () => {
    const png = readFileSync(path.join(result.directory, 'logo.png'));

    expect(renderSvg(formatPngFragment(png), 192).pixels.toString('hex', 0, 3)).toBe('102030');
  });

  test('warns of the low resolution', () => {
    expect(result.stdout).toContain('has only 64 pixels');
  });
});

test.each([
  ['a JPEG', Buffer.from('ffd8ffe0', 'hex'), 'must be a PNG or an SVG file'],
  ['a truncated PNG', SMALL_PNG.subarray(0, 40), 'the image is empty or damaged'],
  [
    'an oversized PNG',
    Buffer.from('89504e470d0a1a0a0000000d494844520000271100000001', 'hex'),
    'a side has 10001 pixels',
  ],
])('icons:render rejects %s and writes nothing', (_, logoContent, expectedMessage) => {
  expect(runCommand(logoContent)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
    imageNames: [],
  });
});
