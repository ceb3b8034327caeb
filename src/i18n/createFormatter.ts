import type { RouteRegion, RouteSite } from '@meguricho/domain/catalog/route';
import type { Spot } from '@meguricho/domain/catalog/spot';
import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { getPrefecture } from '@meguricho/domain/geography/prefectures';
import type { Visit } from '@meguricho/domain/visits/visit';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Language } from './createI18n';

/** A spot, a route or a prefecture. */
export interface Named {
  name: string;
  nameEn: string | null;
}

export function createFormatter(language: Language, t: TFunction) {
  const numberFormat = new Intl.NumberFormat(language);

  /** Returns the name in the user's language. */
  function getName({ name, nameEn }: Named): string {
    return language === 'en' && nameEn ? nameEn : name;
  }

  /** Returns the name in the other script, or null when there is only one. */
  function getSecondaryName({ name, nameEn }: Named): string | null {
    if (!nameEn) return null;
    return language === 'en' ? name : nameEn;
  }

  function getPrefectureName(prefectureCode: number): string {
    return getName(getPrefecture(prefectureCode));
  }

  return {
    getName,
    getSecondaryName,
    getPrefectureName,
    getRegionName: (region: RouteRegion): string => t(`common.region.${region}`),

    /** Returns the name of the visit's spot, or its category while the spot is not on the device. */
    getVisitTitle: ({ category }: Pick<Visit, 'category'>, spot: Spot | null | undefined): string =>
      spot ? getName(spot) : t(`common.category.${category}`),

    /** 善通寺 · Kagawa */
    formatSpotSubtitle: (spot: Spot): string =>
      joinDetails(getSecondaryName(spot), getPrefectureName(spot.prefectureCode)),

    /** No. 12, 第12番 or a deity's name. Empty when the site has no label. */
    formatSiteLabel({ label, labelEn }: RouteSite): string {
      if (/^\d+$/.test(label)) return t('common.siteNumber', { number: label });
      return getName({ name: label, nameEn: labelEn });
    },

    /** 10 January 2027 */
    formatDate: (date: CalendarDate): string => dayjs(date).format(t('common.dateFormat.full')),

    /** 10 Jan, with the year when it is not the current one. */
    formatShortDate(date: CalendarDate): string {
      const day = dayjs(date);
      const isCurrentYear = day.year() === new Date().getFullYear();
      return day.format(t(isCurrentYear ? 'common.dateFormat.short' : 'common.dateFormat.shortWithYear'));
    },

    /** January 2027, from `YYYY-MM`. */
    formatMonth: (month: string): string => dayjs(month).format(t('common.dateFormat.month')),

    formatNumber: (value: number): string => numberFormat.format(value),

    /** 52/2,000. Counts code points, as the schemas do. */
    formatLengthCounter: (text: string, maxLength: number): string =>
      `${numberFormat.format([...text].length)}/${numberFormat.format(maxLength)}`,

    formatDistance(distanceMeters: number): string {
      const roundedMeters = Math.round(distanceMeters / 10) * 10;
      if (roundedMeters < 1000) return `${roundedMeters} m`;
      const kilometers = distanceMeters / 1000;
      return `${kilometers < 10 ? kilometers.toFixed(1) : numberFormat.format(Math.round(kilometers))} km`;
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Joins the parts of a subtitle with middle dots, omitting empty ones. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
