import { getYear, type CalendarDate } from './calendarDate';

/** Newest first. */
export const JAPANESE_ERAS = [
  { name: '令和', initial: 'R', startDate: '2019-05-01' },
  { name: '平成', initial: 'H', startDate: '1989-01-08' },
  { name: '昭和', initial: 'S', startDate: '1926-12-25' },
  { name: '大正', initial: 'T', startDate: '1912-07-30' },
  { name: '明治', initial: 'M', startDate: '1868-10-23' },
] as const;

/** Formats `date` as a goshuin carries it (令和9年1月10日). Returns null before the Meiji era. */
export function formatEraDate(date: CalendarDate): string | null {
  const era = JAPANESE_ERAS.find(({ startDate }) => startDate <= date);
  if (!era) return null;

  const [year, month, day] = date.split('-').map(Number);
  const eraYear = Number(year) - Number(getYear(era.startDate)) + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年${month}月${day}日`;
}
