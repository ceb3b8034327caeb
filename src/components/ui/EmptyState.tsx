import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { EmptyPicture, type EmptyPictureName } from '../art/EmptyPicture';
import { Button } from './Button';
import type { Action } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  picture: EmptyPictureName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <EmptyPicture name={picture} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  message: { alignSelf: 'stretch' },
  action: { marginTop: SPACING.md, minWidth: 180 },
});
