import type { TextFieldProps } from '../../components/forms/TextField';

export const OWN_PHONE_FIELD = {
  label: 'Phone number',
  placeholder: '0803 123 4567',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextFieldProps;
