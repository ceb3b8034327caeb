import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getSpotId } from '../lib/catalogIds';

const SCRIPT_PATH = join(__dirname, '../scripts/import.ts');
const SHRINE_TAGS = { amenity: 'place_of_worship', religion: 'shinto', name: '若宮神社' };
const TEMPLE_TAGS = { amenity: 'place_of_worship', religion: 'buddhist', name: '善通寺' };

const directory = mkdtempSync(join(tmpdir(), 'meguricho-import-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runDryRun(response: object) {
  const path = join(directory, 'response.json');
  writeFileSync(path, JSON.stringify(response));
  const args = ['--import', 'tsx', SCRIPT_PATH, path, '--prefecture', 'Kagawa', '--dry-run'];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

it('prints what it would add and skip in a dry run, without a project', () => {
  const { status, stdout } = runDryRun({
    elements: [
      { type: 'node', id: 1, lat: 34.25, lon: 133.95, tags: SHRINE_TAGS },
      { type: 'way', id: 2, center: { lat: 34.2255, lon: 133.7745 }, tags: TEMPLE_TAGS },
      { type: 'node', id: 3, lat: 34.3, lon: 134, tags: { historic: 'castle' } },
    ],
  });

  expect(stdout.trimEnd().split('\n')).toEqual([
    'add node/1 若宮神社: shrine, Kagawa, 34.25,133.95',
    'skip node/3: unnamed',
    `skip way/2 善通寺: duplicate of 善通寺 (${getSpotId('kagawa-zentsu-ji')})`,
    '',
    '1 to add, 2 skipped',
    '  1 unnamed',
    '  1 duplicate',
    'Dry run: nothing was written',
  ]);
  expect(status).toBe(0);
});

it('exits with 1 and names the file when it is not an Overpass response', () => {
  const { status, stderr } = runDryRun({ type: 'FeatureCollection' });

  expect(stderr).toContain('response.json: Expected an Overpass JSON response');
  expect(status).toBe(1);
});
