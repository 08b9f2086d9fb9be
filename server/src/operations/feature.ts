import { DAY_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { serveMetrics } from './metrics';
import { reconcile, yesterday } from './reconcile';
import { migrations } from './tables';

export const operations: Feature = {
  migrations,
  openRoutes: serveMetrics,
  chores: [
    {
      name: 'reconciliation',
      everyMs: DAY_MS,
      run: (services) => reconcile(services, yesterday(services)),
    },
  ],
};
