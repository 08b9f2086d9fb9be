// Made-up bundles in the shapes and price ranges that the networks sell. None is a real offer.
import {
  formatAllowance,
  formatValidity,
  HOURS_PER_DAY,
  MB_PER_GB,
} from '@money-transfer/core/top-ups/bundles';
import { naira } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES, NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import type { Offer } from '@money-transfer/core/partners/catalogue';

type Restriction = NonNullable<Offer['restrictions']>[number];
type Sample = [allowanceMb: number, days: number, priceNaira: number, only?: Restriction];

const gb = (count: number): number => Math.round(count * MB_PER_GB);

// prettier-ignore
const SAMPLES: Record<Network, Sample[]> = {
  mtn: [
    [75, 1, 75], [110, 1, 100], [230, 1, 200], [500, 1, 350], [gb(1), 1, 500], [gb(1.5), 2, 600],
    [gb(2), 2, 750], [gb(3.2), 2, 1_000], [500, 0.25, 75, 'night'], [150, 1, 50, 'social'],
    [500, 7, 500], [gb(1), 7, 800], [gb(1.5), 7, 1_000], [gb(3.5), 7, 1_500], [gb(6), 7, 2_500],
    [gb(11), 7, 3_500], [470, 7, 200, 'social'],
    [gb(2), 30, 1_500], [gb(2.7), 30, 2_000], [gb(3.5), 30, 2_500], [gb(7), 30, 3_500],
    [gb(10), 30, 4_500], [gb(12.5), 30, 5_500], [gb(20), 30, 7_500], [gb(36), 30, 11_000],
    [gb(75), 30, 18_000], [gb(1.2), 30, 450, 'social'],
    [gb(90), 60, 25_000], [gb(150), 60, 40_000], [gb(480), 90, 90_000],
  ],
  airtel: [
    [75, 1, 75], [100, 1, 100], [200, 2, 200], [300, 2, 300], [gb(1), 1, 500], [gb(2), 2, 750],
    [gb(3), 2, 1_000], [250, 0.25, 50, 'night'], [gb(1), 3, 300, 'social'],
    [500, 7, 500], [gb(1), 7, 800], [gb(1.5), 7, 1_000], [gb(3.5), 7, 1_500], [gb(10), 7, 3_000],
    [gb(18), 7, 5_000], [gb(1.5), 7, 500, 'social'],
    [gb(2), 30, 1_500], [gb(3), 30, 2_000], [gb(4), 30, 2_500], [gb(8), 30, 3_000],
    [gb(10), 30, 4_000], [gb(13), 30, 5_000], [gb(25), 30, 8_000], [gb(60), 30, 15_000],
    [gb(100), 30, 20_000],
    [gb(300), 90, 50_000], [gb(350), 120, 60_000],
  ],
  glo: [
    [45, 1, 50], [105, 1, 100], [235, 2, 200], [gb(1), 1, 350], [gb(2), 1, 500], [gb(3.5), 2, 750],
    [750, 0.25, 120, 'night'], [335, 2, 100, 'social'], [gb(2.5), 2, 500, 'weekend'],
    [gb(1.5), 7, 500], [gb(3.5), 7, 1_000], [gb(6), 7, 1_500], [gb(8.5), 7, 2_000],
    [gb(1.1), 14, 750], [gb(1.8), 15, 500, 'social'],
    [gb(2.6), 30, 1_000], [gb(5), 30, 1_500], [gb(6.2), 30, 2_000], [gb(7.5), 30, 2_500],
    [gb(10), 30, 3_000], [gb(16), 30, 5_000], [gb(28), 30, 8_000], [gb(38), 30, 10_000],
    [gb(107), 30, 20_000],
    [gb(310), 60, 50_000], [gb(475), 90, 75_000],
  ],
  '9mobile': [
    [40, 1, 50], [83, 1, 100], [150, 1, 150], [250, 1, 200], [650, 3, 500], [gb(1), 1, 550],
    [gb(2), 3, 900], [gb(1), 0.25, 200, 'night'], [300, 1, 100, 'social'], [gb(3), 2, 800, 'weekend'],
    [650, 7, 550], [gb(1.5), 7, 950], [gb(3.4), 7, 1_500], [gb(7), 7, 2_800],
    [gb(1), 7, 400, 'social'],
    [gb(2), 30, 1_000], [gb(2.3), 30, 1_200], [gb(4.5), 30, 2_000], [gb(5.2), 30, 2_500],
    [gb(6.2), 30, 3_000], [gb(8.4), 30, 4_000], [gb(11.4), 30, 5_000], [gb(25), 30, 10_000],
    [gb(50), 30, 18_000],
    [gb(75), 90, 30_000], [gb(165), 180, 60_000],
  ],
};

function bundleOffer(network: Network, [allowanceMb, days, priceNaira, only]: Sample): Offer {
  const validityHours = days * HOURS_PER_DAY;
  const what = [formatAllowance(allowanceMb), only].filter(Boolean).join(' ');
  return {
    category: 'data',
    provider: network,
    providerName: NETWORK_NAMES[network],
    code: [network, `${allowanceMb}mb`, `${validityHours}h`, only].filter(Boolean).join('-'),
    name: `${NETWORK_NAMES[network]} ${what}, ${formatValidity(validityHours)}`,
    priceKobo: naira(priceNaira),
    allowanceMb,
    validityHours,
    restrictions: only ? [only] : [],
    sample: true,
  };
}

export const SAMPLE_BUNDLES = NETWORKS.flatMap((network) =>
  SAMPLES[network].map((sample) => bundleOffer(network, sample)),
);

export const AIRTIME_OFFERS = NETWORKS.map((network): Offer => ({
  category: 'airtime',
  provider: network,
  providerName: NETWORK_NAMES[network],
  code: `${network}-airtime`,
  name: `${NETWORK_NAMES[network]} airtime`,
  priceKobo: null,
}));

/** As many more monthly MTN bundles as a test of a long list needs. */
export const fillerBundles = (count: number): Offer[] =>
  Array.from({ length: count }, (_, index) =>
    bundleOffer('mtn', [gb(1) + 1 + index * 32, 30, 1_000 + index * 10]),
  );
