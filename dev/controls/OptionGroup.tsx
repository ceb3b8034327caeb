import { Pressable, StyleSheet, Text, View } from 'react-native';

import { FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../src/constants/theme';

interface OptionGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selected?: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  title,
  options,
  selected,
  onSelect,
}: OptionGroupProps<Option>) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            aria-selected={option === selected}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selected && styles.selectedOption]}
          >
            <Text style={[styles.label, option === selected && styles.selectedLabel]}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { ...TYPOGRAPHY.overline, color: FIXED_COLORS.onNavySecondary },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.onNavyTrack,
  },
  selectedOption: { backgroundColor: FIXED_COLORS.gold },
  label: { ...TYPOGRAPHY.captionStrong, color: FIXED_COLORS.onNavy },
  selectedLabel: { color: FIXED_COLORS.navy },
});
