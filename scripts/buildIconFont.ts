import { readFile, writeFile } from 'node:fs/promises';

import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Command } from 'commander';
import subsetFont from 'subset-font';

import { InputError } from '@/lib/InputError';
import currentGlyphs from '@/theme/iconGlyphs.json';

import { runCommand } from './support/command';

const SOURCE_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const FONT_PATH = 'assets/fonts/icons.ttf';
const GLYPHS_PATH = 'client/theme/iconGlyphs.json';

async function buildIconFont(addedNames: string[]): Promise<void> {
  const unknownName = addedNames.find((name) => !Object.hasOwn(allGlyphs, name));
  if (unknownName) throw new InputError(`Ionicons has no icon named "${unknownName}"`);

  const names = [...Object.keys(currentGlyphs), ...addedNames];
  const glyphs = Object.fromEntries(
    Object.entries(allGlyphs).filter(([name]) => names.includes(name)),
  );
  const sourceFont = await readFile(require.resolve(SOURCE_FONT));
  const font = await subsetFont(sourceFont, String.fromCodePoint(...Object.values(glyphs)));

  await writeFile(FONT_PATH, font);
  await writeFile(GLYPHS_PATH, `${JSON.stringify(glyphs, null, 2)}\n`);
  console.log(`Wrote ${FONT_PATH}: ${Object.keys(glyphs).length} icons, ${font.length} bytes`);
}

runCommand(
  new Command('npm run font:build --')
    .description(`Builds the subset of Ionicons that ${GLYPHS_PATH} lists.`)
    .argument('[names...]', 'Ionicons names to add to the list')
    .action(buildIconFont),
);
