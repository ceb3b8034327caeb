/**
 * The accepted headings of each column, without case, spaces or punctuation. The leftmost heading of the first
 * list wins; a second list holds vague headings, which can also name an address or a number.
 */
const COLUMN_HEADINGS = {
  place: [
    `place placename spot spotname site sitename temple templename shrine shrinename castle
    templeshrine shrinetemple templeorshrine shrineortemple
    寺社名 社寺名 神社仏閣名 神社仏閣 寺社 社寺 寺院名 神社名 寺名 城名 札所名 神社寺院名 神社お寺 寺院 神社 お寺
    参拝先 訪問先 スポット名 スポット 場所名 施設名 名称 名前 name`,
    '場所 location where 札所',
  ],
  date: [
    `date visitdate datevisited dateofvisit visitedon
    参拝日 参拝年月日 訪問日 参詣日 登城日 拝受日 巡拝日 日付 日にち 年月日 参拝日時 日時`,
    'visited when',
  ],
  prefecture: ['prefecture pref prefecturename prefecturecode 都道府県 都道府県名 県 県名 府県'],
  note: ['note notes memo comment comments remark remarks メモ 備考 感想 コメント ノート'],
  isPrivate: ['private isprivate visibility 非公開 公開範囲 公開設定'],
  spotId: ['spotid'],
  visitId: ['visitid'],
};

export type ColumnName = keyof typeof COLUMN_HEADINGS;

/** A column that the file lacks has index -1. */
export type ColumnIndexes = Record<ColumnName, number>;

/** Drops a hint in brackets too: `Date (dd/mm/yyyy)`. */
function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|[\s_\-./・:*#]/g, '');
}

/** Returns null unless `cells` name both a place column and a date column. */
export function parseHeader(cells: readonly string[]): ColumnIndexes | null {
  const headings = cells.map(normalizeHeading);

  function findColumn(columnName: ColumnName): number {
    const indexes = COLUMN_HEADINGS[columnName].map((list) => {
      const acceptedHeadings = list.split(/\s+/);
      return headings.findIndex((heading) => acceptedHeadings.includes(heading));
    });
    return indexes.find((index) => index >= 0) ?? -1;
  }

  const columns = {
    place: findColumn('place'),
    date: findColumn('date'),
    prefecture: findColumn('prefecture'),
    note: findColumn('note'),
    isPrivate: findColumn('isPrivate'),
    spotId: findColumn('spotId'),
    visitId: findColumn('visitId'),
  };
  return columns.place >= 0 && columns.date >= 0 ? columns : null;
}
