import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SinglePinMap } from '../../../components/map/SinglePinMap';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';

interface PinPickerSheetProps {
  initialPin: Coordinates | null;
  initialCenter: Coordinates | null;
  category: SpotCategory;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

/** A map inside the form's scroll view would lose its pan gesture, so the pin is placed here. Open while mounted. */
export function PinPickerSheet({
  initialPin,
  initialCenter,
  category,
  onConfirm,
  onClose,
}: PinPickerSheetProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);
  // The user's location is read again on each return to the app, which must not move the map.
  const [center] = useState(initialCenter);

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
        <SinglePinMap
          center={center}
          pin={pin}
          pinLabel={t('spotRequests.pin.label')}
          category={category}
          onPress={setPin}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  map: { flex: 1 },
});
