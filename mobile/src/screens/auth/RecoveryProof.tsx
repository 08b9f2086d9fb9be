import type { Forgotten, PendingReset, PinName } from '@money-transfer/core/api/account';
import { readNewPassword, readSmsCode } from '@money-transfer/core/fields';
import { formatPhone } from '@money-transfer/core/phone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { useCodeResend } from '../../hooks/useCodeResend';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { PinPrompt } from '../../hooks/usePinSequence';
import { useReaderForm } from '../../hooks/useReaderForm';
import { RequestFailure } from '../../services/failure';
import { resetForgotten } from '../../services/recovery';
import type { PinPair } from '../../services/signIn';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import { chosenPin, existingPin } from './pinPrompts';
import { PinSteps } from './PinSteps';
import type { RecoveryAttempt } from './RecoveryChoice';
import { ResendCode } from './ResendCode';

const PROMPTS: Record<Forgotten, PinPrompt<PinName>[]> = {
  password: [existingPin('signInPin'), existingPin('transactionPin')],
  signInPin: [existingPin('transactionPin'), chosenPin('signInPin')],
  transactionPin: [existingPin('signInPin'), chosenPin('transactionPin')],
  bothPins: [chosenPin('signInPin'), chosenPin('transactionPin')],
};

interface RecoveryProofProps {
  attempt: RecoveryAttempt;
  onReset: (reset: PendingReset) => void;
  onBack: () => void;
}

/** Gathers the code, the password and both PINs, of which the forgotten ones are new. */
export function RecoveryProof({ attempt, onReset, onBack }: RecoveryProofProps): ReactElement {
  const { forgotten, phone } = attempt;
  const resend = useCodeResend(attempt.challengeId);
  const form = useReaderForm({ code: readSmsCode, password: readNewPassword });
  const [typed, setTyped] = useState<{ code: string; password: string }>();
  const goOn = form.handleSubmit(setTyped);
  useHardwareBack(typed ? null : onBack);

  if (typed) {
    const submit = async (pins: PinPair): Promise<void> => {
      try {
        onReset(
          await resetForgotten({ challengeId: resend.challengeId, forgotten, ...typed, ...pins }),
        );
      } catch (error) {
        if (!(error instanceof RequestFailure)) throw error;
        const { field, message } = error.problem;
        if (field !== 'code' && field !== 'password') throw error;
        form.setError(field, { message });
        setTyped(undefined);
      }
    };
    return (
      <PinSteps
        title="Reset"
        prompts={PROMPTS[forgotten]}
        onSubmit={submit}
        onLeave={() => setTyped(undefined)}
      />
    );
  }

  const isNew = forgotten === 'password';
  return (
    <Page wide onBack={onBack} footer={<Button label="Continue" onPress={goOn} />}>
      <Intro
        title="Check your messages"
        message={`If ${formatPhone(phone)} has an account, we sent it six digits by SMS.`}
      />
      <Stack>
        <FormField
          control={form.control}
          name="code"
          label="SMS code"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={isNew ? 'New password' : 'Password'}
          isNew={isNew}
          onSubmitEditing={() => void goOn()}
        />
        <ResendCode {...resend} />
      </Stack>
    </Page>
  );
}
