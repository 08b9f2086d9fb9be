import type { Feature } from '../../platform/feature';
import type { IdentityDeps } from '../deps';
import { securityEventExpiry } from './security-events';
import { migrations } from '../tables';
import { activityQueue } from './activity';
import { recoveryCodeQueue } from './recovery-codes';
import { deviceRoutes, signInRoutes } from './routes';
import { unusedDevices } from './sign-out';
import { challengeExpiry } from './sms-codes';

export const auth: Feature<IdentityDeps> = {
  migrations,
  queues: [activityQueue, recoveryCodeQueue],
  openRoutes: signInRoutes,
  routes: deviceRoutes,
  jobs: [challengeExpiry, securityEventExpiry, unusedDevices],
};
