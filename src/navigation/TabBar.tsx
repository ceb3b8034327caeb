import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { CARD_SHADOW, FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { TabParamList } from './routeParams';

const RECORD_BUTTON_SIZE = 56;

const TABS = {
  Timeline: { icon: 'newspaper', labelKey: 'common.tabs.timeline' },
  Map: { icon: 'map', labelKey: 'common.tabs.map' },
  Routes: { icon: 'trail-sign', labelKey: 'common.tabs.routes' },
  Profile: { icon: 'person', labelKey: 'common.tabs.profile' },
} as const;

function Tab({
  name,
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'> & { name: keyof TabParamList }) {
  const { t } = useTranslation();
  const { icon, labelKey } = TABS[name];
  const route = state.routes.find((candidate) => candidate.name === name);
  const isSelected = route === state.routes[state.index];

  function selectTab() {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={24}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabProps = { state, navigation };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
        },
      ]}
    >
      <Tab name="Timeline" {...tabProps} />
      <Tab name="Map" {...tabProps} />
      <Touchable
        aria-label={t('common.tabs.record')}
        onPress={() => navigation.navigate('Record')}
        style={styles.recordTarget}
      >
        <LinearGradient colors={FIXED_COLORS.goldGradient} style={styles.recordButton}>
          <Icon name="add" size={30} color="onAccent" />
        </LinearGradient>
      </Touchable>
      <Tab name="Routes" {...tabProps} />
      <Tab name="Profile" {...tabProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 52, paddingTop: SPACING.sm },
  label: { fontSize: 10, lineHeight: 15, letterSpacing: -0.1 },
  recordTarget: { marginTop: -SPACING.lg },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    boxShadow: CARD_SHADOW,
  },
});
