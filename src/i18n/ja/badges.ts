import type { badges as english } from '../en/badges';
import type { JapaneseMessages } from '../JapaneseMessages';

export const badges: JapaneseMessages<typeof english> = {
  title: 'バッジ',
  seeAll: 'すべて見る（{{count, number}}）',
  none: 'まだありません',
  firstBadgeHint: '最初の記録で\nバッジを獲得。',
  group: { prefectures: '都道府県', routes: '巡礼', milestones: '節目' },
  earned: '獲得済み',
  earnedOn: '{{date}}に獲得',
  earnedCount: '{{totalCount}}個中{{earnedCount}}個を獲得',
  notVisited: '未訪問',
  remaining: 'あと{{count, number}}か所',
  needsPremium: 'プレミアム',
  requirement: {
    prefecture: '{{name}}で\n記録をつけると\n獲得できます。',
    count_other: '{{count, number}}か所を巡ると\n獲得できます。',
    route: 'すべて巡ると\n獲得できます。',
    allPrefectures: '全国を巡ると\n獲得できます。',
  },
  routeCompleted: 'この巡礼は達成済みです。\nプレミアムに登録すると、\nすぐにバッジを受け取れます。',
  routesArePremium: '巡礼バッジはプレミアムの特典です。登録前に達成した分も対象です。',
  seePremium: 'プレミアムを見る',
  openRoute: '巡礼を開く',
  openVisits: 'この都道府県の記録を見る',
  rank: {
    level: 'レベル{{level}}',
    listLabel: 'ランク一覧',
    start: 'スタート',
    reached: '到達済み',
  },
};
