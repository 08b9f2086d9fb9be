import type { PinName } from '@money-transfer/core/people/api/account';
import type { PinPrompt } from '../../hooks/auth/usePinSequence';

export const PIN_TITLES: Record<PinName, string> = {
  signInPin: 'sign-in PIN',
  transactionPin: 'transaction PIN',
};

const PURPOSES: Record<PinName, string> = {
  signInPin: 'The four digits that open the app.',
  transactionPin: 'The four digits that approve each payment.',
};

export const PIN_NAMES = Object.keys(PIN_TITLES) as PinName[];

export const existingPin = (name: PinName): PinPrompt<PinName> => ({
  name,
  title: `Enter your ${PIN_TITLES[name]}`,
  message: PURPOSES[name],
});

export const chosenPin = (name: PinName): PinPrompt<PinName> => ({
  name,
  title: `Choose a ${PIN_TITLES[name]}`,
  message: PURPOSES[name],
  repeatTitle: `Repeat your ${PIN_TITLES[name]}`,
  mustDiffer: 'Your two PINs must be different.',
});
