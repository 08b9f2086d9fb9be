import { HOUR_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { activityQueue } from './activity';
import { deviceRoutes, signInRoutes } from './routes';
import { dropOldChallenges } from './sms-codes';
import { migrations } from './tables';

export const auth: Feature = {
  migrations,
  queues: [activityQueue],
  openRoutes: signInRoutes,
  routes: deviceRoutes,
  chores: [{ name: 'sms-challenges', everyMs: HOUR_MS, run: dropOldChallenges }],
};
