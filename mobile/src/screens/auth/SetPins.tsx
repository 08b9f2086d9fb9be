import { useState, type ReactElement } from 'react';
import { submitPins } from '../../services/auth/signIn';
import { chosenPin } from './pinPrompts';
import { PinSteps } from './PinSteps';
import { SignOutDialog } from './SignOutDialog';

const PROMPTS = [chosenPin('signInPin'), chosenPin('transactionPin')];

export function SetPins(): ReactElement {
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <PinSteps
      title="Set your PINs"
      prompts={PROMPTS}
      onSubmit={submitPins}
      onLeave={() => setIsLeaving(true)}
    >
      <SignOutDialog visible={isLeaving} onCancel={() => setIsLeaving(false)} />
    </PinSteps>
  );
}
