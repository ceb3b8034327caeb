import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Below this window width, the large title does not fit beside three buttons. */
const MIN_LARGE_TITLE_WINDOW_WIDTH = 360;

interface HeaderProps {
  title?: string;
  /** `tab` has a large title and no back button; `modal` has a close button. */
  kind?: 'stack' | 'tab' | 'modal';
  /** Replaces `navigation.goBack()`. */
  onBack?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, kind = 'stack', onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const hasLargeTitle = kind === 'tab' && windowWidth >= MIN_LARGE_TITLE_WINDOW_WIDTH;
  const goBack = onBack ?? (() => navigation.goBack());

  return (
    <View style={styles.header}>
      {kind === 'stack' && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
      {kind === 'modal' && <IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      <View style={styles.title}>
        {!!title && (
          <Text
            role="heading"
            variant={hasLargeTitle ? 'title' : 'heading'}
            numberOfLines={kind === 'tab' ? 1 : 2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={kind === 'tab' ? 1.1 : 1.3}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
