import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';

export function ChartCard({
  title,
  summary,
  children,
}: {
  title: string;
  summary?: string;
  children: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {!!summary && (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
