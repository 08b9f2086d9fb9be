import {
  readEmail,
  readFirstName,
  readLastName,
  readNewPassword,
} from '@money-transfer/core/common/fields';
import { readPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import type { TextFieldProps } from '../../components/forms/TextField';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { requestSignUp } from '../../services/auth/signIn';
import { OWN_PHONE_FIELD } from './fields';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import type { SignedOutProps } from './routes';
import { SubmitBar } from './SubmitBar';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const READERS = {
  phone: readPhone,
  firstName: readFirstName,
  lastName: readLastName,
  email: readEmail,
  password: readNewPassword,
};

const NAME_FIELD = { autoCapitalize: 'words', autoCorrect: false } as const;

export function SignUp({ navigation }: SignedOutProps<'SignUp'>): ReactElement {
  const ifFocused = useIfFocused();
  const form = useReaderForm(READERS);
  const requestCode = useCodeRequest(requestSignUp);
  const request = useFormRequest(form, async (details) => {
    const { challengeId } = await requestCode(details);
    ifFocused(() => navigation.navigate('VerifyCode', { phone: details.phone, challengeId }));
  });
  const { control } = form;
  const leadsTo = (next: keyof typeof READERS): Partial<TextFieldProps> => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  });

  return (
    <Page wide footer={<SubmitBar label="Continue" {...request} />}>
      <Intro title="Create your account" message="Your name goes on your account number." />
      <Stack>
        <FormField control={control} name="phone" {...OWN_PHONE_FIELD} {...leadsTo('firstName')} />
        <FormField
          control={control}
          name="firstName"
          label="First name"
          autoComplete="given-name"
          {...NAME_FIELD}
          {...leadsTo('lastName')}
        />
        <FormField
          control={control}
          name="lastName"
          label="Last name"
          autoComplete="family-name"
          {...NAME_FIELD}
          {...leadsTo('email')}
        />
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...leadsTo('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          isNew
          onSubmitEditing={request.submit}
        />
      </Stack>
      <SupportContacts />
    </Page>
  );
}
