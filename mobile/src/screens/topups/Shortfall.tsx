import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import type { ReactElement } from 'react';
import { ShortfallCallout } from '../../components/money/ShortfallCallout';
import { useOverview } from '../../hooks/home/useOverview';

/** Advice only: the balance here may be old, and Confirm fetches its own. */
export function Shortfall({ priceKobo = 0 }: { priceKobo?: number }): ReactElement | null {
  const wallet = useOverview().data?.wallet;
  const balanceKobo = wallet ? netBalanceKobo(wallet) : priceKobo;
  return priceKobo > balanceKobo ? (
    <ShortfallCallout shortByKobo={priceKobo - balanceKobo} />
  ) : null;
}
