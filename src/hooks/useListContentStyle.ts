import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_CONTENT_INSET } from '../constants/theme';

/** Returns the padding of a screen's list: side margins, and room for the home bar or the Record button. */
export function useListContentStyle() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = isInsideTabs ? TAB_CONTENT_INSET : bottom + SPACING.xl;
  return useMemo(() => ({ paddingHorizontal: SPACING.lg, paddingBottom }), [paddingBottom]);
}
