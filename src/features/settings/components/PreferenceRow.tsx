import { useState } from 'react';

import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { type Option, OptionSheet } from '../../../components/ui/OptionSheet';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string | null>({ icon, ...props }: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
