// Traces the seal characters from Yuji Syuku (SIL OFL 1.1) and renders the app icon and splash image.
import { readFileSync, writeFileSync } from 'node:fs';

import { getShortPrefectureName, PREFECTURES } from '@meguricho/domain/geography/prefectures';
import { Resvg } from '@resvg/resvg-js';
import { parse } from 'opentype.js';

import { BUILDING_PATHS } from '../../src/components/art/buildingPaths';
import * as inscriptions from '../../src/components/art/sealInscriptions';

const NAVY = '#1A2845';
const GOLD = '#ECB613';
const CREAM = '#F6F3EB';
const VERMILION = '#C23B22';
const GLYPH_BOX_SIZE = 200;

const fontPath = require.resolve('@expo-google-fonts/yuji-syuku/400Regular/YujiSyuku_400Regular.ttf');
const font = parse(new Uint8Array(readFileSync(fontPath)).buffer);

function traceGlyph(character: string): string {
  return font.getPath(character, 0, GLYPH_BOX_SIZE * 0.87, GLYPH_BOX_SIZE).toPathData(0);
}

function writeSealGlyphs() {
  const texts = [
    ...PREFECTURES.map(getShortPrefectureName),
    ...Object.values(inscriptions).flatMap(Object.values),
  ];
  const characters = [...new Set(texts.join(''))].sort();
  const glyphs = Object.fromEntries(characters.map((character) => [character, traceGlyph(character)]));
  writeFileSync('src/components/art/sealGlyphs.generated.json', `${JSON.stringify(glyphs, null, 1)}\n`);
}

/** A torii on a paper disc inside a gold route of eight stops, in a 1024 x 1024 box. */
function drawEmblem(scale: number): string {
  const stops = Array.from(
    { length: 8 },
    (_, index) => `<circle cy="-384" r="30" fill="${GOLD}" transform="rotate(${index * 45})"/>`,
  );
  return `<g transform="translate(512 512) scale(${scale})">
    <circle r="384" fill="none" stroke="${GOLD}" stroke-width="14"/>${stops.join('')}
    <circle r="316" fill="${CREAM}"/>
    <path d="${BUILDING_PATHS.shrine}" fill="${VERMILION}" fill-rule="evenodd" transform="translate(-226 -226) scale(9.4)"/>
  </g>`;
}

function writePng(path: string, content: string, background?: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  writeFileSync(path, new Resvg(svg, { background }).render().asPng());
}

writeSealGlyphs();
writePng('assets/icon.png', drawEmblem(1), NAVY);
// Android masks an adaptive icon to its central 66%.
writePng('assets/adaptive-icon.png', drawEmblem(0.7));
writePng('assets/splash.png', drawEmblem(1.2));
