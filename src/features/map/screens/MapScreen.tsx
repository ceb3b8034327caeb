import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalGate } from '../../../components/JournalGate';
import { ShareCardSheet } from '../../../components/sharing/ShareCardSheet';
import { Header } from '../../../components/ui/Header';
import { HeaderButton } from '../../../components/ui/HeaderButton';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useJournalStatus } from '../../../hooks/journal/useJournal';
import { MapShareCard } from '../components/MapShareCard';
import { PinsView } from '../components/PinsView';
import { PrefecturesView } from '../components/PrefecturesView';

const MAP_MODES = ['pins', 'prefectures'] as const;

export function MapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const journalStatus = useJournalStatus();
  // The prefecture map needs no tiles, so it is the one that always works offline.
  const [mode, setMode] = useState<(typeof MAP_MODES)[number]>('prefectures');
  const [isSharing, setIsSharing] = useState(false);

  const header = (
    <Header kind="tab" title={t('map.title')}>
      <HeaderButton
        icon="navigate-outline"
        label={t('map.nearby')}
        onPress={() => navigation.navigate('Nearby')}
      />
      <IconButton
        icon="share-outline"
        label={t('map.share')}
        isDisabled={journalStatus !== 'ready'}
        onPress={() => setIsSharing(true)}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <View style={styles.modes}>
        <SegmentedControl
          options={MAP_MODES.map((value) => ({ value, label: t(`map.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      <JournalGate skeleton={<MapSkeleton />}>
        {mode === 'pins' ? <PinsView /> : <PrefecturesView />}
      </JournalGate>
      <ShareCardSheet isVisible={isSharing} onClose={() => setIsSharing(false)}>
        <MapShareCard />
      </ShareCardSheet>
    </Screen>
  );
}

function MapSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={440} radius={RADIUS.card} />
      <SkeletonBlock height={200} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
