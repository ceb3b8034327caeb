import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SPACING } from '../../constants/theme';
import type { ConfirmRequest } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Card } from './Card';
import { Paragraph } from './Paragraph';

export function ConfirmDialog({ request }: { request: ConfirmRequest }) {
  const { t } = useTranslation();

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(request.title);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      request.settle(false);
      return true;
    });
    return () => subscription.remove();
  }, [request]);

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
          <Paragraph role="heading" variant="subheading">
            {request.title}
          </Paragraph>
          {!!request.message && <Paragraph color="textSecondary">{request.message}</Paragraph>}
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
  dialog: { width: '100%', maxWidth: 344, maxHeight: '92%', gap: SPACING.sm, paddingTop: SPACING.xl },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
