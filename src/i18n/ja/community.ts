import type { community as english } from '../en/community';
import type { JapaneseMessages } from '../JapaneseMessages';

export const community: JapaneseMessages<typeof english> = {
  openProfile: '{{name}}さんのプロフィール',
  like: {
    like_other: 'いいねする、{{count, number}}件',
    unlike_other: 'いいねを取り消す、{{count, number}}件',
    failed: 'いいねを更新できませんでした。オフラインか、記録が表示できなくなった可能性があります。',
  },
  list: {
    loadMore: 'もっと見る',
    loadMoreFailed: '続きを読み込めませんでした。',
    refreshFailed: '更新できなかったため、以前の内容を表示しています。',
  },
  filter: {
    title: '絞り込み',
    category: '種類',
    region: '地方',
    prefecture: '都道府県',
    year: '年',
    yearLabel: '{{year}}年',
    apply: '表示する',
  },
  safetyMenu: '報告・ブロック',
  report: {
    visit: 'この記録を報告',
    user: 'このユーザーを報告',
    introduction: '問題の内容を教えてください。誰が報告したかは相手に伝わりません。',
    reason: {
      spam: 'スパム・宣伝',
      harassment: '嫌がらせ・誹謗中傷',
      inappropriate: '不適切な内容',
      privacy: 'プライバシーの侵害',
      other: 'その他',
    },
    reasonRequired: '理由を選んでください。',
    details: '詳細（任意）',
    detailsTooLong: '{{limit}}文字以内で入力してください。',
    send: '報告する',
    failed: '報告を送信できませんでした。通信状況を確認して、もう一度お試しください。',
    sentTitle: '報告を送信しました',
    sentMessage: 'ご協力ありがとうございます。利用ガイドラインに沿って確認します。',
    discardTitle: '入力した内容を破棄しますか？',
    discard: '破棄する',
  },
  block: {
    action: 'このユーザーをブロック',
    confirmTitle: 'このユーザーを\nブロックしますか？',
    effect:
      '相手の記録やお知らせが表示されなくなり、相手はあなたへのフォローやいいねができなくなります。お互いのフォローも解除されます。相手には通知されません。',
    confirm: 'ブロック',
    failed: 'ブロックできませんでした。通信状況を確認して、もう一度お試しください。',
  },
};
