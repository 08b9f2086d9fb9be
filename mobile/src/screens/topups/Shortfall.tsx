import type { ReactElement } from 'react';
import { ShortfallCallout } from '../../components/money/ShortfallCallout';
import { useOverview } from '../../hooks/home/useOverview';

/** Advice only: the balance here may be old, and Confirm fetches its own. */
export function Shortfall({ priceKobo = 0 }: { priceKobo?: number }): ReactElement | null {
  const balanceKobo = useOverview().data?.wallet.balanceKobo ?? priceKobo;
  return priceKobo > balanceKobo ? (
    <ShortfallCallout shortByKobo={priceKobo - balanceKobo} />
  ) : null;
}
