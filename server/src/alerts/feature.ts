import type { Feature } from '../platform/feature';
import { feedRoutes } from './feed-routes';
import { pushQueue } from './push';
import { inboxRoutes, preferenceRoutes } from './routes';
import { smsQueue } from './sms';
import { migrations } from '../outbox/tables';

export const alerts: Feature = {
  migrations,
  openRoutes: feedRoutes,
  routes(api, services) {
    inboxRoutes(api, services);
    preferenceRoutes(api, services);
  },
  queues: [pushQueue, smsQueue],
};
