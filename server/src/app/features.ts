import { check } from '../alerts/check/feature';
import { credits } from '../alerts/credits/feature';
import { alerts } from '../alerts/feature';
import { stall } from '../alerts/stall/feature';
import { account } from '../identity/account/feature';
import { auth } from '../identity/auth/feature';
import { catalogue } from '../money/catalogue/feature';
import { notices } from '../money/events/notices';
import { flags } from '../money/flags/feature';
import { ledger } from '../money/ledger/feature';
import { payments } from '../money/payments/feature';
import { wallet } from '../money/wallet/feature';
import { ownLimits } from '../money/wallet/own-limits';
import { operations } from '../operator/feature';
import { reports } from '../operator/reports/feature';
import { support } from '../operator/support/feature';
import { idempotency } from '../platform/idempotency';
import { migrations as scheduleMigrations } from '../platform/jobs/scheduled';
import { rateLimits } from '../platform/rate-limits';
import { bills } from '../products/bills/feature';
import { cards } from '../products/cards/feature';
import { statements } from '../products/statements/feature';
import { swaps } from '../products/swaps/feature';
import { topups } from '../products/topups/feature';
import { transfers } from '../products/transfers/feature';
import type { AppFeature } from './services';
import { vacuumEmbedded } from './vacuum';

export const FEATURES: AppFeature[] = [
  { migrations: scheduleMigrations, jobs: [vacuumEmbedded] },
  rateLimits,
  idempotency,
  notices,
  auth,
  ledger,
  flags,
  alerts,
  credits,
  check,
  stall,
  wallet,
  ownLimits,
  payments,
  catalogue,
  transfers,
  topups,
  cards,
  bills,
  swaps,
  statements,
  support,
  account,
  operations,
  reports,
];
