import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      maxFontSizeMultiplier={1.3}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      spellCheck={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
