import { nationalPhone } from '../people/phone';

export const NETWORKS = ['mtn', 'airtel', 'glo', '9mobile'] as const;
export type Network = (typeof NETWORKS)[number];

export const NETWORK_NAMES: Record<Network, string> = {
  mtn: 'MTN',
  airtel: 'Airtel',
  glo: 'Glo',
  '9mobile': '9mobile',
};

// From the carrier table of google/libphonenumber (Apache-2.0), July 2026.
const PREFIXES: Record<Network, RegExp> = {
  mtn: /^0(702[56]|70[3467]|80[36]|81[0346]|90[36]|91[36])/,
  airtel: /^0(70[18]|80[28]|812|90[1247]|91[12])/,
  glo: /^0(705|80[57]|81[15]|905|915)/,
  '9mobile': /^0(809|81[78]|90[89])/,
};

/** Only a guess, since numbers get ported. Works on the first digits of a number too. */
export const guessNetwork = (phone: string): Network | undefined =>
  NETWORKS.find((network) => PREFIXES[network].test(nationalPhone(phone)));
