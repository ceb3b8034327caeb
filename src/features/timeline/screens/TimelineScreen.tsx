import { EMPTY_VISIT_FILTER, isVisitFilterActive } from '@meguricho/domain/visits/visitFilter';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { ActiveFilterChips } from '../../../components/visits/ActiveFilterChips';
import { VisitFilterSheet } from '../../../components/visits/VisitFilterSheet';
import { SPACING } from '../../../constants/theme';
import { ActivityButton } from '../components/ActivityButton';
import { TimelineList } from '../components/TimelineList';
import type { TimelineTab } from '../hooks/useTimeline';

export function TimelineScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<TimelineTab>('all');
  const [filter, setFilter] = useState(EMPTY_VISIT_FILTER);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const isFiltered = isVisitFilterActive(filter);

  const header = (
    <Header kind="tab" title={t('common.appName')}>
      <IconButton
        icon="search"
        label={t('timeline.search.title')}
        onPress={() => navigation.navigate('TimelineSearch')}
      />
      <IconButton
        icon="options-outline"
        label={t(isFiltered ? 'timeline.filterActive' : 'timeline.filter')}
        hasDot={isFiltered}
        onPress={() => setIsFilterSheetVisible(true)}
      />
      <ActivityButton />
    </Header>
  );

  return (
    <Screen header={header}>
      <View style={styles.controls}>
        <View style={styles.tabs}>
          <SegmentedControl
            options={[
              { value: 'all', label: t('timeline.all') },
              { value: 'following', label: t('timeline.following') },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
        <ActiveFilterChips filter={filter} onChange={setFilter} />
      </View>
      <TimelineList
        tab={tab}
        filter={filter}
        onClearFilter={() => setFilter(EMPTY_VISIT_FILTER)}
        onBrowseAll={() => setTab('all')}
      />
      <VisitFilterSheet
        isVisible={isFilterSheetVisible}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.md },
  tabs: { paddingHorizontal: SPACING.lg },
});
