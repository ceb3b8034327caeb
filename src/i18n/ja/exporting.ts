import type { exporting as english } from '../en/exporting';
import type { JapaneseMessages } from '../JapaneseMessages';

export const exporting: JapaneseMessages<typeof english> = {
  title: '記録を書き出す',
  heading: '記録を\n手元に残す',
  introduction: '記録と写真を\nZIPで保存します。',
  contents: {
    title: 'ファイルの内容',
    visits: '記録',
    visitsDetail: 'Excelで開けるCSVとJSON',
    photos: '写真',
    goshuin: '御朱印',
    imagesDetail: 'ファイル名は日付と場所',
    lists: '御朱印帳・行きたい場所・周回',
    listsDetail: 'JSONファイルに含まれます',
  },
  privateNote: '非公開の記録も含まれます。送り先にご注意ください。',
  downloadNote: 'この端末にない写真はダウンロードするため、Wi-Fiでの利用をおすすめします。',
  offlineNote: 'この端末にない写真は含まれません。',
  absentVisits_other:
    '{{count, number}}件の記録がまだこの端末に同期されていないため、ファイルに含まれません。',
  absentLists: '御朱印帳などがまだこの端末に同期されていないため、ファイルに含まれない場合があります。',
  start: 'ファイルを作成',
  running: {
    title: '記録を\nまとめています',
    preparing: '記録を書き出しています…',
    progress: '画像 {{processedCount, number}} / {{totalCount, number}}枚',
    missing: '{{count, number}}枚を取得できませんでした',
    hint: 'アプリを閉じずに\nお待ちください。',
    stopTitle: '書き出しを\n中止しますか？',
    stop: '中止する',
    keepGoing: '続ける',
  },
  done: {
    title: 'ファイルが\nできました',
    incompleteTitle: '一部の画像が\nありません',
    imageCount_other: '画像{{count, number}}枚',
    missingTitle_other: '{{count, number}}枚の画像が不足',
    missingMessage:
      '通信状況を確認して、もう一度作成してください。不足している画像は missing-images.txt に記載しています。',
    hint: 'アプリの外に\n保存しましょう。',
    share: '保存・共有',
    again: 'もう一度作成',
    shareFailed: '共有画面を開けませんでした。もう一度お試しください。',
  },
  failedTitle: 'ファイルを作成できませんでした',
  failedMessage: '端末の空き容量を確認して、もう一度お試しください。',
  emptyTitle: '書き出す記録が\nありません',
  emptyMessage: '記録をつけると、\nここからファイルに書き出せます。',
};
