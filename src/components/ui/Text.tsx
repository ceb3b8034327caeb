import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Display sizes are already large, so they grow less than body text. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  counterLarge: 1.2,
  heading: 1.6,
  subheading: 1.6,
  name: 1.7,
  counter: 1.6,
  button: 1.6,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE[variant] ?? 2;
}

/** Whether the text inside follows the system's font size. Text that is part of a picture does not. */
export const FontScalingContext = createContext(true);

/** A fixed line height does not shrink, so iOS takes the font down to 4 pt when the frame is rounded below it. */
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

/** Prevents a last line of one or two characters, which Japanese text often leaves. */
const BALANCED_LINE_BREAKS = { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'push-out' } as const;

export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...(isCentered && BALANCED_LINE_BREAKS)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
        style,
      ]}
      {...props}
    />
  );
}
