import { getDisplayedLikeCount } from './publicVisit';

it('adds a like made after the count was read', () => {
  expect(getDisplayedLikeCount({ likeCount: 3, isLiked: false }, true)).toBe(4);
});

it('subtracts a like removed after the count was read', () => {
  expect(getDisplayedLikeCount({ likeCount: 3, isLiked: true }, false)).toBe(2);
});

it('shows a like that the server has not counted yet', () => {
  expect(getDisplayedLikeCount({ likeCount: 0, isLiked: true }, true)).toBe(1);
});
