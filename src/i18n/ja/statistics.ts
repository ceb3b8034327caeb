import type { statistics as english } from '../en/statistics';
import type { JapaneseMessages } from '../JapaneseMessages';

export const statistics: JapaneseMessages<typeof english> = {
  title: '統計',
  total: { visits: '記録', places: 'スポット', prefectures: '都道府県', goshuin: '御朱印' },
  byMonth: '月別の記録',
  byYear: '年別の記録',
  byCategory: '種類別の記録',
  visitCount_other: '{{count, number}}件',
  lastTwelveMonths: '直近12か月で{{visits}}',
  busiest: '最多：{{period}}',
  since: '{{year}}年から{{visits}}',
  monthLabelFormat: 'M月',
  year: '{{year}}年',
  chartEntry: '{{period}}：{{visits}}',
  routes: '巡礼の進み具合',
  allRoutes: '全{{count, number}}件の巡礼の進み具合',
  browseRoutes: '巡礼を探す',
  emptyTitle: 'まだ記録が\nありません',
  emptyMessage: '記録をつけると、\nここにグラフが表示されます。',
  premium: {
    label: 'プレミアム',
    title: '歩みをグラフで',
    charts: '月別・年別・種類別のグラフ',
    routes: 'すべての巡礼の進み具合',
    routeDetails: '巡礼ごとの参拝期間と日数',
    action: 'プレミアムを見る',
  },
};
