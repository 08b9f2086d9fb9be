import { DAY_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../platform/feature';
import { serveMetrics } from './metrics';
import { reconcile, yesterday } from './reconciliation/reconcile';
import { migrations } from './tables';

export const operations: Feature = {
  migrations,
  openRoutes: serveMetrics,
  jobs: [
    {
      name: 'reconciliation',
      everyMs: DAY_MS,
      run: (services) => reconcile(services, yesterday(services)),
    },
  ],
};
