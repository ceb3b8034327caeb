// Cuts the Ionicons font (MIT) down to the icons that the source names. The whole font is 390 kB.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const VENDOR_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_DIRECTORIES = ['src', 'dev/controls'];

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => path.join(directory, filePath));
}

async function generateIconFont(): Promise<void> {
  const source = SOURCE_DIRECTORIES.flatMap(listSourceFiles).map((filePath) =>
    readFileSync(filePath, 'utf8'),
  );
  const stringLiterals = new Set(source.join('\n').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphMapPath = require.resolve(`${VENDOR_DIRECTORY}/glyphmaps/Ionicons.json`);
  const glyphMap: Record<string, number> = JSON.parse(readFileSync(glyphMapPath, 'utf8'));
  // Some components append `-outline` to a name.
  const glyphs = Object.entries(glyphMap).filter(
    ([name]) => stringLiterals.has(name) || stringLiterals.has(name.replace(/-outline$/, '')),
  );

  const font = readFileSync(require.resolve(`${VENDOR_DIRECTORY}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'truetype' }));
  writeFileSync('assets/icons.generated.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
  console.log(`Wrote ${glyphs.length} icons to assets/icons.ttf`);
}

void generateIconFont();
