import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import type { IdentityDeps } from '../deps';
import { serveLostPhonePage } from './lost-phone';
import { finishDueResets } from './pin-resets';
import { accountRoutes, recoveryRoutes } from './routes';
import { migrations } from './tables';

export const account: Feature<IdentityDeps> = {
  migrations,
  routes: accountRoutes,
  async openRoutes(api, deps) {
    recoveryRoutes(api, deps);
    await serveLostPhonePage(api, deps);
  },
  jobs: [{ name: 'pin-resets', everyMs: MINUTE_MS, run: finishDueResets }],
};
