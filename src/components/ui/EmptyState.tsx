import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { EmptyPicture, type EmptyPictureName } from '../art/EmptyPicture';
import { Button } from './Button';
import type { Action } from './Notice';
import { Paragraph } from './Paragraph';

/** In points per unit of font scale. Below it, the picture would push the action off the screen. */
const MIN_PICTURE_WINDOW_HEIGHT = 360;

interface EmptyStateProps {
  picture: EmptyPictureName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_PICTURE_WINDOW_HEIGHT && <EmptyPicture name={picture} />}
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
