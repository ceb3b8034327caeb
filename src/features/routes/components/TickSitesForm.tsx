import type { Route } from '@meguricho/domain/catalog/route';
import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulkSummarySheet } from '../../../components/outcome/BulkSummarySheet';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { DateField } from '../../../components/visits/DateField';
import { PrivacySwitch } from '../../../components/visits/PrivacySwitch';
import { VisibilityNote } from '../../../components/visits/VisibilityNote';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useBulkSave } from '../../../hooks/journal/useBulkSave';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import { useRouteView } from '../hooks/useRouteView';
import { useSiteSelection } from '../hooks/useSiteSelection';
import { SameDayWarning } from './SameDayWarning';
import { SiteList } from './SiteList';

/** Records visits to many sites on one date. Without a `circuitNumber` the ticks shown cover all time. */
export function TickSitesForm({ route, circuitNumber }: { route: Route; circuitNumber?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const catalog = useCatalog();
  const { hasPremium } = useSession();
  const view = useRouteView(route, circuitNumber ?? 'allTime');
  const { selectedSpotIds, toggleSpot, selectSpots } = useSiteSelection();
  const { saveEntries, isSaving, summary, clearSummary } = useBulkSave();
  const [visitDate, setVisitDate] = useState(() => toCalendarDate(new Date()));
  const [isPrivate, setIsPrivate] = useState(false);

  // `spotIds` has each spot once, so a temple with two numbers gets one visit.
  const selectedSpots = route.spotIds
    .filter((spotId) => selectedSpotIds.has(spotId))
    .flatMap((spotId) => catalog.getSpot(spotId) ?? []);
  const unvisitedSpotIds = route.spotIds.filter((spotId) => !view.visitedSpots.has(spotId));
  const hasSelection = selectedSpots.length > 0;
  const isBeforeCircuit = visitDate < (view.circuit?.document?.startDate ?? visitDate);
  useDiscardGuard(hasSelection);

  async function saveVisits() {
    const isSaved = await saveEntries(selectedSpots.map((spot) => ({ spot, visitDate, isPrivate })));
    if (isSaved) selectSpots([]);
  }

  function closeSummary() {
    clearSummary();
    navigation.goBack();
  }

  const selectionAction = hasSelection
    ? { label: t('routes.tick.clearSelection'), onPress: () => selectSpots([]) }
    : { label: t('routes.tick.selectUnvisited'), onPress: () => selectSpots(unvisitedSpotIds) };

  const footer = (
    <>
      <SameDayWarning spotIds={selectedSpotIds} visitDate={visitDate} onChangeSpotIds={selectSpots} />
      <Button
        label={
          hasSelection ? t('routes.tick.save', { count: selectedSpots.length }) : t('routes.tick.chooseSites')
        }
        isDisabled={!hasSelection}
        isLoading={isSaving}
        onPress={saveVisits}
      />
    </>
  );

  const listHeader = (
    <View style={styles.form}>
      <Text variant="name">{format.getName(route)}</Text>
      <DateField value={visitDate} onChange={setVisitDate} />
      {isBeforeCircuit && <Notice message={t('routes.tick.beforeCircuit')} />}
      <View style={styles.visibility}>
        <VisibilityNote isPrivate={isPrivate} visitCount={selectedSpots.length} />
        {hasPremium && <PrivacySwitch isPrivate={isPrivate} onChange={setIsPrivate} />}
      </View>
      <SectionHeader
        title={t('routes.siteCount', { count: route.siteCount })}
        action={hasSelection || unvisitedSpotIds.length > 0 ? selectionAction : undefined}
      />
    </View>
  );

  return (
    <Screen header={<Header title={t('routes.tick.start')} />} footer={footer}>
      <SiteList
        view={view}
        selectedSpotIds={selectedSpotIds}
        onPressSite={toggleSpot}
        ListHeaderComponent={listHeader}
      />
      <BulkSummarySheet summary={summary} onClose={closeSummary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  visibility: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
