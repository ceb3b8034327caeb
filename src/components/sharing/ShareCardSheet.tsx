import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { RADIUS } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

interface ShareCardSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** A deep link, offered as an alternative to the image. */
  link?: string;
  /** The card. It is captured as previewed, without the rounded corners, so it needs its own background. */
  children: ReactNode;
}

export function ShareCardSheet({ isVisible, onClose, link, children }: ShareCardSheetProps) {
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

  function shareLink(message: string) {
    Share.share({ message }).catch(() => showToast('error', t('sharing.failed')));
  }

  const footer = (
    <Button icon="share-outline" label={t('sharing.shareImage')} isLoading={isSharing} onPress={shareCard} />
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('common.share')} footer={footer}>
      <View style={styles.preview}>
        <View ref={cardRef} collapsable={false}>
          {children}
        </View>
      </View>
      {!!link && (
        <Button
          variant="outline"
          icon="link-outline"
          label={t('sharing.shareLink')}
          onPress={() => shareLink(link)}
        />
      )}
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
