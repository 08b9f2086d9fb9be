// Made-up bundles in the shapes, numbers and price ranges that the networks sell. None is a real offer.
import type { Bonus, Restriction } from '@money-transfer/core/money/api/products';
import {
  describeBonus,
  formatAllowance,
  formatValidity,
  HOURS_PER_DAY,
  MB_PER_GB,
} from '@money-transfer/core/top-ups/bundles';
import { naira } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES, NETWORKS, type Network } from '@money-transfer/core/top-ups/networks';
import type { Offer } from '@money-transfer/core/partners/catalogue';

type Term = Restriction | Bonus;
type Size = number | { unlimitedAtMbps: number };
type Sample = [allowanceMb: Size, days: number, priceNaira: number, ...terms: Term[]];

const gb = (count: number): number => Math.round(count * MB_PER_GB);
const unlimited = (unlimitedAtMbps: number): Size => ({ unlimitedAtMbps });
const night = (allowanceMb: number): Bonus => ({ use: 'night', allowanceMb });
const video = (allowanceMb: number): Bonus => ({ use: 'video', allowanceMb });
const social = (allowanceMb: number): Bonus => ({ use: 'social', allowanceMb });
const calls = (minutes: number): Bonus => ({ use: 'calls', minutes });

// prettier-ignore
const SAMPLES: Record<Network, Sample[]> = {
  mtn: [
    [75, 1, 75], [110, 1, 100], [230, 1, 200], [500, 1, 350], [gb(1), 1, 500], [gb(1.5), 2, 600],
    [gb(2), 2, 750], [gb(2.5), 2, 900], [gb(3.2), 2, 1_000], [gb(4), 2, 1_200], [gb(7), 2, 1_800],
    [500, 0.25, 75, 'night'], [150, 1, 50, 'social'],
    [500, 7, 500, video(gb(1))], [600, 7, 600, calls(15)], [gb(1), 7, 800], [gb(1.5), 7, 1_000],
    [gb(1.8), 7, 1_200, calls(6)], [gb(3.5), 7, 1_500], [gb(6), 7, 2_500], [gb(11), 7, 3_500],
    [gb(15), 7, 5_000], [470, 7, 200, 'social'],
    [gb(2), 30, 1_500], [gb(2.7), 30, 2_000], [gb(3.5), 30, 2_500, night(gb(2)), calls(5)],
    [gb(5), 30, 3_000, night(gb(2))], [gb(7), 30, 3_500], [gb(10), 30, 4_500, calls(10)],
    [gb(12.5), 30, 5_500], [gb(16.5), 30, 6_500], [gb(20), 30, 7_500],
    [gb(25), 30, 9_000, video(gb(4))], [gb(36), 30, 11_000], [gb(65), 30, 16_000],
    [gb(75), 30, 18_000], [gb(1.2), 30, 450, 'social'],
    [gb(30), 30, 9_000, 'router'], [gb(60), 30, 14_500, 'router'], [gb(120), 30, 24_000, 'router'],
    [gb(200), 30, 37_500, 'router', video(gb(5))], [unlimited(25), 30, 45_000, 'router'],
    [gb(90), 60, 25_000], [gb(150), 60, 40_000], [gb(480), 90, 90_000],
    [gb(450), 90, 75_000, 'router'], [gb(1_536), 365, 225_000, 'router'],
  ],
  airtel: [
    [75, 1, 75], [100, 1, 100], [200, 2, 200], [300, 2, 300], [500, 1, 350], [gb(1), 1, 500],
    [gb(1.5), 2, 600, night(gb(2)), social(200)], [gb(2), 2, 750], [gb(3), 2, 1_000],
    [gb(5), 2, 1_500, night(gb(2)), social(200)], [250, 0.25, 50, 'night'], [gb(1), 3, 300, 'social'],
    [500, 7, 500], [gb(1), 7, 800], [gb(1.5), 7, 1_000], [gb(3.5), 7, 1_500],
    [gb(6), 7, 2_500, night(gb(2))], [gb(10), 7, 3_000], [gb(18), 7, 5_000], [gb(1.5), 7, 500, 'social'],
    [gb(2), 30, 1_500], [gb(3), 30, 2_000], [gb(4), 30, 2_500, night(gb(2)), social(200)],
    [gb(8), 30, 3_000], [gb(10), 30, 4_000], [gb(13), 30, 5_000], [gb(18), 30, 6_000],
    [gb(25), 30, 8_000], [gb(35), 30, 10_000], [gb(60), 30, 15_000, night(gb(2)), social(200)],
    [gb(100), 30, 20_000], [gb(160), 30, 30_000],
    [gb(13), 30, 5_000, 'router'], [gb(40), 30, 10_000, 'router'], [gb(125), 30, 20_000, 'router'],
    [unlimited(20), 30, 30_000, 'router'], [unlimited(60), 30, 50_000, 'router'],
    [gb(300), 90, 50_000], [gb(350), 120, 60_000], [gb(680), 365, 100_000],
    [unlimited(20), 90, 80_000, 'router'], [unlimited(60), 90, 135_000, 'router'],
  ],
  glo: [
    [40, 1, 50, night(5)], [120, 1, 100, night(5)], [250, 2, 200, night(25)], [gb(1), 1, 350],
    [gb(2), 1, 500], [gb(1), 2, 500, night(gb(1))], [gb(1.5), 2, 600, night(gb(2))], [gb(3), 3, 890],
    [750, 0.25, 120, 'night'], [335, 2, 100, 'social'], [gb(2.5), 2, 500, 'weekend'],
    [500, 7, 500, night(gb(1))], [gb(1.5), 7, 1_000, night(gb(2))], [gb(4), 7, 1_500, night(gb(2))],
    [gb(6.5), 7, 2_000, night(gb(2.5))], [gb(1.1), 14, 750], [gb(6.1), 15, 2_000],
    [gb(1.8), 15, 500, 'social'],
    [gb(1.1), 30, 1_000, night(gb(1.5))], [gb(2.2), 30, 1_500, night(gb(3))],
    [gb(3.25), 30, 2_000, night(gb(3))], [gb(4.25), 30, 2_500, night(gb(3))],
    [gb(8.5), 30, 3_000, night(gb(2))], [gb(10.5), 30, 4_000, night(gb(2))],
    [gb(14.5), 30, 5_000, night(gb(2.5))], [gb(26), 30, 8_000, night(gb(2))],
    [gb(38), 30, 10_000, night(gb(4))], [gb(62), 30, 15_000, night(gb(2))],
    [gb(105), 30, 20_000, night(gb(2))], [unlimited(10), 30, 40_000], [gb(165), 30, 30_000, 'router'],
    [gb(310), 60, 50_000], [gb(475), 90, 75_000],
  ],
  '9mobile': [
    [40, 1, 50], [83, 1, 100], [150, 1, 150, night(100)], [250, 1, 200], [650, 3, 500], [gb(1), 1, 550],
    [gb(2), 3, 900], [gb(1), 0.25, 200, 'night'], [300, 1, 100, 'social'], [gb(3), 2, 800, 'weekend'],
    [650, 7, 550], [gb(1.5), 7, 950], [gb(3.4), 7, 1_500], [gb(7), 7, 2_800, social(100)],
    [gb(1), 7, 400, 'social'],
    [gb(2), 30, 1_000], [gb(2.3), 30, 1_200], [gb(4.5), 30, 2_000], [gb(5.2), 30, 2_500],
    [gb(6.2), 30, 3_000], [gb(8.4), 30, 4_000], [gb(11.4), 30, 5_000], [gb(25), 30, 10_000],
    [gb(50), 30, 18_000], [gb(80), 30, 20_000, 'router'],
    [gb(75), 90, 30_000], [gb(165), 180, 60_000],
  ],
};

function bundleOffer(network: Network, [size, days, priceNaira, ...terms]: Sample): Offer {
  const validityHours = days * HOURS_PER_DAY;
  const restrictions = terms.filter((term) => typeof term === 'string');
  const bonuses = terms.filter((term) => typeof term !== 'string');
  const own =
    typeof size === 'number'
      ? { code: `${size}mb`, name: formatAllowance(size), fields: { allowanceMb: size } }
      : {
          code: `${size.unlimitedAtMbps}mbps`,
          name: `Unlimited ${size.unlimitedAtMbps} Mbps`,
          fields: { unlimited: true, speedMbps: size.unlimitedAtMbps },
        };
  const parts = [[own.name, ...restrictions].join(' '), ...bonuses.map(describeBonus)];
  return {
    category: 'data',
    provider: network,
    providerName: NETWORK_NAMES[network],
    code: [network, own.code, `${validityHours}h`, ...restrictions].join('-'),
    name: `${NETWORK_NAMES[network]} ${parts.join(' + ')}, ${formatValidity(validityHours)}`,
    priceKobo: naira(priceNaira),
    ...own.fields,
    validityHours,
    restrictions,
    bonuses,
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
