import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { POOL_OPTIONS, type Driver } from './driver';

const POOL_SIZE = 12;
const RELISTEN_MS = 500;

export function connectToPostgres(url: string, log: Logger): Driver {
  const config: pg.PoolConfig = {
    ...POOL_OPTIONS,
    connectionString: url,
    keepAlive: true,
    // A node that vanishes mid-transaction must not keep wallets locked.
    idle_in_transaction_session_timeout: 60_000,
    options: '-c jit=off -c random_page_cost=1.1',
  };
  const logLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  // Without both listeners, a lost connection ends the process.
  pool.on('error', logLoss).on('connect', (client) => client.on('error', logLoss));

  const channels = new EventEmitter();
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function startListening(): Promise<void> {
    const client = new pg.Client(config);
    listener = client;
    client.on('error', logLoss);
    client.on('notification', ({ channel, payload }) => channels.emit(channel, payload));
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => void startListening().catch(logLoss), RELISTEN_MS);
    });
    await client.connect();
    for (const channel of channels.eventNames()) {
      await client.query(`LISTEN ${pg.escapeIdentifier(String(channel))}`);
      channels.emit(channel, null);
    }
  }

  return {
    pool,
    async listen(channel, onPayload) {
      channels.on(channel, onPayload);
      await (listener?.query(`LISTEN ${pg.escapeIdentifier(channel)}`) ?? startListening());
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
