import { SECOND_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../deps';
import { requestMissingAccountNumbers } from './account-numbers';
import { inboundCredits } from './credits';
import { walletRoutes } from './routes';

export const wallet: MoneyFeature = {
  routes: walletRoutes,
  events: [inboundCredits],
  jobs: [{ name: 'account-numbers', everyMs: 5 * SECOND_MS, run: requestMissingAccountNumbers }],
};
