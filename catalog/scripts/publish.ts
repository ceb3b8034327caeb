import { parseArgs } from 'node:util';

import { connectFirestore, TARGET_OPTIONS } from '../lib/connectFirestore';
import { publishCatalog } from '../lib/publishCatalog';
import { readCatalogFiles } from '../lib/readCatalogFiles';
import { runCommand } from '../lib/runCommand';

void runCommand(async () => {
  const { values } = parseArgs({ options: TARGET_OPTIONS });
  const files = readCatalogFiles();
  const firestore = await connectFirestore(values);

  console.log(
    `Publishing ${files.spots.length} spots and ${files.routes.length} routes to ${values.project}`,
  );
  const report = await publishCatalog(firestore, files);
  for (const { path, fields } of report.conflicts) {
    console.log(
      `${path}: ${fields.join(', ')} changed in both the files and the console; the console's value stays`,
    );
  }
  console.log(
    `${report.createdCount} created, ${report.updatedCount} updated, ${report.unchangedCount} unchanged`,
  );
});
