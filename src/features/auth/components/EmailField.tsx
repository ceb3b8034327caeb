import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/ui/FormField';
import { Icon } from '../../../components/ui/Icon';

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  returnKeyType: 'next' | 'send';
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      invalidMessage={t('auth.failure.invalidEmail')}
      leading={<Icon name="mail-outline" color="textSecondary" />}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
