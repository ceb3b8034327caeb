import type { spotRequests as english } from '../en/spotRequests';
import type { JapaneseMessages } from '../JapaneseMessages';

export const spotRequests: JapaneseMessages<typeof english> = {
  form: {
    title: '追加をリクエスト',
    introduction: '運営が確認して追加するまで、記録は下書きとして残ります。',
    name: '名称',
    namePlaceholder: '案内板の名前',
    nameInvalid: '名称を{{limit}}文字以内で入力してください。',
    category: '種類',
    location: '場所',
    locationMissing: '場所を指定してから送信してください。',
    similarSpots: 'この場所ですか？',
    send: 'リクエストを送信',
  },
  pin: {
    choose: '地図で選ぶ',
    move: 'ピンを移動',
    useLocation: '現在地を使う',
    status: {
      located: 'いま現地にいる場合',
      locating: '現在地を取得中…',
      undetermined: 'タップして位置情報を許可',
      timedOut: '現在地を取得できません。タップして再試行',
    },
    required: '場所を指定してください。',
    label: 'ピン',
    pickerTitle: '場所を選ぶ',
    pickerHint: '拡大してタップすると、ピンを置けます。',
    confirm: 'この場所にする',
  },
  prefecture: {
    title: '都道府県',
    choose: '都道府県を選ぶ',
    hint: '県境に近い場合はご確認ください。',
    notFound: 'ピンが日本国外にあるようです。ピンを動かすか、都道府県を選んでください。',
  },
  list: {
    title: '追加リクエスト',
    emptyTitle: 'リクエストは\nありません',
    emptyMessage: '見つからない神社・お寺・お城は、\n追加をリクエストできます。',
    emptyAction: 'スポットを探す',
    record: '記録をつける',
    openDraft: '下書きを開く',
    viewSpot: 'スポットを見る',
  },
  status: { unsent: '未送信', pending: '確認中', approved: '承認済み', rejected: '見送り' },
  explanation: {
    unsent: 'この端末に保存されています。通信できるようになると送信します。',
    pending: '確認が終わると、結果がお知らせに届きます。',
    approved: 'スポットが追加されました。記録を保存できます。',
    rejected: '別の名前で登録されている場合があります。下書きのスポットは選び直せます。',
    visited: 'スポットが追加され、記録も保存されています。',
  },
};
