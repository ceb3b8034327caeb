import {
  CENTER_ANCHOR,
  isZoomedIn,
  JAPAN_VIEW_BOX,
  MIN_VIEW_BOX_WIDTH,
  zoomViewBox,
} from '@meguricho/domain/map/viewBox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PrefectureMap } from '../../../components/map/PrefectureMap';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { IconButton } from '../../../components/ui/IconButton';
import { SPACING } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useMapGesture, type MapGestureOptions } from '../hooks/useMapGesture';
import { MapLegend } from './MapLegend';
import { PrefectureCounter } from './PrefectureCounter';

const ZOOM_STEP = 2;
/** The middle of the whole map is sea, so the first step zooms towards central Honshu. */
const HONSHU_ANCHOR = { x: 0.35, y: 0.95 };

interface PrefectureMapCardProps extends MapGestureOptions {
  selectedPrefectureCode: number | null;
}

export function PrefectureMapCard({ selectedPrefectureCode, ...gestureOptions }: PrefectureMapCardProps) {
  const { t } = useTranslation();
  const { spotCountByPrefecture } = useProgress();
  const { gesture, onLayout } = useMapGesture(gestureOptions);
  const { viewBox, setViewBox } = gestureOptions;
  const isZoomed = isZoomedIn(viewBox);

  return (
    <Card isFlush>
      <View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={onLayout}>
            <PrefectureMap
              spotCountByPrefecture={spotCountByPrefecture}
              highlightedPrefectureCode={selectedPrefectureCode}
              viewBox={viewBox}
            />
          </View>
        </GestureDetector>
        <View style={styles.overlay}>
          {isZoomed ? (
            <View style={styles.resetButton}>
              <Button
                isCompact
                variant="primary"
                icon="contract-outline"
                label={t('map.wholeMap')}
                onPress={() => setViewBox(JAPAN_VIEW_BOX)}
              />
            </View>
          ) : (
            <PrefectureCounter />
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.footer}>
        <MapLegend />
        <IconButton
          isPlain
          icon="remove"
          label={t('map.zoomOut')}
          isDisabled={!isZoomed}
          onPress={() => setViewBox(zoomViewBox(viewBox, 1 / ZOOM_STEP, CENTER_ANCHOR))}
        />
        <IconButton
          isPlain
          icon="add"
          label={t('map.zoomIn')}
          isDisabled={viewBox.width <= MIN_VIEW_BOX_WIDTH}
          onPress={() =>
            setViewBox(zoomViewBox(viewBox, ZOOM_STEP, isZoomed ? CENTER_ANCHOR : HONSHU_ANCHOR))
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: SPACING.md, pointerEvents: 'box-none' },
  resetButton: { position: 'absolute', right: 0, bottom: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
