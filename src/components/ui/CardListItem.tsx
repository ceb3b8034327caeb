import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Divider } from './Divider';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps a row of a virtualised list so that consecutive rows look like one `RowGroup`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
