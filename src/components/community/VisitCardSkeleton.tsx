import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function VisitCardSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} isFlush>
          <SkeletonBlock height={180} radius={0} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="70%" height={10} />
            <View style={styles.author}>
              <SkeletonBlock width={28} height={28} radius={RADIUS.full} />
              <SkeletonBlock width={80} height={10} />
            </View>
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, padding: SPACING.lg },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
