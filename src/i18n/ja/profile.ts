import type { profile as english } from '../en/profile';
import type { JapaneseMessages } from '../JapaneseMessages';

export const profile: JapaneseMessages<typeof english> = {
  rank: '{{rank}} · レベル{{level}}',
  toNextRank_other: '{{rank}}まであと{{count, number}}か所',
  highestRank: '最高ランクに到達しました',
  count: { visits: '記録', places: 'スポット' },
  relation: { followers: 'フォロワー', following: 'フォロー中' },
  visits: '記録',
  searchVisits: '自分の記録を検索',
  searchAndFilter: '検索・絞り込み',
  notAvailable: 'このアカウントは\n削除された可能性があります。',
  link: {
    album: '御朱印アルバム',
    statistics: '統計',
    bookmarks: '行きたい場所',
    premium: 'プレミアム',
    premiumActive: '利用中',
    import: '過去の記録を取り込む',
    spotRequests: '追加リクエスト',
    settings: '設定',
    deleteAccount: 'アカウントを削除',
  },
  empty: {
    title: 'まだ記録が\nありません',
    own: '神社やお寺、お城を訪れたら、\n最初の記録を残しましょう。',
    other: '{{name}}さんが公開している\n記録はまだありません。',
    record: '最初の記録をつける',
  },
  follow: {
    follow: 'フォロー',
    following: 'フォロー中',
    failed: 'フォローを更新できませんでした。オフラインか、このユーザーをフォローできない可能性があります。',
  },
  followList: {
    empty: { followers: 'フォロワーは\nまだいません', following: 'フォロー中の\n人はいません' },
    emptyMessage: 'タイムラインで、\n仲間を探しましょう。',
    browse: 'タイムラインへ',
  },
  blocked: {
    title: 'ブロックリスト',
    emptyTitle: 'ブロック中の\n人はいません',
    emptyMessage: '相手のプロフィールや記録の\nメニューからブロックできます。',
    profileTitle: 'ブロック中です',
    profileMessage: '記録やお知らせは表示されません。\nフォローやいいねも届きません。',
    unblock: '解除する',
    confirmTitle: '{{name}}さんの\nブロックを解除しますか？',
    confirmMessage: '相手の記録が再び表示され、相手はあなたへのフォローやいいねができるようになります。',
  },
};
