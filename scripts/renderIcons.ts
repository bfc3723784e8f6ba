import path from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

import { InputError } from '@/lib/InputError';

import { listIcons } from './icons/listIcons';
import { loadLogo } from './icons/loadLogo';
import { measureLogo } from './icons/measureLogo';
import { renderIcon } from './icons/renderIcon';
import { runCommand } from './support/command';
import { saveFile } from './support/files';

interface Options {
  background?: string;
  outputDirectory: string;
}

const MIN_SHARP_RESOLUTION_PIXELS = 512;

function parseColorOption(text: string): string {
  if (!/^#?[\da-f]{6}$/i.test(text)) {
    throw new InvalidArgumentError('Expected a color such as FFFFFF.');
  }
  return `#${text.replace('#', '')}`;
}

function renderIcons(logoPath: string, { background, outputDirectory }: Options): void {
  const { fragment, resolutionPixels } = loadLogo(logoPath);
  const metrics = measureLogo(fragment);
  if (!metrics) throw new InputError(`${logoPath}: the image is empty or damaged`);

  const backgroundColor = background ?? metrics.backgroundColor;
  for (const icon of listIcons(fragment, { ...metrics, backgroundColor })) {
    const filePath = path.join(outputDirectory, icon.fileName);
    saveFile(filePath, renderIcon(icon));
    console.log(`Wrote ${filePath}`);
  }
  if (resolutionPixels < MIN_SHARP_RESOLUTION_PIXELS) {
    console.log(
      `Warning: ${logoPath} has only ${resolutionPixels} pixels on its longer side, so the icons are blurred. Use an SVG or a larger PNG.`,
    );
  }
}

runCommand(
  new Command('npm run icons:render --')
    .description("Renders the app's icons, its splash image and the logo in More.")
    .argument('[logo]', 'an SVG or PNG file', 'assets/minaret.svg')
    .option(
      '--background <color>',
      'the hexadecimal color behind a transparent logo',
      parseColorOption,
    )
    .option('--output-directory <directory>', 'an existing directory for the images', 'assets')
    .action(renderIcons),
);
