import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'error' | 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the form's schema rejects the value. */
  invalidMessage: string;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}
