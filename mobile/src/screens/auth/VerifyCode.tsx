import { formatPhone } from '@money-transfer/core/phone';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CodeEntry } from '../../components/CodeEntry';
import { Page } from '../../components/Page';
import { useCodeResend } from '../../hooks/useCodeResend';
import { submitCode } from '../../services/signIn';
import { Intro } from './Intro';
import { ResendCode } from './ResendCode';
import type { SignedOutProps } from './routes';

export function VerifyCode({ route }: SignedOutProps<'VerifyCode'>): ReactElement {
  const { phone } = route.params;
  const [code, setCode] = useState('');
  const resend = useCodeResend(route.params.challengeId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (typed: string) =>
      submitCode(phone, { challengeId: resend.challengeId, code: typed }),
    // A code that never reached the server stays, for another try.
    onError: ({ unanswered }) => unanswered || setCode(''),
  });

  return (
    <Page wide>
      <Intro
        title="Enter the code"
        message={`We sent six digits by SMS to ${formatPhone(phone)}. Never share them, not even with us.`}
      />
      <CodeEntry
        label="SMS code"
        value={code}
        onChange={setCode}
        onComplete={(typed) => mutate(typed)}
        error={error?.message}
      />
      {(isPending || error?.unanswered) && (
        <Button
          label={isPending ? 'Checking' : 'Try again'}
          busy={isPending}
          onPress={() => mutate(code)}
        />
      )}
      <ResendCode {...resend} />
    </Page>
  );
}
