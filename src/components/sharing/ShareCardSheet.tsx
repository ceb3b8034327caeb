import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { RADIUS } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

interface ShareCardSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The card. It is captured as previewed, without the rounded corners, so it needs its own background. */
  children: ReactNode;
}

export function ShareCardSheet({ isVisible, onClose, children }: ShareCardSheetProps) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard() {
    setIsSharing(true);
    try {
      await shareSheet.shareFile(await captureRef(cardRef, { format: 'png' }), 'image/png');
    } catch {
      showToast('error', t('sharing.failed'));
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('common.share')}
      footer={
        <Button
          icon="share-outline"
          label={t('sharing.shareImage')}
          isLoading={isSharing}
          onPress={shareCard}
        />
      }
    >
      <View style={styles.preview}>
        <View ref={cardRef} collapsable={false}>
          {children}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
