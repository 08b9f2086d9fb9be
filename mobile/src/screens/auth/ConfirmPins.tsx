import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { submitPins } from '../../services/auth/signIn';
import { existingPin } from './pinPrompts';
import { PinSteps } from './PinSteps';
import { Recovery } from './Recovery';
import { SignOutDialog } from './SignOutDialog';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const PROMPTS = [existingPin('signInPin'), existingPin('transactionPin')];

export function ConfirmPins(): ReactElement {
  const [detour, setDetour] = useState<'recovery' | 'sign_out'>();
  const resume = (): void => setDetour(undefined);
  if (detour === 'recovery') return <Recovery suggested="signInPin" onClose={resume} />;
  return (
    <PinSteps
      title="New phone"
      prompts={PROMPTS}
      onSubmit={submitPins}
      onLeave={() => setDetour('sign_out')}
    >
      <Button label="Forgot a PIN?" kind="quiet" compact onPress={() => setDetour('recovery')} />
      <SupportContacts />
      <SignOutDialog visible={detour === 'sign_out'} onCancel={resume} />
    </PinSteps>
  );
}
