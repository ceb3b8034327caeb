import { z } from 'zod';

import { REGIONS } from '../geography/prefectures';

export const ROUTE_KINDS = [
  'henro',
  'kannon',
  'seven_gods',
  'shrines',
  'temples',
  'castles',
  'fudo',
  'thirteen_buddhas',
  'jizo',
  'yakushi',
  'mixed',
] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

export const ROUTE_REGIONS = [...REGIONS, 'nationwide'] as const;
export type RouteRegion = (typeof ROUTE_REGIONS)[number];

export const routeSiteSchema = z.object({
  spotId: z.string().min(1),
  orderNo: z.int().min(1),
  /** The official number, deity or rank. Empty where the route has none. */
  label: z.string().default(''),
  labelEn: z.string().default(''),
});
export type RouteSite = z.infer<typeof routeSiteSchema>;

export const routeSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  nameKana: z.string().nullable().default(null),
  nameEn: z.string().nullable().default(null),
  aliases: z.array(z.string()).default([]),
  kind: z.enum(ROUTE_KINDS),
  region: z.enum(ROUTE_REGIONS),
  isNumbered: z.boolean().default(false),
  descriptionJa: z.string().default(''),
  descriptionEn: z.string().default(''),
  /** Stops sorted by `orderNo`. One spot can be listed more than once. */
  sites: z.array(routeSiteSchema).default([]),
  /** The distinct spots among `sites`. */
  spotIds: z.array(z.string()).default([]),
  /** Length of `spotIds`. */
  siteCount: z.int().default(0),
  isArchived: z.boolean().default(false),
});
export type Route = z.infer<typeof routeSchema>;
