import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';

interface OptionChipProps<Value> {
  icon?: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter chip that opens an `OptionSheet`. It looks selected unless `value` is null. */
export function OptionChip<Value extends string | null>({ icon, ...sheetProps }: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
