import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Text, type TextProps } from './ui/Text';

export type Detail = string | null | undefined | false;

interface DetailLineProps extends Pick<
  TextProps,
  'variant' | 'color' | 'selectable' | 'maxFontSizeMultiplier'
> {
  details: readonly Detail[];
}

/** Secondary details that wrap between items. Joined into one text, Japanese would wrap inside a name. */
export function DetailLine({ details, ...textProps }: DetailLineProps) {
  const shownDetails = details.filter(Boolean);
  return (
    <View style={styles.line}>
      {shownDetails.map((detail, index) => (
        <Text key={index} variant="caption" color="textSecondary" {...textProps} style={styles.detail}>
          {index < shownDetails.length - 1 ? `${detail}\u00A0·` : detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  detail: { flexShrink: 1 },
});
