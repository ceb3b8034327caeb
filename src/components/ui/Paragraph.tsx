import { useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { getMaxFontScale, Text, type TextProps } from './Text';

/** The screen's margins and the padding of a card. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + SPACING.xl);

/**
 * A centred message. Japanese messages contain line breaks between phrases, which apply only while every
 * phrase fits on a line: a phrase that wraps would leave a few characters on a line of their own.
 */
export function Paragraph({ children, variant = 'body', ...props }: TextProps & { children: string }) {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  const maxLineLength = (width - HORIZONTAL_INSET) / characterWidth;
  const lines = children.split('\n');

  return (
    <Text variant={variant} isCentered {...props}>
      {lines.every((line) => line.length <= maxLineLength) ? children : lines.join('')}
    </Text>
  );
}
