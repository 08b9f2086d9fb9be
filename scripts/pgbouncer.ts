// A throwaway PgBouncer on loopback, with its defaults, before one PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import getPort from 'get-port';
import which from 'which';
import { clusterOwner } from './postgres';

export interface PgBouncer {
  /** The same database, through the pooler. */
  url: string;
  stop(): Promise<void>;
}

/** Debian keeps it off most users' PATH. */
export const findPgBouncer = (): string | null =>
  which.sync('pgbouncer', { nothrow: true, path: [process.env.PATH, '/usr/sbin'].join(delimiter) });

export async function startPgBouncer(
  databaseUrl: string,
  settings: Record<string, string | number>,
): Promise<PgBouncer> {
  const program = findPgBouncer();
  if (!program) throw new Error('PgBouncer is not installed.');
  const url = new URL(databaseUrl);
  const directory = mkdtempSync(join(tmpdir(), 'money-transfer-pgbouncer-'));
  chmodSync(directory, 0o755);
  const port = await getPort({ host: '127.0.0.1' });
  const own = {
    listen_addr: '127.0.0.1',
    listen_port: port,
    unix_socket_dir: '',
    auth_type: 'any',
  };
  const lines = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    ...Object.entries({ ...own, ...settings }).map((setting) => setting.join(' = ')),
  ];
  writeFileSync(join(directory, 'pgbouncer.ini'), lines.join('\n'));

  const pooler = spawn(program, ['pgbouncer.ini'], { ...clusterOwner(), cwd: directory });
  const ended = once(pooler, 'exit');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    pooler.stderr.on('data', (text) => {
      log = `${log}${text}`.slice(-4000);
      if (log.includes('process up')) resolve();
    });
    ended.then(() => reject(new Error(`PgBouncer did not start:\n${log}`)), reject);
  });

  url.port = String(port);
  return {
    url: url.href,
    async stop() {
      pooler.kill('SIGKILL');
      await ended;
      rmSync(directory, { recursive: true });
    },
  };
}
