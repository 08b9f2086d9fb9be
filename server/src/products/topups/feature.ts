import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { airtimeKind, dataKind } from './kinds';
import { remindOfEndingBundles } from './reminders';
import { derivedRoutes, savedRoutes } from './routes';
import { migrations } from './tables';

export const topups: Feature = {
  migrations,
  routes(api, services) {
    derivedRoutes(api, services);
    savedRoutes(api, services);
  },
  paymentKinds: [airtimeKind, dataKind],
  jobs: [{ name: 'bundle-reminders', everyMs: 5 * MINUTE_MS, run: remindOfEndingBundles }],
};
