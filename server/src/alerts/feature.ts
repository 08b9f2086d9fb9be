import { migrations as changeMigrations } from '../outbox/changes';
import { migrations } from '../outbox/tables';
import type { Feature } from '../platform/feature';
import { feedRoutes } from './feed-routes';
import { pushQueue } from './push';
import { inboxRoutes, preferenceRoutes } from './routes';
import { smsQueue } from './sms';

export const alerts: Feature = {
  migrations: { ...migrations, ...changeMigrations },
  openRoutes: feedRoutes,
  routes(api, deps) {
    inboxRoutes(api, deps);
    preferenceRoutes(api, deps);
  },
  queues: [pushQueue, smsQueue],
};
