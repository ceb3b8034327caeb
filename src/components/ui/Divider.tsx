import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border }} />;
}
