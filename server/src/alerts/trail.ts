import { trailOf, type TrailStep } from '@money-transfer/core/alerts/trail';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import type { Db } from '../platform/db/database';
import { selectAlerts } from './inbox';
import { presentAlert } from './present';

export interface AlertWithTrail extends Alert {
  trail: TrailStep[];
}

/** A transaction's alerts, oldest first, each with the steps that its owner sees in the app. */
export async function alertTrails(db: Db, transactionId: string): Promise<AlertWithTrail[]> {
  const rows = await selectAlerts(db)
    .where('transactionId', '=', transactionId)
    .orderBy('position')
    .execute();
  return rows.map(presentAlert).map((alert) => ({ ...alert, trail: trailOf(alert) }));
}
