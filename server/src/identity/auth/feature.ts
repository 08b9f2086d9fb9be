import { HOUR_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { activityQueue } from './activity';
import { deviceRoutes, signInRoutes } from './routes';
import { dropOldChallenges } from './sms-codes';
import { migrations } from './tables';

export const auth: Feature = {
  migrations,
  queues: [activityQueue],
  openRoutes: signInRoutes,
  routes: deviceRoutes,
  jobs: [{ name: 'sms-challenges', everyMs: HOUR_MS, run: dropOldChallenges }],
};
