import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { finishDueResets } from './pin-resets';
import { accountRoutes, recoveryRoutes } from './routes';
import { migrations } from './tables';

export const account: Feature = {
  migrations,
  routes: accountRoutes,
  openRoutes: recoveryRoutes,
  jobs: [{ name: 'pin-resets', everyMs: MINUTE_MS, run: finishDueResets }],
};
