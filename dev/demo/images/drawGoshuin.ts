import type { Spot, SpotCategory } from '@meguricho/domain/catalog/spot';
import { getPrefecture, getShortPrefectureName } from '@meguricho/domain/geography/prefectures';
import type { GoshuinType } from '@meguricho/domain/visits/visit';

import { createRandom, type Random } from '../createRandom';
import { createDemoImage, repeatShape, type DemoImage } from './demoImage';

export const BRUSH_FONT_FAMILY = 'Yuji Syuku';

const WIDTH = 480;
const HEIGHT = 680;
const INK = '#17140F';
const VERMILION = '#D8492C';
const GREETINGS: Record<SpotCategory, string> = { temple: '奉拝', shrine: '奉拝', castle: '登城記念' };

/** Writes `text` downwards from `top`, with the small irregularities of a brush. */
function drawColumn(text: string, x: number, top: number, fontSize: number, random: Random): string {
  return [...text]
    .map((character, index) => {
      const position = `${x + random.getNumber(-0.03, 0.03) * fontSize} ${top + (index + 0.5) * fontSize}`;
      return `<text transform="translate(${position}) rotate(${random.getNumber(-4, 1)})" y="${fontSize * 0.37}" font-size="${fontSize}" stroke-width="${fontSize * 0.014}">${character}</text>`;
    })
    .join('');
}

/** Seal text reads from the right column to the left. */
function drawSquareSeal(text: string, size: number, random: Random): string {
  const half = size / 2;
  const fontSize = size * 0.43;
  return `<g fill="none"><rect x="${-half}" y="${-half}" width="${size}" height="${size}" rx="${size * 0.03}" stroke-width="${size * 0.03}"/>
      <rect x="${-half * 0.9}" y="${-half * 0.9}" width="${size * 0.9}" height="${size * 0.9}" stroke-width="${size * 0.008}"/></g>
    ${drawColumn(text.slice(0, 2), fontSize / 2, -fontSize, fontSize, random)}
    ${drawColumn(text.slice(2), -fontSize / 2, -fontSize, fontSize, random)}`;
}

function drawCrest(petalCount: number): string {
  const petalWidth = 250 / petalCount;
  const petals = repeatShape(
    petalCount,
    (index) =>
      `<path transform="rotate(${(index * 360) / petalCount})" d="M0-24C${-petalWidth} -56 ${-petalWidth} -92 0-98C${petalWidth} -92 ${petalWidth} -56 0-24Z"/>`,
  );
  return `<circle r="114" fill="none" stroke-width="11"/><g stroke="none">${petals}<circle r="16"/></g>`;
}

function drawCenterSeal(category: SpotCategory, random: Random): string {
  if (category === 'castle') return drawCrest(random.pickItem([5, 6, 8]));
  if (category === 'shrine') return drawSquareSeal('神璽之印', 236, random);
  const seal = drawSquareSeal('佛法僧宝', 236, random);
  return random.pickItem([
    seal,
    seal,
    `<g transform="scale(0.8)">${seal}</g><circle r="146" fill="none" stroke-width="7"/>`,
  ]);
}

function drawPaper(type: GoshuinType, random: Random): string {
  const color =
    type === 'preprinted'
      ? random.pickItem(['#F9E6E6', '#E8F0E2', '#E4ECF5', '#F8EDCB', '#EEE6F3'])
      : random.pickItem(['#FBF7EC', '#FCF9F1', '#F9F3E3']);
  const getPosition = () => `${random.getNumber(0, WIDTH)} ${random.getNumber(0, HEIGHT)}`;
  const fibres = repeatShape(
    70,
    () => `<path d="M${getPosition()}q${random.getNumber(-14, 14)} 8 ${random.getNumber(-22, 22)} 18"/>`,
  );
  const goldLeaf = repeatShape(
    type === 'preprinted' ? 46 : 0,
    () =>
      `<path transform="translate(${getPosition()}) rotate(${random.getNumber(0, 90)}) scale(${random.getNumber(0.5, 1.6)})" d="M0 0h7l1 6l-7 2z"/>`,
  );
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>
    <g fill="none" stroke="#B9A77E" stroke-opacity="0.16">${fibres}</g><g fill="#D9B04A" fill-opacity="0.6">${goldLeaf}</g>`;
}

/** `inscription` is the large central text, such as a temple's principal image. Empty means the spot's name. */
export function drawGoshuin(spot: Spot, type: GoshuinType, inscription: string): DemoImage {
  const random = createRandom(`${spot.id}/${type}`);
  const centerText = inscription || spot.name;
  const signature = inscription ? spot.name : getShortPrefectureName(getPrefecture(spot.prefectureCode));
  const fontSize = Math.min(164, 570 / centerText.length);
  const stampSeal = (x: number, y: number, seal: string) =>
    `<g transform="translate(${x} ${y}) rotate(${random.getNumber(-3, 3)})">${seal}</g>`;

  const body = `${drawPaper(type, random)}<g font-family="${BRUSH_FONT_FAMILY}" text-anchor="middle">
    <g fill="${VERMILION}" stroke="${VERMILION}" opacity="0.8">
      ${stampSeal(WIDTH / 2, HEIGHT / 2, drawCenterSeal(spot.category, random))}
      ${stampSeal(412, 84, `<g transform="scale(0.36)">${drawCrest(16)}</g>`)}
      ${stampSeal(72, 604, drawSquareSeal('参拝之證', 76, random))}
    </g>
    <g fill="${INK}" stroke="${INK}" stroke-linejoin="round">
      ${drawColumn(centerText, WIDTH / 2, (HEIGHT - fontSize * centerText.length) / 2, fontSize, random)}
      ${drawColumn(GREETINGS[spot.category], 408, 62, 54, random)}
      ${drawColumn(signature, 70, 596 - signature.length * 46, 46, random)}
    </g></g>`;
  return createDemoImage(body, `0 0 ${WIDTH} ${HEIGHT}`, 1446, 2048);
}
