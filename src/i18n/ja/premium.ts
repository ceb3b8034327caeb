import type { premium as english } from '../en/premium';
import type { JapaneseMessages } from '../JapaneseMessages';

export const premium: JapaneseMessages<typeof english> = {
  title: 'めぐり帖プレミアム',
  tagline: '旅の記録を、\nもっと豊かに。',
  member: 'プレミアム会員',
  memberUntil: '{{date}}まで有効です。管理・解約はアプリストアで行えます。',
  lapsed: 'プレミアムは{{date}}に終了しました。写真はそのまま残り、非公開の記録も非公開のままです。',
  benefits: {
    photos: { title: '写真{{premiumLimit}}枚まで', detail: '記録1件あたり（無料は{{freeLimit}}枚）' },
    privacy: { title: '非公開の記録', detail: '自分だけに表示、集計には反映' },
    statistics: { title: '統計', detail: '月別・年別・種類別のグラフ' },
    routes: { title: 'すべての巡礼の進み具合', detail: '参拝した期間と日数も表示' },
    badges: { title: '巡礼の達成バッジ', detail: '達成済みの巡礼の分も受け取れます' },
  },
  price: { month: '月額 {{price}}', year: '年額 {{price}}' },
  renewal: {
    month:
      '期間終了の24時間前までに解約しない限り1か月ごとに自動更新され、アプリストアのアカウントに請求されます。',
    year: '期間終了の24時間前までに解約しない限り1年ごとに自動更新され、アプリストアのアカウントに請求されます。',
  },
  subscribe: '登録する',
  restore: '購入を復元',
  notOnSale: 'プレミアムはまだ販売していません。そのほかの機能はすべて無料でお使いいただけます。',
  offerFailed: '価格を取得できません。',
  offline: '登録には通信が必要です。',
  outcome: {
    activated: 'プレミアムへようこそ',
    cancelled: '中止しました。料金はかかりません。',
    nothingToRestore: 'このストアアカウントには、復元できる購入がありません。',
    unverified:
      '購入の確認がまだ完了していません。再度のお支払いは不要です。次にオンラインになったとき、または「購入を復元」で完了します。',
    invalidReceipt: 'ストアのレシートを確認できませんでした。「購入を復元」をお試しください。',
    otherAccount:
      'この購入は別のめぐり帖アカウントで使われています。そちらのアカウントでログインしてください。',
    expired: 'この定期購入は終了しています。',
    failed: '完了できませんでした。もう一度お試しください。',
  },
};
