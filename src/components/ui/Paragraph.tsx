import { useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { getMaxFontScale, Text, type TextProps } from './Text';

/** The screen's margins and the padding of a card. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + SPACING.xl);

/**
 * A centred message. In Japanese messages, a line break marks the end of a phrase. The breaks apply when the
 * message needs several lines and every phrase fits on one, because a phrase that wraps leaves a ragged line.
 */
export function Paragraph({ children, variant = 'body', ...props }: TextProps & { children: string }) {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  const fitsOnLine = (text: string) => text.length * characterWidth <= width - HORIZONTAL_INSET;
  const phrases = children.split('\n');
  const joinedText = phrases.join('');

  return (
    <Text variant={variant} isCentered {...props}>
      {!fitsOnLine(joinedText) && phrases.every(fitsOnLine) ? children : joinedText}
    </Text>
  );
}
