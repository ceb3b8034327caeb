import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS, SPACING } from '../../../constants/theme';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <View style={styles.identity}>
        <SkeletonBlock width={86} height={86} radius={RADIUS.full} />
        <View style={styles.lines}>
          <SkeletonBlock width="60%" height={24} />
          <SkeletonBlock width="40%" />
        </View>
      </View>
      <SkeletonBlock height={68} radius={RADIUS.card} />
      <SkeletonBlock height={52} radius={RADIUS.button} />
      <SkeletonBlock height={120} radius={RADIUS.card} />
      <SkeletonBlock height={240} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingBottom: SPACING.md },
  lines: { flex: 1, gap: SPACING.md },
});
