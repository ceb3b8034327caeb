import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { getBoundingViewport } from '@meguricho/domain/map/viewport';
import { z } from 'zod';

const pointSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation', 'area']),
  id: z.int(),
  ...pointSchema.partial().shape,
  center: pointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  nodes: z.array(z.int()).default([]),
  members: z.array(z.object({ type: z.string(), ref: z.int() })).default([]),
  tags: z.record(z.string(), z.string()).optional(),
});
type RawElement = z.infer<typeof elementSchema>;

const responseSchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

export type OsmTags = Partial<Record<string, string>>;

export interface OsmElement {
  /** For example `way/1213037094`. */
  osmId: string;
  tags: OsmTags;
  coordinates: Coordinates | null;
}

function getOwnPoints({ lat, lon, center, bounds }: RawElement): Coordinates[] {
  if (lat !== undefined && lon !== undefined) return [{ lat, lng: lon }];
  if (center) return [{ lat: center.lat, lng: center.lon }];
  if (!bounds) return [];
  return [
    { lat: bounds.minlat, lng: bounds.minlon },
    { lat: bounds.maxlat, lng: bounds.maxlon },
  ];
}

function parseResponse(json: string): RawElement[] {
  const result = responseSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `Expected an Overpass JSON response; at ${issue?.path.join('.') || 'the top level'}: ${issue?.message}`,
    );
  }
  // Overpass answers a timeout with status 200, a remark and whatever it had found by then.
  if (result.data.remark?.includes('error'))
    throw new Error(`The response is incomplete: ${result.data.remark}`);
  return result.data.elements;
}

/** Returns the tagged elements. A way or relation without a `center` takes the centre of its nodes in the response. */
export function parseOverpassResponse(json: string): OsmElement[] {
  const rawElements = parseResponse(json);
  const elementsById = new Map(rawElements.map((element) => [`${element.type}/${element.id}`, element]));

  function collectPoints(element: RawElement | undefined): Coordinates[] {
    if (!element) return [];
    const ownPoints = getOwnPoints(element);
    if (ownPoints.length > 0) return ownPoints;

    // Relations can contain each other, so nested ones are not followed.
    const members = element.members.filter(({ type }) => type !== 'relation');
    const childIds = [
      ...element.nodes.map((id) => `node/${id}`),
      ...members.map(({ type, ref }) => `${type}/${ref}`),
    ];
    return childIds.flatMap((childId) => collectPoints(elementsById.get(childId)));
  }

  return rawElements.flatMap((element) => {
    if (!element.tags) return [];
    const points = collectPoints(element);
    const center = points.length > 0 ? getBoundingViewport(points) : null;
    const coordinates = center && { lat: Number(center.lat.toFixed(6)), lng: Number(center.lng.toFixed(6)) };
    return { osmId: `${element.type}/${element.id}`, tags: element.tags, coordinates };
  });
}
