import type { account as english } from '../en/account';
import type { JapaneseMessages } from '../JapaneseMessages';

export const account: JapaneseMessages<typeof english> = {
  title: 'アカウントを削除',
  heading: '元に戻せません',
  intro: 'すぐにログアウトし、この端末から記録を消去します。サーバー上のデータは30日以内に削除されます。',
  whatIsDeleted: '削除されるもの',
  visits: '記録、写真、御朱印',
  progress: '地図、巡礼、ランク、バッジ',
  community: 'プロフィールやフォロー',
  beforeYouGo: '削除する前に',
  exportTitle: '記録を書き出す',
  exportDetail: '無料でファイルに残せます',
  subscription:
    'アカウントを削除しても、プレミアムの定期購入は解約されません。アプリストアで解約してください。',
  needsConnection: '削除には通信が必要です。\n電波の届く場所でお試しください。',
  failed: 'アカウントを削除できませんでした。\n通信状況を確認してお試しください。',
  confirmTitle: 'アカウントを\n削除しますか？',
  confirmMessage: '記録も写真も、\n元に戻せません。',
  confirm: '完全に削除する',
  deleted: 'アカウントの削除を受け付けました。',
  clearFailed: 'この端末の記録を消去できませんでした。次回の起動時にもう一度試します。',
};
