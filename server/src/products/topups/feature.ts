import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import { airtimeKind, dataKind } from './kinds';
import { remindOfEndingBundles } from './reminders';
import { derivedRoutes, savedRoutes } from './routes';
import { migrations } from './tables';

export const topups: MoneyFeature = {
  migrations,
  routes(api, deps) {
    derivedRoutes(api, deps);
    savedRoutes(api, deps);
  },
  paymentKinds: [airtimeKind, dataKind],
  jobs: [{ name: 'bundle-reminders', everyMs: 5 * MINUTE_MS, run: remindOfEndingBundles }],
};
