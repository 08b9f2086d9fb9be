// One of the processes that serve a node's port.
import cluster from 'node:cluster';
import { sharePasswordThreads } from '../../identity/auth/hashing';
import { answerScrapes } from '../../operator/metrics';
import { createAddressCounts } from '../http/address-counts';
import { startServer } from '../server';
import type { Settings } from '../settings';
import type { Message } from './messages';

const tell = (message: Message): Promise<unknown> =>
  new Promise((resolve) => cluster.worker?.send(message, resolve));

export async function work(settings: Settings, stopping: Promise<void>): Promise<void> {
  sharePasswordThreads(settings.processCount ?? 1);
  answerScrapes();
  const addressCounts = createAddressCounts((hits) => void tell({ type: 'address_hits', hits }));
  const toldToListen = new Promise<void>((resolve) =>
    process.on('message', (message: Message) => {
      if (message.type === 'listen') resolve();
      if (message.type === 'address_hits') addressCounts.add(message.hits);
    }),
  );
  try {
    const server = await startServer(settings, {
      addressCounts,
      skipsStartUpJobs: !process.env.MONEY_TRANSFER_START_UP_JOBS,
      beforeListening: () =>
        tell({ type: 'ready' }).then(() => Promise.race([toldToListen, stopping])),
    });
    await tell({ type: 'serving' });
    await stopping;
    await server.close();
  } catch (error) {
    // The supervisor says it once for all of us.
    await tell({ type: 'failed', reason: (error as Error).message });
    process.exitCode = 1;
  }
  cluster.worker?.disconnect();
}
