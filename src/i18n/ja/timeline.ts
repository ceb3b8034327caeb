import type { timeline as english } from '../en/timeline';
import type { JapaneseMessages } from '../JapaneseMessages';

export const timeline: JapaneseMessages<typeof english> = {
  all: 'すべて',
  following: 'フォロー中',
  filter: '絞り込み',
  filterActive: '絞り込み（適用中）',
  empty: {
    title: 'まだ記録が\nありません',
    all: '全国の参拝や登城の記録が並びます。\n最初の記録を残してみませんか。',
    following: 'フォロー中の人が記録すると、\nここに表示されます。',
    noFollowees: '気になる人をフォローすると、\nその人の記録がここに並びます。',
    filtered: '条件に合う記録はまだありません。',
    record: '記録する',
    browseAll: 'すべて見る',
    clearFilter: '絞り込みを解除',
  },
  search: {
    title: 'みんなの記録を検索',
    field: '神社・お寺・お城の名前',
    promptTitle: '場所から\n記録を探す',
    prompt: '名前で検索すると、その場所の\n写真や御朱印、メモを見られます。',
    noVisits: 'この場所の最初の記録を\n残してみませんか。',
  },
};
