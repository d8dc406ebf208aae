import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Returns the error to show, or undefined. */
  validate?: (value: string) => string | undefined;
}

/** A TextField bound to react-hook-form, which focuses the first invalid field on submit. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text: string) => validate?.(text) } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
