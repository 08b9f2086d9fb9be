import type { Forgotten, PendingReset, PinName } from '@money-transfer/core/people/api/account';
import { readNewPassword } from '@money-transfer/core/common/fields';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Page } from '../../components/layout/Page';
import type { PinPrompt } from '../../hooks/auth/usePinSequence';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { RequestFailure } from '../../services/client/failure';
import { resetForgotten } from '../../services/auth/recovery';
import type { PinPair } from '../../services/auth/signIn';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import { chosenPin, existingPin } from './pinPrompts';
import { PinSteps } from './PinSteps';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const PROMPTS: Record<Forgotten, PinPrompt<PinName>[]> = {
  password: [existingPin('signInPin'), existingPin('transactionPin')],
  signInPin: [existingPin('transactionPin'), chosenPin('signInPin')],
  transactionPin: [existingPin('signInPin'), chosenPin('transactionPin')],
  bothPins: [chosenPin('signInPin'), chosenPin('transactionPin')],
};

interface RecoveryProofProps {
  forgotten: Forgotten;
  recoveryToken: string;
  onReset: (reset: PendingReset) => void;
  onRestart: (notice?: string) => void;
}

/** Gathers the password and both PINs, of which the forgotten ones are new. */
export function RecoveryProof({
  onReset,
  onRestart,
  ...request
}: RecoveryProofProps): ReactElement {
  const form = useReaderForm({ password: readNewPassword });
  const [password, setPassword] = useState<string>();
  const goOn = form.handleSubmit((values) => setPassword(values.password));

  if (password !== undefined) {
    const submit = async (pins: PinPair): Promise<void> => {
      try {
        onReset(await resetForgotten({ ...request, password, ...pins }));
      } catch (error) {
        if (!(error instanceof RequestFailure)) throw error;
        const { field, message } = error.problem;
        if (field === 'recoveryToken') return onRestart(message);
        if (field !== 'password') throw error;
        form.setError(field, { message });
        setPassword(undefined);
      }
    };
    return (
      <PinSteps
        title="Reset"
        prompts={PROMPTS[request.forgotten]}
        onSubmit={submit}
        onLeave={() => setPassword(undefined)}
      />
    );
  }

  const isNew = request.forgotten === 'password';
  return (
    <Page wide onBack={onRestart} footer={<Button label="Continue" onPress={goOn} />}>
      <Intro
        title={isNew ? 'Choose a new password' : 'Enter your password'}
        message={isNew ? 'Your two PINs come next, to show that it is you.' : 'The PINs come next.'}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={isNew ? 'New password' : 'Password'}
        isNew={isNew}
        autoFocus
        onSubmitEditing={() => void goOn()}
      />
      <SupportContacts />
    </Page>
  );
}
