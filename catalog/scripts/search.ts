import { searchSpots } from '@meguricho/domain/search/spotSearch';

import { loadBundledCatalog } from '../../src/services/catalog/bundledCatalog';
import { runCommand } from '../lib/runCommand';

void runCommand(() => {
  const queries = process.argv.slice(2);
  if (queries.length === 0) throw new Error('Usage: npm run -s catalog:search -- <query>...');

  for (const query of queries) {
    const results = searchSpots(loadBundledCatalog(), query).map(({ spot }) => ({
      name: spot.name,
      prefectureCode: spot.prefectureCode,
    }));
    console.log(JSON.stringify({ query, results }));
  }
});
