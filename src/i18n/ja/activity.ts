import type { activity as english } from '../en/activity';
import type { JapaneseMessages } from '../JapaneseMessages';

export const activity: JapaneseMessages<typeof english> = {
  title: 'お知らせ',
  titleWithUnread: 'お知らせ（未読あり）',
  unread: '新着',
  message: {
    like: '{{name}}さんが{{place}}の記録にいいねしました',
    likeWithoutPlace: '{{name}}さんがあなたの記録にいいねしました',
    follow: '{{name}}さんにフォローされました',
    spotRequestApproved: '「{{place}}」が追加され、記録できるようになりました',
    spotRequestRejected: '「{{place}}」の追加は見送りとなりました',
  },
  empty: {
    title: 'お知らせは\nまだありません',
    message: 'いいねや新しいフォロワー、\nリクエストの結果が届きます。',
    action: '記録する',
  },
};
