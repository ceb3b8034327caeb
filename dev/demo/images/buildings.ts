import { repeatShape } from './demoImage';
import type { Sky } from './palettes';

// Each building stands on the origin and rises towards negative y.

const GOLD = '#E2B43C';

function drawBlock(halfWidth: number, bottom: number, height: number, fill: string, centerX = 0): string {
  return `<rect x="${centerX - halfWidth}" y="${bottom - height}" width="${halfWidth * 2}" height="${height}" fill="${fill}"/>`;
}

function drawRoof(sky: Sky, halfWidth: number, ridgeHalfWidth: number, eave: number, height: number): string {
  const tip = eave - 16;
  const top = eave - height;
  const bend = ridgeHalfWidth + (halfWidth - ridgeHalfWidth) * 0.3;
  const outline = `M${-halfWidth} ${tip} Q${-bend} ${tip - 2} ${-ridgeHalfWidth} ${top} H${ridgeHalfWidth} Q${bend} ${tip - 2} ${halfWidth} ${tip}
    Q${halfWidth - 8} ${eave} ${halfWidth - 44} ${eave + 2} H${44 - halfWidth} Q${8 - halfWidth} ${eave} ${-halfWidth} ${tip}Z`;
  return `<path d="${outline}" fill="${sky.roof}"/>`;
}

function drawTimberStorey(
  sky: Sky,
  halfWidth: number,
  bottom: number,
  height: number,
  bayCount: number,
): string {
  const bayWidth = (halfWidth * 2) / bayCount;
  return (
    drawBlock(halfWidth, bottom, height, sky.wall) +
    drawBlock(bayWidth / 2, bottom, height, sky.window) +
    drawBlock(halfWidth + 8, bottom - height + 15, 15, sky.timber) +
    drawBlock(halfWidth + 14, bottom - 9, 4, sky.timber) +
    repeatShape(bayCount + 1, (index) =>
      drawBlock(4, bottom, height, sky.timber, index * bayWidth - halfWidth),
    )
  );
}

function drawSteps(sky: Sky, halfWidth: number): string {
  return drawBlock(halfWidth + 18, 4, 14, sky.stone) + drawBlock(halfWidth, -9, 12, sky.stone);
}

function drawLantern(sky: Sky, x: number): string {
  return `<g transform="translate(${x} 2)" fill="${sky.stone}">
    <path d="M-20 0h40l-6-10h-8v-36h10l4-8h-8v-20h-24v20h-8l4 8h10v36h-8z"/>
    <path d="M-27-72q20-6 27-20q7 14 27 20z"/><circle cy="-95" r="5"/>
    <rect x="-6" y="-70" width="12" height="13" fill="#FAD36B"/></g>`;
}

function drawPagoda(sky: Sky, storeyCount: number): string {
  const storeyHeight = 340 / storeyCount;
  const top = -20 - 340;
  const storeys = repeatShape(storeyCount, (index) => {
    const bottom = -20 - index * storeyHeight;
    const halfWidth = 30 + storeyHeight * 0.42 - index * 6;
    const ridgeHalfWidth = index === storeyCount - 1 ? 8 : halfWidth - 8;
    return (
      drawTimberStorey(sky, halfWidth, bottom, storeyHeight * 0.6, 3) +
      drawRoof(sky, halfWidth + 74, ridgeHalfWidth, bottom - storeyHeight * 0.58, storeyHeight * 0.46 + 4)
    );
  });
  const finial =
    drawBlock(2.5, top, 88, GOLD) +
    repeatShape(7, (index) => drawBlock(11 - index, top - 14 - index * 8, 4, GOLD));
  return `${drawSteps(sky, 100)}${finial}${storeys}<circle cy="${top - 90}" r="6" fill="${GOLD}"/>`;
}

function drawHall(sky: Sky): string {
  return (
    drawSteps(sky, 215) +
    drawTimberStorey(sky, 185, -20, 105, 5) +
    drawRoof(sky, 280, 145, -122, 58) +
    drawTimberStorey(sky, 135, -180, 52, 5) +
    drawRoof(sky, 245, 105, -230, 112) +
    drawBlock(116, -338, 12, sky.roof) +
    `<path d="M-116-350q-4-22 12-28q-2 16 12 28zM116-350q4-22-12-28q2 16-12 28z" fill="${GOLD}"/>` +
    drawLantern(sky, -290) +
    drawLantern(sky, 290)
  );
}

function drawTorii(sky: Sky): string {
  return `<g fill="${sky.timber}">
      <path d="M-146 4l16-320h32l-10 320zM146 4l-16-320h-32l10 320z"/>
      <path d="M-205-342q205 34 410 0l-10 30q-195 24-390 0z"/>
      <rect x="-186" y="-252" width="372" height="27"/></g>
    <g fill="${sky.roof}">
      <path d="M-228-368q228 46 456 0l-12 27q-216 36-432 0z"/>
      <path d="M-151 6l2-44h44l1 44zM151 6l-2-44h-44l-1 44z"/></g>
    <rect x="-19" y="-308" width="38" height="62" fill="${sky.roof}" stroke="${GOLD}" stroke-width="4"/>
    ${drawLantern(sky, -235)}${drawLantern(sky, 235)}`;
}

function drawShrine(sky: Sky): string {
  const streamers = repeatShape(
    4,
    (index) => `<path d="M${index * 50 - 79} -104h9l-4 10h7l-5 12h6l-8 15l1-12h-7l4-12h-6z" fill="#FFFFFF"/>`,
  );
  return (
    drawSteps(sky, 190) +
    drawTimberStorey(sky, 160, -20, 125, 3) +
    drawRoof(sky, 262, 150, -142, 135) +
    repeatShape(5, (index) => `<circle cx="${index * 48 - 96}" cy="-292" r="10" fill="${GOLD}"/>`) +
    drawBlock(168, -272, 14, sky.roof) +
    `<path d="M-166-272l44-72M-122-272l-44-72M166-272l-44-72M122-272l44-72" stroke="${sky.roof}" stroke-width="10"/>
    <path d="M-96-158q62-22 96-84q34 62 96 84z" fill="${sky.timber}" stroke="${GOLD}" stroke-width="4"/>
    <circle cy="-188" r="11" fill="${GOLD}"/>${streamers}
    <path d="M-120-124q120 36 240 0" fill="none" stroke="#D8B978" stroke-width="15" stroke-linecap="round"/>` +
    drawLantern(sky, -275) +
    drawLantern(sky, 275)
  );
}

function drawCastle(sky: Sky): string {
  const storeys = repeatShape(4, (index) => {
    const bottom = -96 - index * 78;
    const halfWidth = 150 - index * 30;
    const windowCount = 7 - index;
    const windowSpacing = (halfWidth * 2) / (windowCount + 1);
    const gable = `<path d="M-52 ${bottom - 54}q34-12 52-40q18 28 52 40z" fill="${sky.wall}" stroke="${sky.roof}" stroke-width="8" stroke-linejoin="round"/>`;
    const storey =
      drawBlock(halfWidth, bottom, 50, sky.wall) +
      repeatShape(windowCount, (column) =>
        drawBlock(5, bottom - 16, 17, sky.window, (column + 1) * windowSpacing - halfWidth),
      ) +
      drawRoof(sky, halfWidth + 50, halfWidth - 24, bottom - 47, index === 3 ? 54 : 33);
    return index % 2 === 0 ? `${storey}<g transform="translate(0 6)">${gable}</g>` : storey;
  });
  const masonry = repeatShape(
    4,
    (row) =>
      `<path d="M${row * 13 - 204} ${-18 - row * 20}H${204 - row * 13}" stroke-dasharray="${30 + row * 5} 7"/>`,
  );
  return `<path d="M-232 4q58-36 74-100h316q16 64 74 100z" fill="${sky.stone}"/>
    <g stroke="${sky.roof}" stroke-width="2" opacity="0.3">${masonry}</g>${storeys}
    <path d="M-37-430q-5-18 9-23q-2 13 9 23zM37-430q5-18-9-23q2 13-9 23z" fill="${GOLD}"/>`;
}

export const BUILDINGS = {
  fiveStoreyPagoda: (sky: Sky) => drawPagoda(sky, 5),
  threeStoreyPagoda: (sky: Sky) => drawPagoda(sky, 3),
  hall: drawHall,
  torii: drawTorii,
  shrine: drawShrine,
  castle: drawCastle,
};
export type BuildingName = keyof typeof BUILDINGS;
