import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Input, type InputProps } from './Input';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'hasError'> {
  label: string;
  /** Shown beside the label, such as 52/2,000. */
  counter?: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, counter, hint, error, ...props }: TextFieldProps) {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <SectionHeader title={label} detail={counter} />
      <Input aria-label={label} hasError={!!error} {...props} />
      {!!message && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'seal' : 'textSecondary'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
