import { writeFileSync } from 'node:fs';
import { relative } from 'node:path';

import { readCatalogFiles } from '../lib/readCatalogFiles';
import { runCommand } from '../lib/runCommand';
import { formatSnapshot, SNAPSHOT_PATH } from '../lib/snapshotFile';

void runCommand(() => {
  const files = readCatalogFiles();
  writeFileSync(SNAPSHOT_PATH, formatSnapshot(files));
  console.log(
    `Wrote ${files.spots.length} spots and ${files.routes.length} routes to ${relative('.', SNAPSHOT_PATH)}`,
  );
});
