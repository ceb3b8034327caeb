import path from 'node:path';

import { GOSHUIN_TYPES } from '@meguricho/domain/visits/visit';
import { z } from 'zod';

import { getSpotId } from '../../catalog/lib/catalogIds';
import { readCsvRows } from '../../catalog/lib/readCsvRows';
import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';

const visitRowSchema = z.object({
  uid: z.string(),
  days_ago: z.coerce.number(),
  spot_key: z.string(),
  photo_count: z.coerce.number(),
  goshuin_type: z.enum([...GOSHUIN_TYPES, '']),
  inscription: z.string(),
  visibility: z.enum(['public', 'private']),
  note: z.string(),
});

export type VisitRow = ReturnType<typeof readVisitRows>[number];

/** Returns the rows of `visits.csv`, which lists each user's visits oldest first. */
export function readVisitRows() {
  const catalog = loadBundledCatalog();
  return readCsvRows(path.join(__dirname, 'visits.csv'), visitRowSchema).map((row) => {
    const spot = catalog.getSpot(getSpotId(row.spot_key));
    if (!spot) throw new Error(`spot_key "${row.spot_key}" in visits.csv is not in the catalogue`);
    return {
      uid: row.uid,
      daysAgo: row.days_ago,
      spotKey: row.spot_key,
      spot,
      photoCount: row.photo_count,
      goshuinType: row.goshuin_type,
      inscription: row.inscription,
      isPrivate: row.visibility === 'private',
      note: row.note,
    };
  });
}
