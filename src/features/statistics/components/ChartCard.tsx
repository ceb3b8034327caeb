import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';

interface ChartCardProps {
  title: string;
  summary?: string;
  /** Explains the bar that the chart draws in the seal colour. */
  highlight?: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, highlight, children }: ChartCardProps) {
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
        {!!highlight && (
          <Text variant="captionStrong" color="seal">
            {highlight}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
