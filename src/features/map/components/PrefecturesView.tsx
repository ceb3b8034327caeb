import type { Region } from '@meguricho/domain/geography/prefectures';
import { getRegionViewBox } from '@meguricho/domain/map/japanLayout';
import { computeRegionProgress } from '@meguricho/domain/map/regionProgress';
import { JAPAN_VIEW_BOX } from '@meguricho/domain/map/viewBox';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { PrefectureMapCard } from './PrefectureMapCard';
import { PrefectureSheet } from './PrefectureSheet';
import { RegionRow } from './RegionRow';

export function PrefecturesView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const { spotCountByPrefecture, visitCount } = useProgress();
  const [viewBox, setViewBox] = useState(JAPAN_VIEW_BOX);
  const [expandedRegion, setExpandedRegion] = useState<Region | null>(null);
  const [selectedPrefectureCode, setSelectedPrefectureCode] = useState<number | null>(null);

  function toggleRegion(region: Region) {
    const isCollapsing = region === expandedRegion;
    setExpandedRegion(isCollapsing ? null : region);
    setViewBox(isCollapsing ? JAPAN_VIEW_BOX : getRegionViewBox(region));
  }

  return (
    <>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        {visitCount === 0 && (
          <Notice
            icon="color-fill-outline"
            message={t('map.firstVisit')}
            action={{ label: t('map.recordVisit'), onPress: () => navigation.navigate('Record') }}
          />
        )}
        <PrefectureMapCard
          viewBox={viewBox}
          setViewBox={setViewBox}
          selectedPrefectureCode={selectedPrefectureCode}
          onSelectPrefecture={setSelectedPrefectureCode}
        />
        <Card isFlush style={styles.regions}>
          {computeRegionProgress(spotCountByPrefecture).map((progress) => (
            <RegionRow
              key={progress.region}
              {...progress}
              isExpanded={progress.region === expandedRegion}
              onToggle={() => toggleRegion(progress.region)}
              onSelectPrefecture={setSelectedPrefectureCode}
            />
          ))}
        </Card>
      </ScrollView>
      {selectedPrefectureCode !== null && (
        <PrefectureSheet
          prefectureCode={selectedPrefectureCode}
          onClose={() => setSelectedPrefectureCode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  regions: { paddingVertical: SPACING.sm },
});
