import { MINUTE_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { finishDueResets } from './pin-resets';
import { accountRoutes, recoveryRoutes } from './routes';
import { migrations } from './tables';

export const account: Feature = {
  migrations,
  routes: accountRoutes,
  openRoutes: recoveryRoutes,
  chores: [{ name: 'pin-resets', everyMs: MINUTE_MS, run: finishDueResets }],
};
