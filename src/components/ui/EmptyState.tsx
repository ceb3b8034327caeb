import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { EmptyPicture, type EmptyPictureName } from '../art/EmptyPicture';
import { Button } from './Button';
import type { Action } from './Notice';
import { Paragraph } from './Paragraph';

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
      <Paragraph role="heading" variant="heading" style={styles.title}>
        {title}
      </Paragraph>
      {!!message && (
        <Paragraph color="textSecondary" style={styles.message}>
          {message}
        </Paragraph>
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
