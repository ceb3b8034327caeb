import type { spotSearch as english } from '../en/spotSearch';
import type { JapaneseMessages } from '../JapaneseMessages';

export const spotSearch: JapaneseMessages<typeof english> = {
  area: '{{prefecture}}{{municipality}}',
  visited: '訪問済み',
  searching: '検索中…',
  deviceOnly:
    'この端末に保存されているスポットだけを検索しました。通信できると、ほかにも見つかることがあります。',
  empty: {
    title: 'スポットが\n見つかりません',
    message: '名前の一部や\n「四国 12」でも\n検索できます。',
  },
  requestSpot: '追加をリクエスト',
  notListed: '一覧にない場所をリクエスト',
};
