import type { exporting as english } from '../en/exporting';
import type { JapaneseMessages } from '../JapaneseMessages';

export const exporting: JapaneseMessages<typeof english> = {
  title: 'エクスポート',
  heading: '記録を手元に残す',
  introduction: '記録と写真をZIPファイルにします。',
  contents: {
    title: 'ファイルの内容',
    visits: '記録',
    visitsDetail: 'Excelで開けるCSVとJSON',
    photos: '写真',
    goshuin: '御朱印',
    imagesDetail: '保存時のサイズ・日付と場所の名前つき',
    lists: '御朱印帳・行きたい場所・周回',
    listsDetail: 'JSONファイルに含まれます',
  },
  privateNote: '非公開の記録も含まれます。送り先にご注意ください。',
  downloadNote: 'この端末にない写真はダウンロードするため、Wi-Fiでの利用をおすすめします。',
  offlineNote: 'オフラインのため、この端末にない写真は含まれません。',
  absentVisits_other:
    '{{count, number}}件の記録がまだこの端末に同期されていないため、ファイルに含まれません。',
  start: 'ファイルを作成',
  running: {
    title: '記録をまとめています',
    preparing: '記録を書き出しています…',
    progress: '画像 {{processedCount, number}} / {{totalCount, number}}枚',
    missing: '{{count, number}}枚を取得できませんでした',
    hint: '完了するまでアプリを開いたままにしてください。',
    stopTitle: 'エクスポートを中止しますか？',
    stop: '中止する',
    keepGoing: '続ける',
  },
  done: {
    title: 'ファイルができました',
    incompleteTitle: '一部の画像が含まれていません',
    imageCount_other: '画像{{count, number}}枚',
    missingTitle_other: '{{count, number}}枚の画像を取得できませんでした',
    missingMessage:
      '通信状況を確認して、もう一度作成してください。不足している画像は missing-images.txt に記載しています。',
    hint: 'アプリの外に保存しておきましょう。',
    share: '保存・共有',
    again: 'もう一度作成',
    shareFailed: '共有画面を開けませんでした。もう一度お試しください。',
  },
  failedTitle: 'ファイルを作成できませんでした',
  failedMessage: '端末の空き容量を確認して、もう一度お試しください。',
  emptyTitle: 'エクスポートする記録がありません',
  emptyMessage: '記録をつけると、ここから写しを保存できます。',
};
