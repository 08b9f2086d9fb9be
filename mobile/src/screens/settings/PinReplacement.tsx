import type { PinChange } from '@money-transfer/core/people/api/account';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import type { PinPrompt } from '../../hooks/auth/usePinSequence';
import type { ScreenProps } from '../../navigation/routes';
import { replacePin } from '../../services/settings/account';
import { chosenPin, existingPin, PIN_TITLES } from '../auth/pinPrompts';
import { PinSteps } from '../auth/PinSteps';
import { announceChange } from './announceChange';

export function PinReplacement({ route, navigation }: ScreenProps<'PinReplacement'>): ReactElement {
  const ifFocused = useIfFocused();
  const { name } = route.params;
  const prompts: PinPrompt<keyof PinChange>[] = [
    { ...existingPin(name), name: 'currentPin', title: 'Enter your current PIN' },
    {
      ...chosenPin(name),
      name: 'newPin',
      title: 'Choose a new PIN',
      repeatTitle: 'Repeat the new PIN',
      mustDiffer: 'Choose a PIN that is new.',
    },
  ];

  async function submit(change: PinChange): Promise<void> {
    await replacePin(name, change);
    announceChange(PIN_TITLES[name]);
    ifFocused(navigation.goBack);
  }

  return (
    <PinSteps
      title={`Change ${PIN_TITLES[name]}`}
      prompts={prompts}
      onSubmit={submit}
      onLeave={navigation.goBack}
    >
      <Button
        label="Forgot it?"
        kind="quiet"
        compact
        onPress={() => navigation.replace('ForgottenSecret', { name })}
      />
    </PinSteps>
  );
}
