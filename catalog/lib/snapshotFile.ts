import { join } from 'node:path';

import { encodeCatalogSnapshot, type CatalogContent } from '@meguricho/domain/catalog/snapshot';

export const SNAPSHOT_PATH = join(__dirname, '../../src/services/catalog/catalog.generated.json');

/** Writes one spot or route a line, so that a diff shows which ones changed. */
export function formatSnapshot(content: CatalogContent): string {
  const { spots, routes } = encodeCatalogSnapshot(content);
  const formatLines = (items: readonly unknown[]) => items.map((item) => JSON.stringify(item)).join(',\n');
  return `{"spots":[\n${formatLines(spots)}\n],"routes":[\n${formatLines(routes)}\n]}\n`;
}
