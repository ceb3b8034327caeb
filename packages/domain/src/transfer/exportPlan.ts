import type { Catalog } from '../catalog/catalog';
import type { User } from '../users/user';
import { compareNewestFirst } from '../visits/compareNewestFirst';
import type { Bookmark, RouteCircuit, StampBook } from '../visits/ownedDocuments';
import type { Visit, VisitImage } from '../visits/visit';
import { formatVisitsCsv } from './exportCsv';

const EXPORT_FORMAT_VERSION = 1;
const MAX_FILE_NAME_PART_LENGTH = 40;

export interface ExportSource {
  profile: Pick<User, 'displayName'>;
  visits: readonly Visit[];
  bookmarks: readonly Bookmark[];
  stampBooks: readonly StampBook[];
  routeCircuits: readonly RouteCircuit[];
  catalog: Pick<Catalog, 'getSpot' | 'getRoute'>;
}

export interface ExportImage {
  /** The path inside the archive. */
  path: string;
  visitId: string;
  imageId: string;
}

export interface ExportPlan {
  csv: string;
  json: string;
  images: ExportImage[];
}

/** Keeps only the characters that every file system accepts. */
function toFileNamePart(spotName: string): string {
  return [...spotName]
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .join('')
    .replace(/[\\/:*?"<>|.\s]|[^ -\uFFFF]/g, '_');
}

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Lists the archive's contents, oldest visit first. Media URLs are left out: they open without signing in. */
export function planExport(source: ExportSource, exportedAt: Date): ExportPlan {
  const { profile, bookmarks, stampBooks, routeCircuits, catalog } = source;
  const visits = [...source.visits].sort(compareNewestFirst).reverse();
  const stampBookIds = new Set<string | null>(stampBooks.map(({ id }) => id));
  const images: ExportImage[] = [];

  function describeSpot(spotId: string) {
    const spot = catalog.getSpot(spotId);
    return { id: spotId, name: spot?.name, nameEn: spot?.nameEn, lat: spot?.lat, lng: spot?.lng };
  }

  const visitRecords = visits.map((visit, visitIndex) => {
    const spot = describeSpot(visit.spotId);
    // The visit's number keeps two visits to one place on one day apart.
    const visitNumber = String(visitIndex + 1).padStart(4, '0');
    const baseName = `${visitNumber}_${visit.visitDate}_${toFileNamePart(spot.name ?? visit.category)}`;

    function addImage(directory: string, { id, width, height }: VisitImage, imageIndex: number) {
      const path = `${directory}/${baseName}_${imageIndex + 1}.jpg`;
      images.push({ path, visitId: visit.id, imageId: id });
      return { file: path, width, height };
    }

    return {
      id: visit.id,
      date: visit.visitDate,
      spot: { ...spot, category: visit.category, prefectureCode: visit.prefectureCode },
      note: visit.note,
      isPrivate: visit.isPrivate,
      createdAt: toIsoTime(visit.createdAt),
      photos: visit.photos.map((photo, index) => addImage('photos', photo, index)),
      goshuin: visit.goshuin.map((goshuin, index) => ({
        ...addImage('goshuin', goshuin, index),
        type: goshuin.type,
        stampBookId: stampBookIds.has(goshuin.stampBookId) ? goshuin.stampBookId : null,
      })),
    };
  });

  const document = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    displayName: profile.displayName,
    visits: visitRecords,
    stampBooks: stampBooks.map(({ id, name, createdAt }) => ({ id, name, createdAt: toIsoTime(createdAt) })),
    bookmarks: bookmarks.map(({ spotId, createdAt }) => ({
      spot: describeSpot(spotId),
      createdAt: toIsoTime(createdAt),
    })),
    routeCircuits: routeCircuits.map(({ routeId, startDate, direction }) => ({
      route: { id: routeId, name: catalog.getRoute(routeId)?.name },
      startDate,
      direction,
    })),
  };

  return { csv: formatVisitsCsv(visits, catalog.getSpot), json: JSON.stringify(document, null, 2), images };
}
