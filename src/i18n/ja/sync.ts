import type { sync as english } from '../en/sync';
import type { JapaneseMessages } from '../JapaneseMessages';

export const sync: JapaneseMessages<typeof english> = {
  title: '同期の状況',
  syncNow: '今すぐ同期',
  review: '確認する',
  pendingCount_other: '送信待ち {{count, number}}件',
  sending_other: '{{count, number}}件を送信中',
  uploading: '画像をアップロード中（{{number}}/{{total}}）',
  refusedCount_other: '要確認 {{count, number}}件',
  summary: {
    syncedTitle: 'すべて同期済み',
    syncedMessage: '記録は端末とアカウントの\n両方に保存されています。',
    nothingWaitingTitle: '送信待ちなし',
    unreachableMessage: 'ほかの端末での変更は、\n接続できしだい反映されます。',
    waitingMessage: 'すべてこの端末に保存済みです。\n電波が届くと自動で送信します。',
    sendingMessage: '送信中もアプリはそのまま使えます。',
    refusedMessage: '内容は失われていません。\nほかの変更は同期されます。',
    unreadableMessage: 'ほかの変更は同期されます。',
    stillUnreachable: 'まだ同期できません。変更はこの端末に保存されています。',
  },
  device: {
    title: '電波がなくても見られるもの',
    visits: '記録',
    goshuin: '御朱印',
    photos: '写真',
    explanation: '端末には画像の縮小版を保存しています。元のサイズは、電波のある場所で開くと読み込まれます。',
  },
  refusedSection: '確認が必要',
  pendingSection: '送信待ち',
  entries: {
    create: '新しい記録',
    edit: '記録の編集',
    delete: '記録の削除',
    bookmarks: '行きたい',
    stampBooks: '御朱印帳',
    routeCircuits: '巡礼の周回',
    removed: '削除',
  },
  refusals: {
    privateNeedsPremium: {
      title: '非公開はプレミアム限定',
      message: '送信前にプレミアムの期限が切れました。どうするか選ぶまで、この端末に保管します。',
    },
    photosNeedPremium: {
      title: '5枚以上の写真にはプレミアムが必要です',
      message: 'プレミアムですべて送信するか、写真を4枚に減らしてください。',
    },
    tooManyImages: {
      title: '画像が多すぎます',
      message: 'ほかの端末で追加した分と合わせて、写真20枚または御朱印10枚の上限を超えています。',
    },
    spotMissing: {
      title: '掲載が終了した場所です',
      message: '記録を編集して、別の場所を選んでください。',
    },
    imageRefused: {
      title: 'アップロードできない画像があります',
      message: '画像が壊れている可能性があります。この画像を外すと、残りを送信できます。',
    },
    deletedElsewhere: {
      title: 'ほかの端末で削除されました',
      message: '変更を送信する前に、この記録は削除されました。新しい記録として残すこともできます。',
    },
    denied: {
      title: '受け付けられませんでした',
      message: '端末の日付が正しいか、未来の日付になっていないかをご確認ください。',
    },
  },
  unreadable: {
    title: '変更を読み込めません',
    message: 'データが壊れているため未送信です。コピーを保存すると、残っているメモを取り出せます。',
  },
  stillPublic: 'それまでは、変更前の記録が公開されたままです。',
  fixes: {
    renew: 'プレミアムを再開',
    makePublic: '公開する',
    edit: '記録を編集',
    removeImage: '画像を外す',
    restore: '新しい記録として残す',
    saveCopy: 'コピーを保存',
    discard: '破棄する',
  },
  confirm: {
    makePublicTitle: '記録を\n公開しますか？',
    makePublicMessage: '写真・御朱印・メモを、\n全員が見られるようになります。',
    removeImageTitle: 'この画像を\n外しますか？',
    removeImageMessage: '画像はこの端末から削除されます。',
    discardVisitTitle: '記録を\n破棄しますか？',
    discardVisitMessage: 'この端末にしかないため、\n写真・御朱印・メモは失われます。',
    discardChangeTitle: '変更を\n破棄しますか？',
    discardChangeMessage: 'まだ送信していない内容は失われます。',
  },
};
