import type { Spot } from '@meguricho/domain/catalog/spot';
import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { SaveOutcome } from '@meguricho/domain/progress/saveOutcome';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, SlideInDown } from 'react-native-reanimated';

import { VISIT_INSCRIPTIONS } from '../../../components/art/sealInscriptions';
import { OutcomeCards } from '../../../components/outcome/OutcomeCards';
import { OutcomeHeading } from '../../../components/outcome/OutcomeHeading';
import { Button } from '../../../components/ui/Button';
import { BannerContext, Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';

const SLIDE_IN = SlideInDown.duration(260).easing(Easing.out(Easing.cubic));

export interface VisitResult {
  spot: Spot;
  visitDate: CalendarDate;
  outcome: SaveOutcome;
}

interface ResultSheetProps {
  result: VisitResult;
  onRecordAnother: () => void;
}

/** Part of the screen rather than a modal, so that a route opens above it and Back returns to it. */
export function ResultSheet({ result: { spot, visitDate, outcome }, onRecordAnother }: ResultSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const visitCount = useProgress().visitedSpots.get(spot.id)?.visitCount ?? 1;

  const ordinalText =
    outcome.newSpotCount > 0
      ? t('record.result.place', { count: outcome.spotCount, ordinal: true })
      : t('record.result.repeat', { count: visitCount, ordinal: true });

  return (
    // The sync banner would come and go as the visit uploads, and shift the sheet.
    <BannerContext value={null}>
      <Screen
        hasNavyTop
        footer={
          <>
            {!isOnline && (
              <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
                {t('record.result.offline')}
              </Text>
            )}
            <View style={styles.buttons}>
              <Button
                variant="outline"
                label={t('record.result.recordAnother')}
                onPress={onRecordAnother}
                style={styles.button}
              />
              <Button label={t('common.done')} onPress={() => navigation.goBack()} style={styles.button} />
            </View>
          </>
        }
      >
        <View style={styles.backdrop}>
          <Animated.View entering={SLIDE_IN} style={[styles.panel, { backgroundColor: colors.background }]}>
            <ScrollView contentContainerStyle={styles.content}>
              <OutcomeHeading
                inscription={VISIT_INSCRIPTIONS[spot.category]}
                title={format.getName(spot)}
                details={[ordinalText, format.formatDate(visitDate)]}
              />
              <OutcomeCards
                outcome={outcome}
                spotId={spot.id}
                onSelectRoute={(routeId) => navigation.navigate('RouteDetail', { routeId })}
              />
            </ScrollView>
          </Animated.View>
        </View>
      </Screen>
    </BannerContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingTop: SPACING.md, backgroundColor: FIXED_COLORS.navyGradient[0] },
  panel: { flex: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
});
