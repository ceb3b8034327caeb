import './support/isolatedProject';

import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { onRouteSiteWritten } from '../../functions/src/catalog/onRouteSiteWritten';
import { onRouteWritten } from '../../functions/src/catalog/onRouteWritten';
import { onSpotRequestUpdated } from '../../functions/src/catalog/onSpotRequestUpdated';
import { onSpotWritten } from '../../functions/src/catalog/onSpotWritten';
import { firestore } from '../../functions/src/firebase';
import { runTrigger, type DeliverEvent } from './support/documentEvents';
import { readActivities, readFields, saveVisit, seedRoute, seedSpot, seedUser } from './support/serverData';

const TRIGGERS = {
  spots: onSpotWritten,
  routes: onRouteWritten,
  routeSites: onRouteSiteWritten,
  spotRequests: onSpotRequestUpdated,
};

const warn = jest.spyOn(logger, 'warn').mockImplementation();

/** Runs `write` and returns the delivery of the change that it made to the document at `path`. */
async function captureChange(path: string, write: () => Promise<unknown>): Promise<DeliverEvent> {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await write();
  const data = { before, after: await reference.get() };
  const params = { routeId: path.split('/')[1], spotRequestId: reference.id };
  return () => runTrigger(TRIGGERS[reference.parent.id as keyof typeof TRIGGERS], { data, params });
}

/** Edits a document, or deletes it when `fields` is null, and delivers the event. */
async function editInConsole(path: string, fields: DocumentData | null): Promise<void> {
  const reference = firestore.doc(path);
  const deliverEvent = await captureChange(path, () =>
    fields ? reference.set(fields, { merge: true }) : reference.delete(),
  );
  await deliverEvent();
}

/** Edits a site, and delivers its event and then the event of the route. */
async function editSite(routeId: string, siteId: string, fields: DocumentData | null): Promise<void> {
  const routePath = `routes/${routeId}`;
  const deliverEvent = await captureChange(routePath, () =>
    editInConsole(`${routePath}/routeSites/${siteId}`, fields),
  );
  await deliverEvent();
}

describe('a spot', () => {
  const ESSENTIALS = { name: '若宮神社', category: 'shrine', lat: 34.25, lng: 133.95, prefectureCode: 37 };

  async function createSpot(): Promise<string> {
    const path = `spots/${randomUUID()}`;
    await editInConsole(path, ESSENTIALS);
    return path;
  }

  it('gets every field that the queries need when created with only the essentials', async () => {
    expect(await readFields(await createSpot())).toMatchObject({
      geohash: expect.stringMatching(/^wy/),
      searchTokens: expect.arrayContaining(['若宮']),
      popularity: 0,
      isBundled: false,
      updatedAt: expect.any(Timestamp),
    });
  });

  it('gets a later updatedAt from an edit that changes no derived field', async () => {
    const path = await createSpot();
    const before = await readFields(path);

    await editInConsole(path, { wikiTitle: '若宮神社' });

    expect((await readFields(path))?.updatedAt.toMillis()).toBeGreaterThan(before?.updatedAt.toMillis());
  });

  it('is not written again for the event of the trigger’s own write', async () => {
    const path = await createSpot();
    const deliverEdit = await captureChange(path, () => firestore.doc(path).update({ name: '八幡神社' }));
    const deliverOwnWrite = await captureChange(path, deliverEdit);
    const before = await readFields(path);

    await deliverOwnWrite();

    expect(await readFields(path)).toEqual(before);
  });

  it('derives from the latest edit when events arrive in reverse order', async () => {
    const path = await createSpot();
    const deliverFirst = await captureChange(path, () => firestore.doc(path).update({ name: '八幡神社' }));
    await editInConsole(path, { name: '春日神社' });

    await deliverFirst();

    expect((await readFields(path))?.searchTokens).toContain('春日');
  });

  it('passes a corrected prefecture on to its visits', async () => {
    const spot = await seedSpot();
    const visit = await saveVisit(await seedUser(), spot);

    await editInConsole(`spots/${spot.id}`, { prefectureCode: 33 });

    expect(await readFields(visit.path)).toMatchObject({
      prefectureCode: 33,
      region: 'chugoku',
      updatedAt: expect.any(Timestamp),
    });
  });

  it('leaves its visits alone while it is malformed', async () => {
    const spot = await seedSpot();
    const visit = await saveVisit(await seedUser(), spot);

    await editInConsole(`spots/${spot.id}`, { prefectureCode: 48 });

    expect(await readFields(visit.path)).toMatchObject({ prefectureCode: 37 });
  });

  it('is logged with the field that makes it malformed', async () => {
    const path = await createSpot();

    await editInConsole(path, { lat: '34.25' });

    expect(warn).toHaveBeenLastCalledWith(expect.stringContaining(path), {
      cause: expect.stringContaining('lat'),
    });
  });

  it('comes back archived when deleted', async () => {
    const path = await createSpot();

    await editInConsole(path, null);

    expect(await readFields(path)).toMatchObject({ ...ESSENTIALS, isArchived: true });
  });
});

describe('a route', () => {
  it('lists a new site, and the spot lists the route', async () => {
    const [routeId, spot] = await Promise.all([seedRoute([]), seedSpot()]);

    await editSite(routeId, 'a', { spotId: spot.id, orderNo: 1 });

    expect(await readFields(`routes/${routeId}`)).toMatchObject({ spotIds: [spot.id], siteCount: 1 });
    expect(await readFields(`spots/${spot.id}`)).toMatchObject({ routeIds: [routeId] });
  });

  it('makes an imported spot available offline by listing it', async () => {
    const spot = await seedSpot();

    await editInConsole(`spots/${spot.id}`, { isBundled: false, routeIds: [randomUUID()] });

    expect(await readFields(`spots/${spot.id}`)).toMatchObject({ isBundled: true });
  });

  it('ignores a site with a mistyped spotId', async () => {
    const routeId = await seedRoute([]);

    await editSite(routeId, 'a', { spotId: 'mistyped', orderNo: 1 });

    expect(await readFields(`routes/${routeId}`)).toMatchObject({ siteCount: 0 });
  });

  it('is completed by the user who lacked only the site that is removed', async () => {
    const [routeId, visitedSpot, closedSpot] = await Promise.all([seedRoute([]), seedSpot(), seedSpot()]);
    await editSite(routeId, 'a', { spotId: visitedSpot.id, orderNo: 1 });
    await editSite(routeId, 'b', { spotId: closedSpot.id, orderNo: 2 });
    const userId = await seedUser();
    await saveVisit(userId, visitedSpot);

    await editSite(routeId, 'b', null);

    expect(await readFields(`progress/${userId}`)).toMatchObject({ completedRouteIds: [routeId] });
  });

  it('gets an updatedAt when renamed', async () => {
    const routeId = await seedRoute([]);

    await editInConsole(`routes/${routeId}`, { name: '讃岐七福神' });

    expect((await readFields(`routes/${routeId}`))?.updatedAt).toBeInstanceOf(Timestamp);
  });
});

describe('a spot request', () => {
  async function seedRequest() {
    const [id, userId] = [randomUUID(), await seedUser()];
    const fields = { name: '若宮神社', category: 'shrine', lat: 34.25, lng: 133.95, prefectureCode: 37 };
    const path = `spotRequests/${id}`;
    await firestore
      .doc(path)
      .set({ ...fields, userId, status: 'pending', createdAt: FieldValue.serverTimestamp() });
    return { path, spotPath: `spots/${id}`, userId };
  }

  it('becomes a searchable spot on approval, with the reading that the operator added', async () => {
    const { path, spotPath } = await seedRequest();

    await editInConsole(path, { status: 'approved', nameKana: 'わかみやじんじゃ' });

    expect((await readFields(spotPath))?.searchTokens).toEqual(expect.arrayContaining(['若宮', 'wakamiya']));
  });

  it('does not reveal the requester in the spot', async () => {
    const { path, spotPath, userId } = await seedRequest();

    await editInConsole(path, { status: 'approved' });

    expect(JSON.stringify(await readFields(spotPath))).not.toContain(userId);
  });

  it('keeps later edits of the spot when the approval is delivered again', async () => {
    const { path, spotPath } = await seedRequest();
    const deliverApproval = await captureChange(path, () =>
      firestore.doc(path).update({ status: 'approved' }),
    );
    await deliverApproval();
    await firestore.doc(spotPath).update({ name: '若宮八幡宮' });

    await deliverApproval();

    expect(await readFields(spotPath)).toMatchObject({ name: '若宮八幡宮' });
  });

  it('tells the requester of a rejection and creates no spot', async () => {
    const { path, spotPath, userId } = await seedRequest();

    await editInConsole(path, { status: 'rejected' });

    expect(await readActivities(userId)).toMatchObject([{ kind: 'spotRequestRejected' }]);
    expect(await readFields(spotPath)).toBeUndefined();
  });
});
