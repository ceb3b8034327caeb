import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DatePickerSheetProps {
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function DatePickerSheet({ onDone, onClose, children }: DatePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('common.chooseDate')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      {children}
    </Sheet>
  );
}
