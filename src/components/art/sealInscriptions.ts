import type { RouteKind } from '@meguricho/domain/catalog/route';
import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Rank } from '@meguricho/domain/progress/rank';

// After changing an inscription, run `npm run artwork` to trace its characters.

export const VISIT_INSCRIPTIONS: Record<SpotCategory, string> = {
  shrine: '参拝',
  temple: '参拝',
  castle: '登城',
};

export const RANK_INSCRIPTIONS: Record<Rank['code'], string> = {
  beginner: '初心',
  traveller: '旅人',
  pilgrim: '巡礼',
  devotee: '篤信',
  sage: '賢者',
  master: '達人',
};

export const ROUTE_INSCRIPTIONS: Record<RouteKind, string> = {
  henro: '遍路',
  kannon: '観音',
  seven_gods: '七福',
  shrines: '巡社',
  temples: '巡寺',
  castles: '名城',
  fudo: '不動',
  thirteen_buddhas: '十三仏',
  jizo: '地蔵',
  yakushi: '薬師',
  mixed: '巡拝',
};

export const COUNT_INSCRIPTIONS: Record<number, string> = {
  1: '初',
  10: '十',
  50: '五十',
  100: '百',
  300: '三百',
  500: '五百',
  1000: '千',
};

export const OTHER_INSCRIPTIONS = {
  allPrefectures: '全国',
  routeComplete: '結願',
  app: '巡',
  premium: '特別',
};
