import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface VisibilityNoteProps {
  isPrivate?: boolean;
  visitCount?: number;
}

/** Says who will see the visits that are about to be saved. */
export function VisibilityNote({ isPrivate = false, visitCount = 1 }: VisibilityNoteProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name={isPrivate ? 'lock-closed-outline' : 'earth-outline'} size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {t(isPrivate ? 'record.visibility.private' : 'record.visibility.public', { count: visitCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
