import { NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useNetworkHealth } from '../../hooks/topups/useTopUps';

const ADVICE = {
  slow: 'Top-ups are taking longer than usual to arrive.',
  failing: 'Most recent top-ups did not arrive. If yours fails, we refund you.',
};

/** Says which of these networks are slow or failing. */
export function NetworkTrouble({ networks }: { networks: Network[] }): ReactElement[] {
  const health = useNetworkHealth();
  return [...new Set(networks)].flatMap((network) => {
    const condition = health?.[network] ?? 'ok';
    if (condition === 'ok') return [];
    const title = `${NETWORK_NAMES[network]} is ${condition} right now`;
    return <Callout key={network} tone="waiting" title={title} message={ADVICE[condition]} />;
  });
}
