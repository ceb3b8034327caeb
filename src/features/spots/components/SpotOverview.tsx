import type { Spot } from '@meguricho/domain/catalog/spot';
import { getPrefecture } from '@meguricho/domain/geography/prefectures';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MiniMap } from '../../../components/map/MiniMap';
import { RouteProgressList } from '../../../components/routes/RouteProgressList';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { VisitRow } from '../../../components/visits/VisitRow';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';
import { SpotSummaryCard } from './SpotSummaryCard';

const INITIAL_VISIT_COUNT = 3;
const VISIT_PAGE_SIZE = 20;

/** Everything on a spot's page that works offline. Memoised, because it heads a list that renders with each page. */
export const SpotOverview = memo(function SpotOverview({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useCatalog().getRoutesForSpot(spot.id);
  const ownVisits = useVisits().filter((visit) => visit.spotId === spot.id);
  const [shownVisitCount, setShownVisitCount] = useState(INITIAL_VISIT_COUNT);
  const address = spot.address ?? `${getPrefecture(spot.prefectureCode).name}${spot.municipality ?? ''}`;

  return (
    <View style={styles.overview}>
      <SpotSummaryCard
        spot={spot}
        isVisited={ownVisits.length > 0}
        ownPhoto={ownVisits.flatMap((visit) => visit.photos)[0]}
      />
      {spot.isArchived && <Notice message={t('spots.archived')} />}
      <Card isFlush>
        <MiniMap pin={spot} name={format.getName(spot)} category={spot.category} />
        <ListRow icon="location-outline" title={address} subtitle={spot.municipalityEn ?? undefined} />
      </Card>
      {spot.coordinatePrecision === 'area' && <Notice message={t('spots.approximatePin')} />}

      {routes.length > 0 && (
        <>
          <SectionHeader title={t('spots.routes')} />
          <RouteProgressList routes={routes} spotId={spot.id} />
        </>
      )}

      {ownVisits.length > 0 && (
        <>
          <SectionHeader title={t('spots.ownVisits')} detail={String(ownVisits.length)} />
          <RowGroup>
            {ownVisits.slice(0, shownVisitCount).map((visit) => (
              <VisitRow key={visit.id} visit={visit} isTitledByDate />
            ))}
            {ownVisits.length > shownVisitCount && (
              <Button
                variant="link"
                label={t('spots.showMore')}
                onPress={() => setShownVisitCount(shownVisitCount + VISIT_PAGE_SIZE)}
              />
            )}
          </RowGroup>
        </>
      )}

      <SectionHeader title={t('spots.publicVisits')} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
