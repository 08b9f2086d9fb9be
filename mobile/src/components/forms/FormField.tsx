import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Typed extends FieldValues, Read> extends TextFieldProps {
  control: Control<Typed, unknown, Read>;
  name: Path<Typed>;
}

/** A text field bound to a form, usually one from `useReaderForm`. */
export function FormField<Typed extends FieldValues, Read>({
  control,
  name,
  error,
  onChangeText,
  ...rest
}: FormFieldProps<Typed, Read>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      // Leaving a field empty is no mistake until the form is submitted.
      onBlur={() => value !== '' && onBlur()}
      {...rest}
    />
  );
}
