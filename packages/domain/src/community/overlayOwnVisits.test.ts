import { buildUser, buildVisit } from '../../../../tests/support/builders';
import type { Visit } from '../visits/visit';
import { EMPTY_VISIT_FILTER } from '../visits/visitFilter';
import { overlayOwnVisits } from './overlayOwnVisits';
import type { PublicVisit } from './publicVisit';

const viewer = buildUser();

function buildCard(overrides: Partial<PublicVisit> = {}): PublicVisit {
  return { ...buildVisit(), author: buildUser(), spot: null, isLiked: false, ...overrides };
}

function buildOwnVisit(syncState: 'synced' | 'pending', overrides: Partial<Visit> = {}) {
  return { ...buildVisit({ userId: viewer.id, ...overrides }), syncState };
}

function listIds(visits: PublicVisit[], ownVisits: ReturnType<typeof buildOwnVisit>[], scope = {}) {
  return overlayOwnVisits({ visits, isComplete: false }, ownVisits, viewer, scope).map(({ id }) => id);
}

it('puts a pending visit first, whatever its date', () => {
  const card = buildCard({ visitDate: '2024-05-03' });
  const pendingVisit = buildOwnVisit('pending', { visitDate: '2001-01-01' });

  expect(listIds([card], [pendingVisit])).toEqual([pendingVisit.id, card.id]);
});

it('omits a pending private visit', () => {
  expect(listIds([], [buildOwnVisit('pending', { isPrivate: true })])).toEqual([]);
});

it('omits a pending visit that the filter excludes', () => {
  const scope = { filter: { ...EMPTY_VISIT_FILTER, category: 'castle' } };

  expect(listIds([], [buildOwnVisit('pending', { category: 'temple' })], scope)).toEqual([]);
});

it('places a visit that synced after the read by its date', () => {
  const newerCard = buildCard({ visitDate: '2024-06-01' });
  const olderCard = buildCard({ visitDate: '2024-04-01' });
  const syncedVisit = buildOwnVisit('synced', { visitDate: '2024-05-01' });

  expect(listIds([newerCard, olderCard], [syncedVisit])).toEqual([
    newerCard.id,
    syncedVisit.id,
    olderCard.id,
  ]);
});

it('leaves a synced visit that is older than the loaded pages to a later page', () => {
  const card = buildCard({ visitDate: '2024-06-01' });

  expect(listIds([card], [buildOwnVisit('synced', { visitDate: '2024-05-01' })])).toEqual([card.id]);
});

it('removes a loaded visit that the viewer has deleted', () => {
  expect(listIds([buildCard({ userId: viewer.id })], [])).toEqual([]);
});

it('removes a loaded visit that the viewer has made private', () => {
  const card = buildCard({ userId: viewer.id });

  expect(listIds([card], [buildOwnVisit('pending', { id: card.id, isPrivate: true })])).toEqual([]);
});

it("shows the viewer's edit with the server's likes", () => {
  const card = buildCard({ userId: viewer.id, likeCount: 5, isLiked: true });
  const editedVisit = buildOwnVisit('pending', { id: card.id, note: 'Edited' });

  const cards = overlayOwnVisits({ visits: [card], isComplete: true }, [editedVisit], viewer, {});

  expect(cards).toMatchObject([{ note: 'Edited', likeCount: 5, isLiked: true }]);
});
