import { naira } from '@money-transfer/core/money/naira';
import { NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import { SwapTerms } from '@money-transfer/core/partners/swaps';
import { outage } from '../http';
import type { SandboxModule } from '../module';

// Made up, like every price here.
const TERMS: Record<Network, Omit<SwapTerms, 'network'>> = {
  mtn: { rateBasisPoints: 8000, receivingPhone: '+2348030000000', transferMaxKobo: naira(5_000) },
  airtel: {
    rateBasisPoints: 7500,
    receivingPhone: '+2348020000000',
    transferMaxKobo: naira(5_000),
  },
  glo: { rateBasisPoints: 7000, receivingPhone: '+2348050000000', transferMaxKobo: naira(1_000) },
  '9mobile': {
    rateBasisPoints: 7000,
    receivingPhone: '+2348090000000',
    transferMaxKobo: naira(5_000),
  },
};

const RateChange = SwapTerms.pick({ network: true, rateBasisPoints: true });

export const swapTerms: SandboxModule = ({ app, store, switches }) => {
  const changedRates = store.map<number>('swap-rates');
  const termsOf = (network: Network): SwapTerms => ({
    ...TERMS[network],
    network,
    rateBasisPoints: changedRates.get(network) ?? TERMS[network].rateBasisPoints,
  });

  app.get('/biller/swap-terms', () => {
    if (switches.now().lookup === 'down') throw outage();
    return { terms: NETWORKS.map(termsOf) };
  });

  app.post('/control/swaps/rate', { schema: { body: RateChange } }, ({ body }) => {
    changedRates.set(body.network, body.rateBasisPoints);
    return termsOf(body.network);
  });
};
