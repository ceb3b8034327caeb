import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, useWindowDimensions, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FontScalingContext } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { ScaledPreview } from './ScaledPreview';

/** The shared image is the same on every phone. */
const CARD_WIDTH = 360;
/** Leaves room for the sheet's title and buttons on a short phone. */
const PREVIEW_HEIGHT_RATIO = 0.52;

interface ShareCardSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** A deep link, offered as an alternative to the image. */
  link?: string;
  /** The card. It is captured without the preview's rounded corners, so it needs its own background. */
  children: ReactNode;
}

export function ShareCardSheet({ isVisible, onClose, link, children }: ShareCardSheetProps) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { width, height } = useWindowDimensions();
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
      <ScaledPreview
        contentWidth={CARD_WIDTH}
        maxWidth={width - 2 * SPACING.lg}
        maxHeight={height * PREVIEW_HEIGHT_RATIO}
      >
        <View ref={cardRef} collapsable={false}>
          <FontScalingContext value={false}>{children}</FontScalingContext>
        </View>
      </ScaledPreview>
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
