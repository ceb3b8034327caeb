import { randomUUID } from 'node:crypto';

import { type Route, routeSchema } from '@meguricho/domain/catalog/route';
import { type Spot, spotSchema } from '@meguricho/domain/catalog/spot';
import { type User, userSchema } from '@meguricho/domain/users/user';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import type { Goshuin, Visit, VisitContent, VisitImage } from '@meguricho/domain/visits/visit';

export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  const defaults = { name: '善通寺', category: 'temple', lat: 34.2251, lng: 133.7741, prefectureCode: 37 };
  return spotSchema.parse({ id: randomUUID(), ...defaults, ...overrides });
}

/** The sites follow the order of `siteSpotIds` unless `overrides` says otherwise. */
export function buildRoute(siteSpotIds: readonly string[], overrides: Partial<Route> = {}): Route {
  const spotIds = [...new Set(siteSpotIds)];
  return routeSchema.parse({
    id: randomUUID(),
    name: '讃岐霊場',
    kind: 'temples',
    region: 'shikoku',
    sites: siteSpotIds.map((spotId, index) => ({ spotId, orderNo: index + 1 })),
    spotIds,
    siteCount: spotIds.length,
    ...overrides,
  });
}

export function buildUser(overrides: Partial<User> = {}): User {
  return userSchema.parse({ id: randomUUID(), displayName: 'Aoi', ...overrides });
}

export function buildImage(overrides: Partial<VisitImage> = {}): VisitImage {
  return { id: randomUUID(), width: 1536, height: 2048, ...overrides };
}

export function buildGoshuin(overrides: Partial<Goshuin> = {}): Goshuin {
  return { ...buildImage(), type: 'handwritten', stampBookId: null, ...overrides };
}

export function buildVisitContent(spot: Spot, overrides: Partial<VisitContent> = {}): VisitContent {
  return {
    ...getVisitSpotFields(spot),
    visitDate: '2024-05-03',
    note: '',
    isPrivate: false,
    photos: [],
    goshuin: [],
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const savedAt = Date.UTC(2024, 4, 3);
  return {
    ...buildVisitContent(buildSpot()),
    id: randomUUID(),
    userId: randomUUID(),
    likeCount: 0,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...overrides,
  };
}
