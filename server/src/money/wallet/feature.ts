import { SECOND_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../deps';
import { requestMissingAccountNumbers } from './account-numbers';
import { creditNotices } from './credits';
import { walletRoutes } from './routes';
import { migrations } from './tables';

export const wallet: MoneyFeature = {
  migrations,
  routes: walletRoutes,
  events: [creditNotices],
  jobs: [{ name: 'account-numbers', everyMs: 5 * SECOND_MS, run: requestMissingAccountNumbers }],
};
