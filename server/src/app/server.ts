import { setTimeout as sleep } from 'node:timers/promises';
import { requirePartnersInUse } from '../operator/partners-in-use';
import type { Api } from '../platform/http/api';
import { startWorker } from '../platform/jobs/queue';
import { startSchedule } from '../platform/jobs/scheduled';
import { FEATURES } from './features';
import type { AddressCounts } from './http/address-counts';
import { buildApi } from './http/build';
import { openServices, type Overrides, type Services } from './services';
import type { Settings } from './settings';

const DRAIN_MS = 3_000;

export interface RunningServer {
  url: string;
  api: Api;
  services: Services;
  /** Resolves once no queue has anything due or under way. */
  idle(): Promise<void>;
  close(): Promise<void>;
}

/** What a node with several processes asks of each. */
interface AsWorker {
  addressCounts?: AddressCounts;
  skipsStartUpJobs?: boolean;
  beforeListening?: () => Promise<unknown>;
}

export async function startServer(
  settings: Settings,
  { addressCounts, skipsStartUpJobs, beforeListening, ...overrides }: Overrides & AsWorker = {},
): Promise<RunningServer> {
  const services = await openServices('node', settings, FEATURES, overrides);
  try {
    await requirePartnersInUse(services);
    const schedule = await startSchedule(
      services,
      FEATURES.flatMap(({ jobs = [] }) => jobs),
      skipsStartUpJobs,
    );
    const api = await buildApi(services, addressCounts);
    await api.ready();
    await beforeListening?.();
    const url = await api.listen({ host: settings.host, port: settings.port, backlog: 4096 });
    const queues = [schedule, ...FEATURES.flatMap(({ queues = [] }) => queues)];
    const workers = queues.map((queue) => startWorker(services, queue));

    return {
      url,
      api,
      services,
      async idle() {
        // One queue's work makes another's, so go round until a whole pass finds none.
        let foundWork = true;
        while (foundWork) {
          foundWork = false;
          for (const worker of workers) foundWork = (await worker.drain()) || foundWork;
        }
      },
      async close() {
        await api.close();
        const stopped = Promise.all(workers.map((worker) => worker.stop()));
        await Promise.race([stopped, sleep(DRAIN_MS, undefined, { ref: false })]);
        // A call that is cut short has an unknown outcome: its row stays pending for another node.
        await services.partners.hangUp();
        await stopped;
        await services.close();
      },
    };
  } catch (error) {
    await services.close();
    throw error;
  }
}
