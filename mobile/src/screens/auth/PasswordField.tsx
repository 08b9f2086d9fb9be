import { PASSWORD_MIN_LENGTH } from '@money-transfer/core/common/fields';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../../components/forms/FormField';
import { IconButton } from '../../components/basics/IconButton';

export function PasswordField<Typed extends FieldValues, Read>({
  isNew,
  ...field
}: FormFieldProps<Typed, Read> & { isNew?: boolean }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? `At least ${PASSWORD_MIN_LENGTH} characters. A few unrelated words work well.`
          : undefined
      }
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? 'Hide what I typed' : 'Show what I typed'}
          colour="muted"
          size={20}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
