// The first process of a node with several. It hands out connections, and replaces a worker that dies.
import cluster, { type Worker } from 'node:cluster';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Logger } from 'pino';
import { serveClusterMetrics } from '../../operator/metrics';
import type { Settings } from '../settings';
import type { Message } from './messages';

/** Before another try at a worker that could not start, as during a database outage. */
const RETRY_MS = SECOND_MS;

/** A worker that has just died cannot be told, and its exit is dealt with anyway. */
const tell = (worker: Worker, message: Message): void => void worker.send(message, () => {});

const living = (): Worker[] =>
  Object.values(cluster.workers ?? {}).flatMap((worker) => worker ?? []);

/** Rejects if the worker fails or ends before it says this. */
const hear = (worker: Worker, type: Message['type']): Promise<void> =>
  new Promise((resolve, reject) => {
    worker.on('message', (message: Message) => {
      if (message.type === type) resolve();
      if (message.type === 'failed') reject(new Error(message.reason));
    });
    worker.once('disconnect', () => reject(new Error('A process ended while it was starting.')));
  });

/** None listens until all are ready, so that the first does not get every connection. */
async function start(workers: Worker[]): Promise<void> {
  const fromAll = (type: Message['type']): Promise<unknown> =>
    Promise.all(workers.map((worker) => hear(worker, type)));
  await Promise.all([
    fromAll('ready').then(() => workers.forEach((worker) => tell(worker, { type: 'listen' }))),
    // From the start, so that one which dies while it waits for the others is noticed.
    fromAll('serving'),
  ]);
}

/** Not `events.once`, which would reject on a write that failed. */
const exitOf = (worker: Worker): Promise<unknown> =>
  new Promise((resolve) => (worker.isDead() ? resolve(undefined) : worker.once('exit', resolve)));

async function end(worker: Worker): Promise<void> {
  worker.process.kill('SIGTERM');
  await exitOf(worker);
}

/** Resolves once it has been told to stop and every worker has drained. */
export async function supervise(
  { processCount = 1, metrics }: Settings,
  log: Logger,
  stopping: Promise<void>,
): Promise<void> {
  let isStopping = false;
  const stopped = stopping.then(() => void (isStopping = true));
  const workers = Array.from({ length: processCount }, (_, index) => fork(index === 0));

  cluster.on('message', (from, message: Message) => {
    if (message.type !== 'address_hits') return;
    for (const worker of living()) if (worker !== from) tell(worker, message);
  });

  async function keepReplacing(place: number, first: Worker): Promise<void> {
    for (let worker = first; ;) {
      await exitOf(worker);
      if (isStopping) return;
      const { pid, exitCode, signalCode } = worker.process;
      log.error({ process: pid, exitCode, signalCode }, 'a process ended, and is replaced');
      worker = workers[place] = fork(false);
      await start([worker]).catch(({ message }: Error) => {
        if (!isStopping) log.error({ cause: message }, 'a process could not start');
        return sleep(RETRY_MS);
      });
    }
  }

  let exporter: { close(): Promise<unknown> } | undefined;
  try {
    exporter = metrics && (await serveClusterMetrics(metrics));
    await Promise.race([start(workers), stopped]);
    await Promise.race([
      Promise.all(workers.map((worker, place) => keepReplacing(place, worker))),
      stopped,
    ]);
  } finally {
    isStopping = true;
    await Promise.all([...workers.map(end), exporter?.close()]);
  }
}

const fork = (runsStartUpJobs: boolean): Worker =>
  cluster
    .fork({ MONEY_TRANSFER_START_UP_JOBS: runsStartUpJobs ? 'yes' : '' })
    .on('error', (error: NodeJS.ErrnoException) => {
      // A scrape may write to a worker that has just died, whose exit is dealt with anyway.
      if (error.syscall !== 'write') throw error;
    });
