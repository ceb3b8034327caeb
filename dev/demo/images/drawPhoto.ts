import type { SpotCategory } from '@meguricho/domain/catalog/spot';

import { createRandom, type Random } from '../createRandom';
import { BUILDINGS, type BuildingName } from './buildings';
import { createDemoImage, repeatShape, type DemoImage } from './demoImage';
import { SEASONS, SKIES, type Season, type SeasonName, type Sky } from './palettes';

const WIDTH = 1200;
const HEIGHT = 800;
const GROUND_Y = 625;

type Scene = [building: BuildingName, sky: keyof typeof SKIES];

/** Visits share these scenes, which keeps the number of files to render small. */
const SCENES: Record<SpotCategory, [Scene, ...Scene[]]> = {
  temple: [
    ['fiveStoreyPagoda', 'dawn'],
    ['hall', 'noon'],
    ['threeStoreyPagoda', 'dusk'],
    ['hall', 'night'],
    ['threeStoreyPagoda', 'noon'],
  ],
  shrine: [
    ['torii', 'noon'],
    ['shrine', 'dawn'],
    ['torii', 'dusk'],
  ],
  castle: [
    ['castle', 'noon'],
    ['castle', 'night'],
  ],
};

function drawSky(sky: Sky, random: Random): string {
  const stops = sky.gradient.map((color, index) => `<stop offset="${index * 0.35}" stop-color="${color}"/>`);
  const sunPosition = `cx="${random.pickItem([330, 860, 900])}" cy="${random.getNumber(220, 290)}"`;
  const stars = repeatShape(
    sky.hasStars ? 60 : 0,
    () => `<circle cx="${random.getNumber(0, WIDTH)}" cy="${random.getNumber(0, 360)}" r="1.6"/>`,
  );
  const clouds = repeatShape(4, (index) => {
    const position = `${index * 310 + random.getNumber(-60, 40)} ${random.getNumber(110, 320)}`;
    return `<path transform="translate(${position})" d="M0 0h170M70 20h170" stroke-width="20" stroke-linecap="round"/>`;
  });
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <g fill="${sky.sun}">${stars}<circle ${sunPosition} r="104" fill-opacity="0.16"/><circle ${sunPosition} r="68"/></g>
    <g stroke="#FFFFFF" stroke-opacity="0.2">${clouds}</g>`;
}

function drawRidge(color: string, baseY: number, random: Random): string {
  const step = random.getNumber(230, 320);
  let previousY = baseY;
  const curves = repeatShape(7, (index) => {
    const x = (index + 1) * step - 260;
    const y = baseY - (index % 2 === 0 ? random.getNumber(50, 130) : random.getNumber(-20, 20));
    const curve = `C${x - step * 0.55} ${previousY} ${x - step * 0.35} ${y} ${x} ${y}`;
    previousY = y;
    return curve;
  });
  return `<path d="M-260 ${baseY}${curves}V${HEIGHT}H-260Z" fill="${color}"/>`;
}

function drawCedars(sky: Sky, random: Random): string {
  return repeatShape(22, (index) => {
    const transform = `translate(${index * 57 + random.getNumber(-18, 18)} ${GROUND_Y + 4}) scale(${random.getNumber(0.6, 1.25)})`;
    return `<path transform="${transform}" d="M-30 0l18-34h-10l15-32h-7l14-38l14 38h-7l15 32h-10l18 34z" fill="${sky.ground}" fill-opacity="0.45"/>`;
  });
}

function drawTree(x: number, scale: number, sky: Sky, season: Season, random: Random): string {
  const foliage = repeatShape(110, () => {
    const angle = random.getNumber(0, Math.PI * 2);
    const distance = Math.sqrt(random.getNumber(0, 1));
    const position = `cx="${Math.cos(angle) * distance * 125}" cy="${Math.sin(angle) * distance * 66 - 178}"`;
    return `<circle ${position} r="${random.getNumber(9, 22)}" fill="${random.pickItem(season.foliage)}" fill-opacity="0.92"/>`;
  });
  return `<g transform="translate(${x} ${GROUND_Y + 6}) scale(${scale})">
    <path d="M-14 0q12-60-2-96l-52-56l8-6l56 48l6-66h10l2 72l48-48l7 7l-55 62q-8 40 4 83z" fill="${sky.roof}"/>${foliage}</g>`;
}

function drawPond(sky: Sky, season: Season, building: string, random: Random): string {
  const shoreY = GROUND_Y + 34;
  const ripples = repeatShape(
    16,
    () =>
      `<path d="M${random.getNumber(0, WIDTH)} ${random.getNumber(shoreY + 14, HEIGHT)}h${random.getNumber(40, 150)}"/>`,
  );
  return `<rect y="${shoreY}" width="${WIDTH}" height="${HEIGHT}" fill="${sky.water}"/>
    <g transform="translate(600 ${shoreY}) scale(1 -0.5)" opacity="0.3">${building}</g>
    <g stroke="#FFFFFF" stroke-opacity="0.35" stroke-width="3" stroke-linecap="round">${ripples}</g>
    <rect y="${GROUND_Y}" width="${WIDTH}" height="36" fill="${sky.ground}"/>
    <rect y="${GROUND_Y}" width="${WIDTH}" height="${season.hasSnow ? 20 : 0}" fill="#EEF3F9"/>`;
}

function drawParticles(season: Season, random: Random): string {
  return repeatShape(season.particleCount, () => {
    const transform = `translate(${random.getNumber(0, WIDTH)} ${random.getNumber(40, HEIGHT)}) rotate(${random.getNumber(0, 180)})`;
    const radius = random.getNumber(2, 4.5);
    return `<ellipse transform="${transform}" rx="${season.hasSnow ? radius : radius * 1.8}" ry="${radius}" fill="${season.particleColor}" fill-opacity="0.85"/>`;
  });
}

function drawScene([buildingName, skyName]: Scene, seasonName: SeasonName): DemoImage {
  const random = createRandom(`${buildingName}/${skyName}/${seasonName}`);
  const sky = SKIES[skyName];
  const season = SEASONS[seasonName];
  const building = BUILDINGS[buildingName](sky);
  const layers = [
    drawSky(sky, random),
    ...sky.ridges.map((color, index) => drawRidge(color, 440 + index * 80, random)),
    drawCedars(sky, random),
    drawPond(sky, season, building, random),
    drawTree(random.getNumber(70, 150), 1.25, sky, season, random),
    drawTree(random.getNumber(1040, 1130), random.getNumber(0.9, 1.3), sky, season, random),
    `<g transform="translate(600 ${GROUND_Y})">${building}</g>`,
    drawParticles(season, random),
  ];
  return createDemoImage(layers.join(''), `0 0 ${WIDTH} ${HEIGHT}`, 2040, 1360);
}

/** Any `sceneIndex` is valid: it wraps around the scenes of `category`. */
export function drawPhoto(category: SpotCategory, seasonName: SeasonName, sceneIndex: number): DemoImage {
  const scenes = SCENES[category];
  return drawScene(scenes[sceneIndex % scenes.length] ?? scenes[0], seasonName);
}
