import type { RouteSite } from '@meguricho/domain/catalog/route';
import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailLine } from '../../../components/DetailLine';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { NextSiteButton } from './NextSiteButton';
import { SiteMark } from './SiteMark';

interface SiteRowProps {
  site: RouteSite;
  /** The latest visit. Undefined when the site is not ticked. */
  visitDate?: CalendarDate;
  isNext?: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (spotId: string) => void;
}

export const SiteRow = memo(function SiteRow({
  site,
  visitDate,
  isNext = false,
  isSelected,
  onPress,
}: SiteRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const spot = useCatalog().getSpot(site.spotId);

  const name = spot ? format.getName(spot) : t('routes.site.unknown');
  const siteLabel = format.formatSiteLabel(site);
  const dateText = visitDate && format.formatShortDate(visitDate);
  const status = dateText ? t('routes.site.visited', { date: dateText }) : t('routes.site.notVisited');
  const hasLargeText = useHasLargeText();
  const dateLabel = !!dateText && (
    <Text variant="caption" color="textSecondary">
      {dateText}
    </Text>
  );
  const isCheckbox = isSelected !== undefined;

  return (
    <View style={!hasLargeText && styles.columns}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[name, siteLabel, status].filter(Boolean).join(', ')}
        onPress={() => onPress(site.spotId)}
        style={[styles.row, !hasLargeText && styles.fill]}
      >
        <SiteMark site={site} category={spot?.category} isVisited={visitDate !== undefined} />
        <View style={styles.fill}>
          <Text variant="name">{name}</Text>
          <DetailLine details={[siteLabel, spot && format.getSecondaryName(spot)]} />
          {hasLargeText && dateLabel}
        </View>
        {!hasLargeText && dateLabel}
        {isCheckbox && (
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? 'primary' : 'borderStrong'}
          />
        )}
      </Touchable>
      {isNext && spot && (
        <NextSiteButton spot={spot} style={hasLargeText ? styles.nextBelow : styles.nextBeside} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  nextBeside: { marginRight: SPACING.lg },
  nextBelow: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  fill: { flex: 1 },
});
