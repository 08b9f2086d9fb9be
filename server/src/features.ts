import { account } from './account/feature';
import { alerts } from './alerts/feature';
import { auth } from './auth/feature';
import { bills } from './bills/feature';
import { cards } from './cards/feature';
import { catalogue } from './catalogue/feature';
import type { Feature } from './feature';
import { flags } from './flags/feature';
import { rateLimits } from './http/rate-limits';
import { ledger } from './ledger/feature';
import { operations } from './operations/feature';
import { notices } from './partners/notices';
import { payments } from './payments/feature';
import { support } from './support/feature';
import { swaps } from './swaps/feature';
import { topups } from './topups/feature';
import { transfers } from './transfers/feature';
import { wallet } from './wallet/feature';
import { work } from './work/feature';

export const FEATURES: Feature[] = [
  work,
  rateLimits,
  notices,
  auth,
  ledger,
  flags,
  alerts,
  wallet,
  payments,
  catalogue,
  transfers,
  topups,
  cards,
  bills,
  swaps,
  support,
  account,
  operations,
];
