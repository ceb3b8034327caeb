import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { PinMap } from './PinMap';

interface PinPickerSheetProps {
  initialPin: Coordinates | null;
  center: Coordinates | null;
  category: SpotCategory;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

/** A map inside the form's scroll view would lose its pan gesture, so the pin is placed here. Open while mounted. */
export function PinPickerSheet({ initialPin, center, category, onConfirm, onClose }: PinPickerSheetProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);

  function confirmPin() {
    if (pin) onConfirm(pin);
    onClose();
  }

  return (
    <Sheet
      isVisible
      hasOwnList
      title={t('spotRequests.pin.pickerTitle')}
      onClose={onClose}
      footer={<Button label={t('spotRequests.pin.confirm')} isDisabled={!pin} onPress={confirmPin} />}
    >
      <Text color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.hint}>
        {t('spotRequests.pin.pickerHint')}
      </Text>
      <View style={styles.map}>
        <PinMap center={center} pin={pin} category={category} onPress={setPin} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  map: { flex: 1 },
});
