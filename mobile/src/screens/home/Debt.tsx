import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useOverview } from '../../hooks/home/useOverview';
import { goTo } from '../../navigation/routes';

export function Debt(): ReactElement | null {
  const debtKobo = useOverview().data?.wallet.debtKobo;
  if (!debtKobo) return null;
  return (
    <Callout
      tone="waiting"
      message={`You owe ${formatNaira(debtKobo)} after a correction, which is in your History. Money that comes in pays it first.`}
      action={{ label: 'Pay it', onPress: () => goTo('FundWallet') }}
    />
  );
}
