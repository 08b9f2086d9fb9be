import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { goTo } from '../../navigation/routes';
import { Callout } from '../feedback/Callout';

interface ShortfallCalloutProps {
  shortByKobo: number;
  /** Runs before Fund wallet opens, to close a sheet. */
  onLeave?: () => void;
}

export function ShortfallCallout({ shortByKobo, onLeave }: ShortfallCalloutProps): ReactElement {
  function fund(): void {
    onLeave?.();
    goTo('FundWallet');
  }
  return (
    <Callout
      tone="negative"
      message={`Your wallet is ${formatNairaShort(shortByKobo)} short of this payment.`}
      action={{ label: 'Fund wallet', onPress: fund }}
    />
  );
}
