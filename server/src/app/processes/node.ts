import cluster from 'node:cluster';
import { startServer } from '../server';
import { createLog } from '../services';
import type { Settings } from '../settings';
import { shareOf } from './share';
import { supervise } from './supervisor';
import { work } from './worker';

/** Serves until `stopping`, in one process or in several that each run the command again. */
export async function runNode(settings: Settings, stopping: Promise<void>): Promise<void> {
  if (cluster.isWorker) return work(shareOf(settings), stopping);

  const log = createLog(settings);
  const { phone, email } = settings.business?.support ?? {};
  if (!phone && !email) {
    log.warn('BUSINESS_FILE gives no support contact, so a locked-out user cannot reach you');
  }
  const draining = stopping.then(() => log.info('draining'));
  if (settings.processCount !== 1) return supervise(settings, log, draining);

  const server = await startServer(settings);
  await draining;
  await server.close();
}
