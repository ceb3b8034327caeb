import fc from 'fast-check';

import { buildGoshuin, buildImage, buildSpot, buildVisitContent } from '../../../../tests/support/builders';
import type { VisitContent } from './visit';
import { applyVisitEdit, createVisitEdit } from './visitEdit';

const [first, second, third, fourth] = [buildImage(), buildImage(), buildImage(), buildImage()] as const;
const original = buildVisitContent(buildSpot(), { photos: [first, second] });

/** Applies the edit that makes `changes` to `before` over the other phone's `current` content. */
function mergeChanges(before: VisitContent, changes: Partial<VisitContent>, current: Partial<VisitContent>) {
  const edit = createVisitEdit('edit', before, { ...before, ...changes });
  return edit ? applyVisitEdit({ ...before, ...current }, edit) : { ...before, ...current };
}

it('records only the changed fields', () => {
  const edit = createVisitEdit('edit', original, { ...original, note: 'Rain' });

  expect(edit).toEqual({ id: 'edit', fields: { note: 'Rain' } });
});

it('is no edit when only the media fields differ', () => {
  const uploadedPhotos = original.photos.map((photo) => ({ ...photo, mediaId: 'media' }));

  expect(createVisitEdit('edit', original, { ...original, photos: uploadedPhotos })).toBeNull();
});

it('keeps a photo that the other phone added', () => {
  const merged = mergeChanges(
    original,
    { photos: [first, second, third] },
    { photos: [first, second, fourth] },
  );

  expect(merged.photos).toEqual([first, second, fourth, third]);
});

it('does not restore a photo that the other phone removed', () => {
  expect(mergeChanges(original, { photos: [second, first] }, { photos: [second] }).photos).toEqual([second]);
});

it('keeps the other phone’s order when the edit only adds a photo', () => {
  const merged = mergeChanges(original, { photos: [first, second, third] }, { photos: [second, first] });

  expect(merged.photos).toEqual([second, first, third]);
});

it('merges a goshuin’s type with the other phone’s stamp book', () => {
  const goshuin = buildGoshuin();

  const merged = mergeChanges(
    { ...original, goshuin: [goshuin] },
    { goshuin: [{ ...goshuin, type: 'preprinted' }] },
    { goshuin: [{ ...goshuin, stampBookId: 'book' }] },
  );

  expect(merged.goshuin).toMatchObject([{ type: 'preprinted', stampBookId: 'book' }]);
});

it('gives exactly the user’s list when nobody else changed it', () => {
  const photoLists = fc.shuffledSubarray([first, second, third, fourth]);

  fc.assert(
    fc.property(photoLists, photoLists, (before, after) => {
      expect(mergeChanges({ ...original, photos: before }, { photos: after }, {}).photos).toEqual(after);
    }),
    { seed: 1 },
  );
});
