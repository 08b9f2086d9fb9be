import type { VerifyRequest } from '@money-transfer/core/people/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { CodeEntry } from '../../components/forms/CodeEntry';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useCodeResend } from '../../hooks/auth/useCodeResend';
import { wasNotJudged } from '../../services/client/failure';
import { Intro } from './Intro';
import { SupportContacts } from '../../components/feedback/SupportContacts';

interface CodeStepProps {
  challengeId: string;
  /** Says where the code went. */
  message: string;
  onSubmit: (answer: VerifyRequest) => Promise<unknown>;
  onBack?: () => void;
}

export function CodeStep({ challengeId, message, onSubmit, onBack }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const renewal = useCodeResend(challengeId);
  const { secondsLeft } = renewal;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (typed: string) => onSubmit({ challengeId: renewal.challengeId, code: typed }),
    // A code that never reached the server stays, for another try.
    onError: (failure) => wasNotJudged(failure) || setCode(''),
  });

  return (
    <Page wide onBack={onBack}>
      <Intro title="Enter the code" message={`${message} Never share it, not even with us.`} />
      <CodeEntry
        label="SMS code"
        value={code}
        onChange={setCode}
        onComplete={(typed) => mutate(typed)}
        error={error?.message}
      />
      {(isPending || (error && wasNotJudged(error))) && (
        <Button
          label={isPending ? 'Checking' : 'Try again'}
          busy={isPending}
          onPress={() => mutate(code)}
        />
      )}
      <Stack gap="xs">
        <Button
          label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
          kind="quiet"
          compact
          disabled={secondsLeft > 0}
          busy={renewal.busy}
          onPress={renewal.resend}
        />
        <FieldMessage error={renewal.problem} align="center" />
      </Stack>
      <SupportContacts />
    </Page>
  );
}
