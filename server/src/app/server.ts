import { setTimeout as sleep } from 'node:timers/promises';
import { FEATURES } from './features';
import type { Api } from '../platform/http/api';
import { buildApi } from './http/build';
import { openServices, type Services, type Overrides } from './services';
import type { Settings } from './settings';
import { runStartUpJobs } from '../platform/jobs/scheduled';
import { startWorker } from '../platform/jobs/queue';

const DRAIN_MS = 3_000;

export interface RunningServer {
  url: string;
  api: Api;
  services: Services;
  /** Resolves once no queue has anything due or under way. */
  idle(): Promise<void>;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  overrides?: Overrides,
): Promise<RunningServer> {
  const services = await openServices(settings, FEATURES, overrides);
  try {
    await runStartUpJobs(services);
    const api = await buildApi(services);
    const url = await api.listen({ host: settings.host, port: settings.port, backlog: 4096 });
    const workers = FEATURES.flatMap(({ queues = [] }) =>
      queues.map((queue) => startWorker(services, queue)),
    );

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
