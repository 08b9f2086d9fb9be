import { DAY_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../money/deps';
import { migrations as auditMigrations } from './audit/tables';
import { reconcile, yesterday } from './reconciliation/reconcile';
import { migrations } from './tables';

export const operations: MoneyFeature = {
  migrations: { ...migrations, ...auditMigrations },
  jobs: [
    {
      name: 'reconciliation',
      everyMs: DAY_MS,
      run: (deps) => reconcile({ ...deps, db: deps.patientDb }, yesterday(deps)),
    },
  ],
};
