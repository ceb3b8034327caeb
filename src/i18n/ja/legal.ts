import type { legal as english } from '../en/legal';
import type { JapaneseMessages } from '../JapaneseMessages';

export const legal: JapaneseMessages<typeof english> = {
  terms: {
    title: '利用規約',
    sections: {
      account: {
        heading: 'アカウント',
        body: '13歳以上の方がご利用いただけます。ログイン情報はご自身で管理してください。アカウントからの投稿については、ご本人が責任を負うものとします。',
      },
      content: {
        heading: '投稿について',
        body: 'メモや写真の権利は投稿者に帰属します。運営はそれらを保存し、非公開の記録を除いて他の利用者に表示できるものとします。公開する権利のある内容だけを投稿してください。',
      },
      conduct: {
        heading: '禁止事項',
        body: '利用ガイドラインを守ってください。不適切な内容や迷惑行為は一切認めません。違反があった場合は、記録の削除やアカウントの停止を行うことがあります。',
      },
      premium: {
        heading: 'プレミアム',
        body: 'プレミアムはアプリストアを通じて課金される定期購入です。ストアで解約するまで自動更新され、返金はストアの規定に従います。終了後も写真は残り、非公開の記録は非公開のままです。',
      },
      accuracy: {
        heading: 'スポットと巡礼の情報',
        body: '名称、位置、札所の一覧には、誤りや古い情報が含まれる場合があります。特に山間部では、受付時間や道の状況を事前にご確認ください。',
      },
      ending: { heading: '退会', body: '記録の書き出しとアカウントの削除は、設定からいつでも行えます。' },
      contact: { heading: 'お問い合わせ', body: '{{supportEmail}}' },
    },
  },
  guidelines: {
    title: '利用ガイドライン',
    sections: {
      places: {
        heading: '場所への敬意',
        body: '神社やお寺は祈りの場です。撮影禁止の場所で撮った写真や、寺社が掲載を控えるよう求めている御朱印は投稿しないでください。',
      },
      people: {
        heading: 'お互いへの敬意',
        body: '嫌がらせ、差別、脅迫、性的・暴力的な内容は禁止です。他の人の信仰や巡り方を否定しないでください。',
      },
      privacy: {
        heading: 'プライバシーへの配慮',
        body: '他の参拝者の顔や、絵馬などに書かれた名前・願いごとが写らないようにしてください。',
      },
      selling: {
        heading: '転売・宣伝の禁止',
        body: '御朱印は参拝の証です。売買の勧誘や広告は投稿しないでください。',
      },
      reporting: {
        heading: '困ったときは',
        body: '「…」メニューから記録やユーザーを報告・ブロックできます。誰が報告・ブロックしたかは相手に通知されません。{{supportEmail}} でも受け付けています。',
      },
    },
  },
  privacy: {
    title: 'プライバシーポリシー',
    sections: {
      stored: {
        heading: '保存する情報',
        body: 'メールアドレス、表示名、プロフィール写真、記録（メモと写真を含む）、御朱印帳、行きたい場所、周回、いいね、フォロー、ブロック、報告、申請、プレミアムの状態、通知用トークンを、Google Firebase に保存します。',
      },
      visible: {
        heading: '他の利用者に見える情報',
        body: '表示名、プロフィール写真、ランク、バッジ、各種の件数、フォロー、プレミアムの状態、公開した記録です。非公開の記録はご本人にだけ表示されますが、プロフィールの件数とバッジには反映されます。公開中に記録を見た人が、写真やそのリンクを保存している場合があります。リンクは写真を削除するまで有効です。',
      },
      location: {
        heading: '位置情報',
        body: '現在地は、アプリの使用中に近くのスポットを探すために使います。検索の際に周辺の範囲を送信しますが、アカウントには保存しません。写真の位置情報はアップロード前に削除されます。',
      },
      others: {
        heading: '外部サービス',
        body: '地図の表示に Google マップ、由緒の表示に Wikipedia を利用しており、その際に端末のIPアドレスが各サービスに伝わります。広告やトラッキング、データの販売は行いません。',
      },
      control: {
        heading: '書き出しと削除',
        body: '設定から、記録の書き出しとアカウントの削除ができます。削除は30日以内に完了します。残るのは、削除を受け付けた記録と、申請により追加されたスポット（申請者の情報は含みません）だけです。',
      },
      contact: { heading: 'お問い合わせ', body: '{{supportEmail}}' },
    },
  },
  credits: {
    title: 'データの出典',
    sections: {
      openStreetMap: {
        heading: 'OpenStreetMap',
        body: '© OpenStreetMap contributors（ODbL 1.0）。スポットと巡礼のデータも同じライセンスで提供します。',
      },
      wikimedia: {
        heading: 'Wikidata と Wikipedia',
        body: 'ウィキデータ（CC0）、ウィキペディア（CC BY-SA 4.0）',
      },
      sevenGods: { heading: '七福神', body: '東京都・神奈川県の寺社: midoriit/7fukujin（CC BY）' },
      addresses: {
        heading: '市区町村',
        body: '町丁目の座標: Geolonia 住所データ（CC BY 4.0）。市区町村: 国土数値情報（国土交通省）。読み: 日本郵便 郵便番号データ。',
      },
      outlines: { heading: '都道府県の輪郭', body: 'Natural Earth（パブリックドメイン）' },
      lettering: {
        heading: '印の書体',
        body: 'Yuji Syuku © The Yuji Project Authors（SIL Open Font License 1.1）',
      },
      accuracy: {
        heading: 'データについて',
        body: '上記の資料をもとにAIモデルが編集しました。巡礼の説明文と、読み・英語名の多くもAIモデルによるものです。誤りは {{supportEmail}} までお知らせください。',
      },
    },
  },
};
