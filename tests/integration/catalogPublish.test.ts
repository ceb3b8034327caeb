import type { Route } from '@meguricho/domain/catalog/route';

import { readExistingSpots, writeImportedSpots } from '../../catalog/lib/osm/importedSpots';
import { skipDuplicates } from '../../catalog/lib/osm/planImport';
import { publishCatalog } from '../../catalog/lib/publishCatalog';
import type { SourcedSpot } from '../../catalog/lib/readCatalogFiles';
import { buildRoute } from '../support/builders';
import { buildSourcedSpot, createCatalogProject } from '../support/catalogProject';

const spot = buildSourcedSpot();
const otherSpot = buildSourcedSpot({ name: '甲山寺' });
const route = buildRoute([spot.id, otherSpot.id]);

async function publishProject() {
  const { adminFirestore } = createCatalogProject();
  await publishCatalog(adminFirestore, { spots: [spot, otherSpot], routes: [route] });
  return {
    spotReference: adminFirestore.doc(`spots/${spot.id}`),
    routeSites: adminFirestore.collection(`routes/${route.id}/routeSites`),
    publishAgain: (spotChanges: Partial<SourcedSpot> = {}, changedRoute: Route = route) =>
      publishCatalog(adminFirestore, {
        spots: [{ ...spot, ...spotChanges }, otherSpot],
        routes: [changedRoute],
      }),
  };
}

describe('publishing again', () => {
  it('writes nothing when nothing changed', async () => {
    const { publishAgain } = await publishProject();

    expect(await publishAgain()).toEqual({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
      conflicts: [],
    });
  });

  it('applies a change in the files and keeps a console edit of another field', async () => {
    const { spotReference, publishAgain } = await publishProject();
    await spotReference.update({ name: '総本山善通寺' });

    await publishAgain({ nameEn: 'Zentsū-ji' });

    expect((await spotReference.get()).data()).toMatchObject({ name: '総本山善通寺', nameEn: 'Zentsū-ji' });
  });

  it('keeps the console’s value and reports a field that changed in both', async () => {
    const { spotReference, publishAgain } = await publishProject();
    await spotReference.update({ name: '総本山善通寺' });

    const { conflicts } = await publishAgain({ name: '誕生院' });

    expect(conflicts).toEqual([{ path: spotReference.path, fields: ['name'] }]);
    expect((await spotReference.get()).get('name')).toBe('総本山善通寺');
  });

  it('does not restore a site that was deleted in the console', async () => {
    const { routeSites, publishAgain } = await publishProject();
    await routeSites.doc('2').delete();

    await publishAgain();

    expect((await routeSites.get()).size).toBe(1);
  });

  it('removes a site that the files no longer list', async () => {
    const { routeSites, publishAgain } = await publishProject();

    await publishAgain({}, buildRoute([otherSpot.id], { id: route.id }));

    expect((await routeSites.get()).docs.map((site) => site.get('spotId'))).toEqual([otherSpot.id]);
  });
});

it('imports nothing twice, also after the operator moved and renamed the spot', async () => {
  const { adminFirestore } = createCatalogProject();
  await writeImportedSpots(adminFirestore, [spot]);
  await adminFirestore.doc(`spots/${spot.id}`).update({ name: '誕生院', prefectureCode: 36 });

  const plan = skipDuplicates(
    { spots: [spot], skipped: [] },
    await readExistingSpots(adminFirestore, [spot]),
  );

  expect(plan.spots).toEqual([]);
});
