import { MINUTE_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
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
  chores: [{ name: 'bundle-reminders', everyMs: 5 * MINUTE_MS, run: remindOfEndingBundles }],
};
