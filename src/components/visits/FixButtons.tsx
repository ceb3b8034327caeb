import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../ui/Button';
import type { Action } from '../ui/Notice';

/** The ways to resolve a change that cannot be sent. The first one is the recommended one. */
export function FixButtons({ fixes }: { fixes: readonly Action[] }) {
  return (
    <View style={styles.fixes}>
      {fixes.map((fix, index) => (
        <Button
          key={fix.label}
          isCompact
          variant={index === 0 ? 'primary' : 'outline'}
          {...fix}
          style={styles.fix}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fix: { flexGrow: 1 },
});
