// Keeps a link to whichever host is the primary. While it has none, all work is refused at once.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Driver } from './driver';
import { readHosts, type Host } from './hosts';
import { openLink, type Link, type LinkOptions, type Role } from './link';
import { asUnavailable, DatabaseUnavailable } from './outage';

const RETRY_MS = 250;

/** In the order given, as libpq does, so that every node chooses alike. */
async function linkToFirstFit(hosts: Host[], options: LinkOptions): Promise<Link> {
  const faults: string[] = [];
  const causes = new Set<string>();
  for (const { url, host, port } of hosts) {
    try {
      return await openLink(url, options);
    } catch (error) {
      const { message, publicCause } = asUnavailable(error);
      faults.push(hosts.length > 1 ? `[${host}:${port}] ${message}` : message);
      causes.add(publicCause);
    }
  }
  throw new DatabaseUnavailable(faults.join(' '), [...causes].join(' '));
}

export async function connectToPostgres(
  url: string,
  role: Role,
  log: Logger,
  connections?: number,
): Promise<Driver> {
  const hosts = readHosts(url);
  const channels = new EventEmitter();
  const options: LinkOptions = {
    role,
    connections,
    name: `money-transfer ${role} ${randomUUID()}`,
    onNotification: (channel, payload) => channels.emit(channel, payload),
  };
  let closed = false;
  let current: Link | DatabaseUnavailable = await linkToFirstFit(hosts, options).catch(
    ({ message }: Error) => {
      throw new Error(`DATABASE_URL leads to no database that we can use: ${message}`);
    },
  );

  function goDown(cause: DatabaseUnavailable): void {
    const isNews = !(current instanceof Error) || current.message !== cause.message;
    if (isNews && !closed) log.error({ cause: cause.message }, 'database unavailable');
    current = cause;
  }

  async function relink(): Promise<Link> {
    const link = await linkToFirstFit(hosts, options);
    try {
      for (const channel of channels.eventNames()) await link.listen(String(channel));
      return link;
    } catch (error) {
      await link.close();
      throw error;
    }
  }

  async function keepLinked(): Promise<void> {
    while (!closed) {
      if (!(current instanceof Error)) goDown(await current.lost);
      if (closed) return;
      try {
        current = await relink();
        if (closed) return current.close();
        log.warn('database available again');
        for (const channel of channels.eventNames()) channels.emit(channel, null);
      } catch (error) {
        goDown(asUnavailable(error));
        await sleep(RETRY_MS);
      }
    }
  }
  const keeping = keepLinked();

  return {
    processName: options.name,
    connect: (pace) => (current instanceof Error ? Promise.reject(current) : current.connect(pace)),
    async listen(channel, onPayload) {
      channels.on(channel, onPayload);
      if (!(current instanceof Error)) await current.listen(channel);
    },
    async close() {
      closed = true;
      if (!(current instanceof Error)) await current.close();
      await keeping;
    },
  };
}
