import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { CategoryIcon } from '../art/CategoryIcon';
import { NavySurface } from '../ui/NavySurface';
import { Text } from '../ui/Text';

interface ShareCardFrameProps {
  /** Defaults to the signed-in user's name. */
  authorName?: string;
  children: ReactNode;
}

/** The navy background of a share card, signed with its author's name and the app's. */
export function ShareCardFrame({ authorName, children }: ShareCardFrameProps) {
  const { t } = useTranslation();
  const { profile } = useSession();

  return (
    <NavySurface style={styles.card}>
      {children}
      <View style={styles.signature}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.userName}>
          {authorName ?? profile.displayName}
        </Text>
        <CategoryIcon category="shrine" size={18} fill={FIXED_COLORS.gold} />
        <Text variant="name" color="accentText">
          {t('common.appName')}
        </Text>
      </View>
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl },
  signature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  userName: { flex: 1 },
});
