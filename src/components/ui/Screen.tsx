import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { DARK_THEME, ThemeContext, useTheme } from '../../hooks/useTheme';
import { Footer } from './Footer';

/** The connection banner that every screen shows under its header. */
export const BannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in a padded scroll view. Leave it off for a screen that has its own list or map. */
  isScrollable?: boolean;
  /** For a screen that starts with a `NavySurface`: makes the status bar and header navy, with light content. */
  hasNavyTop?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  hasNavyTop = false,
  refreshControl,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(BannerContext);
  const contentStyle = useListContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  // Above the keyboard, the footer's room for the home bar slides under it.
  const keyboardOffset = footer ? footerHeight - insets.bottom : 0;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasNavyTop && <LightStatusBar />}
      <View style={[{ paddingTop: insets.top }, hasNavyTop && styles.navyTop]}>
        {hasNavyTop ? <ThemeContext value={DARK_THEME}>{header}</ThemeContext> : header}
        {banner}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={keyboardOffset + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[contentStyle, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Screens stay mounted under the next one, so the override applies only while this one is focused. */
function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  navyTop: { backgroundColor: FIXED_COLORS.navyGradient[0] },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
});
