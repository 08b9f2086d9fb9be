import { readPassword } from '@money-transfer/core/common/fields';
import { readPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { FormField } from '../../components/forms/FormField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { requestSignIn } from '../../services/auth/signIn';
import { useSessionStore } from '../../stores/session';
import { OWN_PHONE_FIELD } from './fields';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import type { SignedOutProps } from './routes';
import { SubmitBar } from './SubmitBar';
import { SupportContacts } from '../../components/feedback/SupportContacts';

export function SignIn({ navigation }: SignedOutProps<'SignIn'>): ReactElement {
  const ifFocused = useIfFocused();
  const notice = useSessionStore((session) => session.notice);
  const form = useReaderForm({ phone: readPhone, password: readPassword });
  const requestCode = useCodeRequest(requestSignIn);
  const request = useFormRequest(form, async (details) => {
    const { challengeId } = await requestCode(details);
    ifFocused(() => navigation.navigate('VerifyCode', { phone: details.phone, challengeId }));
  });

  const leaveFor = (screen: 'Recover' | 'LostPhone'): void =>
    navigation.navigate(screen, { typedPhone: form.getValues('phone') });

  return (
    <Page wide footer={<SubmitBar label="Continue" {...request} />}>
      <Intro title="Sign in" message="We will text you a code to make sure it is you." />
      {notice && <Callout message={notice} />}
      <Stack>
        <FormField
          control={form.control}
          name="phone"
          {...OWN_PHONE_FIELD}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={request.submit}
        />
        <Stack gap="xs">
          <Button
            label="Forgot your password or a PIN?"
            kind="quiet"
            compact
            onPress={() => leaveFor('Recover')}
          />
          <Button
            label="I lost my phone"
            kind="quiet"
            compact
            onPress={() => leaveFor('LostPhone')}
          />
        </Stack>
      </Stack>
      <SupportContacts />
    </Page>
  );
}
