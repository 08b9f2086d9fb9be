import { account } from '../identity/account/feature';
import { alerts } from '../alerts/feature';
import { auth } from '../identity/auth/feature';
import { bills } from '../products/bills/feature';
import { cards } from '../products/cards/feature';
import { catalogue } from '../money/catalogue/feature';
import type { Feature } from '../platform/feature';
import { flags } from '../money/flags/feature';
import { rateLimits } from '../platform/http/rate-limits';
import { ledger } from '../money/ledger/feature';
import { operations } from '../operator/feature';
import { notices } from '../money/events/notices';
import { payments } from '../money/payments/feature';
import { support } from '../operator/support/feature';
import { swaps } from '../products/swaps/feature';
import { topups } from '../products/topups/feature';
import { transfers } from '../products/transfers/feature';
import { wallet } from '../money/wallet/feature';
import { work } from '../platform/jobs/feature';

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
