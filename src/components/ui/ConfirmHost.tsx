import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { useConfirmStore } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/**
 * Shows the dialog of `useConfirm()`. The app and each open sheet mount one, because a view at the root
 * cannot cover a native modal, and iOS does not present two sibling modals at once.
 */
export function ConfirmHost() {
  const { t } = useTranslation();
  const hostId = useId();
  const store = useConfirmStore();
  const request = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.request : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    if (!request) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      request.settle(false);
      return true;
    });
    return () => subscription.remove();
  }, [request]);

  if (!request) return null;

  return (
    <View
      testID="confirm-dialog"
      role="alertdialog"
      accessibilityViewIsModal
      onAccessibilityEscape={() => request.settle(false)}
      style={styles.scrim}
    >
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="subheading" isCentered>
            {request.title}
          </Text>
          {!!request.message && (
            <Text color="textSecondary" isCentered>
              {request.message}
            </Text>
          )}
        </ScrollView>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'accent'}
          onPress={() => request.settle(true)}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => request.settle(false)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: FIXED_COLORS.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '85%', gap: SPACING.sm, paddingTop: SPACING.xl },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
