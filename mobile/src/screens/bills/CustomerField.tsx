import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { FormField, type FormFieldProps } from '../../components/forms/FormField';
import { NameCheck } from '../../components/forms/NameCheck';
import { Stack } from '../../components/layout/Stack';
import type { CustomerCheck } from '../../hooks/bills/useBills';

interface CustomerFieldProps<Typed extends FieldValues, Read, Found> extends FormFieldProps<
  Typed,
  Read
> {
  check: CustomerCheck<Found>;
  onVerify: () => void;
  /** The line beneath the customer's name. */
  describe: (found: Found) => string;
}

/** A meter or smartcard number, with a Verify button and what the biller says of it. */
export function CustomerField<
  Typed extends FieldValues,
  Read,
  Found extends { customerName: string },
>({ check, onVerify, describe, ...field }: CustomerFieldProps<Typed, Read, Found>): ReactElement {
  return (
    <Stack gap="md">
      <FormField
        inputMode="numeric"
        autoComplete="off"
        maxLength={40}
        hint={check.isAsked ? undefined : 'Verify it to see whose it is.'}
        onSubmitEditing={onVerify}
        trailing={
          !check.lookup.isSuccess && (
            <Button label="Verify" kind="quiet" compact onPress={onVerify} />
          )
        }
        {...field}
      />
      {check.isAsked && (
        <NameCheck lookup={check.lookup}>
          {(found) => (
            <Callout tone="positive" title={found.customerName} message={describe(found)} />
          )}
        </NameCheck>
      )}
    </Stack>
  );
}
