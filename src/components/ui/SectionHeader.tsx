import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from './Button';
import type { Action } from './Notice';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A count or limit, such as 2/4. */
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <Button variant="link" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.md, maxWidth: '60%' },
});
