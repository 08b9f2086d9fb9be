import type { Problem } from '@money-transfer/core/common/api';
import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { useBalanceWords } from '../../hooks/home/useHiddenBalance';
import { pinRefusal } from '../forms/pin-refusal';
import { PinPad } from '../forms/PinPad';

interface TransactionPinPadProps {
  onComplete: (pin: string) => Promise<unknown>;
  refusal?: Problem;
  disabled?: boolean;
}

export function TransactionPinPad({
  onComplete,
  refusal,
  disabled,
}: TransactionPinPadProps): ReactElement {
  const online = useOnline();
  const discreet = useBalanceWords();
  return (
    <PinPad
      compact
      onComplete={onComplete}
      disabled={disabled || !online}
      hint={online ? 'Enter your transaction PIN' : 'You are offline. Connect to continue.'}
      error={online && refusal ? discreet(pinRefusal(refusal)) : undefined}
    />
  );
}
