import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../forms/FormField';
import { Text } from '../basics/Text';

type AmountFieldProps<Typed extends FieldValues, Read> = Omit<
  FormFieldProps<Typed, Read>,
  'label'
> & { label?: string };

export function AmountField<Typed extends FieldValues, Read>({
  label = 'Amount',
  ...rest
}: AmountFieldProps<Typed, Read>): ReactElement {
  return (
    <FormField
      label={label}
      inputMode="decimal"
      autoComplete="off"
      maxLength={24}
      placeholder="0.00"
      leading={
        <Text variant="button" aria-hidden>
          ₦
        </Text>
      }
      {...rest}
    />
  );
}
