import { getDocsFromServer } from 'firebase/firestore';

import { fetchBlockedUserIds, setBlock } from '../../src/services/community/blocks';
import { fetchLikedVisitIds, setLike } from '../../src/services/community/likes';
import type { VisitViewer } from '../../src/services/community/publicVisits';
import { buildSeededVisit, createCommunityProject, getIds } from './support/communityProject';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, getDocsFromServer: jest.fn(firestore.getDocsFromServer) };
});

let project: ReturnType<typeof createCommunityProject>;
let viewer: VisitViewer;

beforeEach(async () => {
  project = createCommunityProject();
  viewer = await project.createViewer();
  jest.mocked(getDocsFromServer).mockClear();
});

describe('stored blocks', () => {
  async function blockUsers(userCount: number): Promise<string[]> {
    const userIds = await project.seedUsers(userCount);
    await Promise.all(userIds.map((userId) => setBlock(viewer.firestore, viewer.uid, userId, true)));
    return userIds;
  }

  async function fetchBlocks(storedUserIds: string[]): Promise<Set<string>> {
    return new Set(await fetchBlockedUserIds(viewer.firestore, viewer.uid, storedUserIds));
  }

  it('are confirmed without reading a document', async () => {
    const userIds = await blockUsers(35);

    expect(await fetchBlocks(userIds)).toEqual(new Set(userIds));
    expect(getDocsFromServer).not.toHaveBeenCalled();
  });

  it('gain a block made on another phone', async () => {
    const userIds = await blockUsers(3);

    expect(await fetchBlocks(userIds.slice(1))).toEqual(new Set(userIds));
  });

  it('are replaced when another phone has blocked one user and unblocked another', async () => {
    const userIds = await blockUsers(3);

    expect(await fetchBlocks([...userIds.slice(1), 'unblocked-user'])).toEqual(new Set(userIds));
  });
});

describe('stored likes', () => {
  let visitIds: string[];

  beforeEach(async () => {
    const author = await project.createViewer();
    const visits = [buildSeededVisit(author.uid), buildSeededVisit(author.uid)];
    await project.seedDocuments('visits', visits);
    visitIds = getIds(visits);
  });

  async function likeVisits(likedIds: string[]): Promise<void> {
    await Promise.all(likedIds.map((visitId) => setLike(viewer.firestore, viewer.uid, visitId, true)));
  }

  function fetchLikes(storedLikedIds: string[]): Promise<Set<string>> {
    return fetchLikedVisitIds(viewer.firestore, viewer.uid, visitIds, storedLikedIds);
  }

  it('are confirmed without reading a document', async () => {
    await likeVisits(visitIds);

    expect(await fetchLikes(visitIds)).toEqual(new Set(visitIds));
    expect(getDocsFromServer).not.toHaveBeenCalled();
  });

  it('are replaced when another phone has liked one visit and unliked another', async () => {
    await likeVisits(visitIds.slice(1));

    expect(await fetchLikes(visitIds.slice(0, 1))).toEqual(new Set(visitIds.slice(1)));
  });
});
