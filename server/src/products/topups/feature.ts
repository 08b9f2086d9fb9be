import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import { airtimeKind, dataKind } from './kinds';
import { listRoutes } from './lists/routes';
import { remindOfEndingBundles } from './people/reminders';
import { peopleRoutes } from './people/routes';
import { peopleMigrations } from './people/tables';
import { planRoutes } from './plans/routes';
import { routinesJob } from './routines/job';
import { routineRoutes } from './routines/routes';
import { routineMigrations } from './routines/tables';
import { topUpRoutes } from './routes';
import { migrations } from './tables';

export const topups: MoneyFeature = {
  migrations: { ...migrations, ...peopleMigrations, ...routineMigrations },
  routes(api, deps) {
    topUpRoutes(api, deps);
    planRoutes(api, deps);
    listRoutes(api, deps);
    peopleRoutes(api, deps);
    routineRoutes(api, deps);
  },
  paymentKinds: [airtimeKind, dataKind],
  jobs: [
    routinesJob,
    { name: 'bundle-reminders', everyMs: 5 * MINUTE_MS, run: remindOfEndingBundles },
  ],
};
