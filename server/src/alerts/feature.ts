import type { MoneyFeature } from '../money/deps';
import { migrations as changeMigrations } from '../outbox/changes';
import { migrations as reportMigrations } from '../outbox/sms-reports';
import { migrations } from '../outbox/tables';
import { feedRoutes } from './feed-routes';
import { pushQueue } from './push';
import { inboxRoutes, preferenceRoutes } from './routes';
import { smsQueue } from './sms';
import { smsReports } from './sms-reports';

export const alerts: MoneyFeature = {
  migrations: { ...migrations, ...changeMigrations, ...reportMigrations },
  openRoutes: feedRoutes,
  routes(api, deps) {
    inboxRoutes(api, deps);
    preferenceRoutes(api, deps);
  },
  events: [smsReports],
  queues: [pushQueue, smsQueue],
};
