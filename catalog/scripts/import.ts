import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getPrefecture } from '@meguricho/domain/geography/prefectures';
import { parsePrefectureText } from '@meguricho/domain/importing/prefectureText';
import { countBy } from 'es-toolkit/array';

import { connectFirestore, TARGET_OPTIONS } from '../lib/connectFirestore';
import { readExistingSpots, writeImportedSpots } from '../lib/osm/importedSpots';
import { parseOverpassResponse, type OsmElement } from '../lib/osm/overpassResponse';
import { convertElements, skipDuplicates, type ImportPlan } from '../lib/osm/planImport';
import { readCatalogFiles } from '../lib/readCatalogFiles';
import { runCommand } from '../lib/runCommand';

const USAGE =
  'Usage: npm run catalog:import -- <file> [--prefecture <name or code>] [--dry-run] [--project <id>] [--emulator <host:port>]';

function parsePrefectureOption(text: string | undefined): number | null {
  if (text === undefined) return null;
  const prefectureCode = parsePrefectureText(text);
  if (prefectureCode === null)
    throw new Error(`--prefecture must be a name or a code from 1 to 47, received "${text}"`);
  return prefectureCode;
}

function readElements(path: string): OsmElement[] {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    return parseOverpassResponse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`Cannot import ${path}: ${error instanceof Error ? error.message : error}`, {
      cause: error,
    });
  }
}

function printPlan({ spots, skipped }: ImportPlan): void {
  for (const { osmId, name, category, prefectureCode, lat, lng } of spots) {
    console.log(`add ${osmId} ${name}: ${category}, ${getPrefecture(prefectureCode).nameEn}, ${lat},${lng}`);
  }
  for (const { osmId, name, reason, duplicateOf } of skipped) {
    const cause = duplicateOf ? `duplicate of ${duplicateOf.name} (${duplicateOf.id})` : reason;
    console.log(`skip ${osmId}${name ? ` ${name}` : ''}: ${cause}`);
  }
  console.log(`\n${spots.length} to add, ${skipped.length} skipped`);
  for (const [reason, count] of Object.entries(countBy(skipped, (element) => element.reason))) {
    console.log(`  ${count} ${reason}`);
  }
}

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...TARGET_OPTIONS,
      prefecture: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);

  const prefectureCode = parsePrefectureOption(values.prefecture);
  const elements = readElements(path);
  const firestore = values['dry-run'] && !values.project ? null : await connectFirestore(values);

  console.error(`Checking ${elements.length} elements against ${values.project ?? 'catalog/spots.csv'}`);
  const candidates = convertElements(elements, prefectureCode);
  const storedSpots = firestore ? await readExistingSpots(firestore, candidates.spots) : [];
  const plan = skipDuplicates(candidates, [...readCatalogFiles().spots, ...storedSpots]);
  printPlan(plan);

  if (!firestore || values['dry-run']) return console.log('Dry run: nothing was written');
  await writeImportedSpots(firestore, plan.spots, (writtenCount) =>
    console.error(`Written ${writtenCount}/${plan.spots.length}`),
  );
  console.log(`Added ${plan.spots.length} spots to ${values.project}`);
});
