import type { settings as english } from '../en/settings';
import type { JapaneseMessages } from '../JapaneseMessages';

export const settings: JapaneseMessages<typeof english> = {
  title: '設定',
  editProfile: 'プロフィールを編集',
  profileSaved: 'プロフィールを保存しました',
  sections: { preferences: '表示と動作', data: 'データ', about: 'このアプリについて' },
  language: { title: '言語', system: '端末の設定', en: 'English', ja: '日本語' },
  theme: { title: 'テーマ', system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  mapsApp: { title: '地図アプリ', automatic: '自動' },
  syncStatus: '同期の状況',
  synced: '同期済み',
  unsyncedCount: '{{count, number}}件が未同期',
  import: 'CSVから取り込む',
  export: '記録を書き出す',
  blockedUsers: 'ブロックリスト',
  version: 'バージョン',
  signOutTitle: 'ログアウト\nしますか？',
  signOutMessage: '再ログインには\n通信が必要です。',
  signOutPending_other:
    '未同期の変更が{{count, number}}件あります。この端末に保存され、次にこの端末でログインしたときに同期されます。',
  signOutFailed: 'ログアウトできませんでした。もう一度お試しください。',
};
