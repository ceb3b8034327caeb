import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Removes the padding, for rows and pictures that reach the card's edge. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function Card({ isFlush = false, onPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    { backgroundColor: colors.surface },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg },
  flush: { overflow: 'hidden' },
});
