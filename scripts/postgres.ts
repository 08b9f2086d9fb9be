// A throwaway PostgreSQL cluster on loopback, for tests and benchmarks.
import { execFile, execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { globSync } from 'tinyglobby';
import which from 'which';

export interface PostgresOptions {
  /** Off by default: tests do not need to survive a power cut. */
  fsync?: boolean;
  port?: number;
  maxConnections?: number;
  /** Any other server settings, such as `shared_buffers`. */
  settings?: Record<string, string | number>;
  /** Starts as a copy of this server, and follows it under the name `standby`. */
  standbyOf?: Postgres;
}

export interface Postgres {
  /** Of the `postgres` database, as its superuser. */
  url: string;
  port: number;
  /** Holds pgbench, psql and pg_dump. */
  binDirectory: string;
  /** `kill -9`. The data stays for `restart`. */
  kill(): Promise<void>;
  restart(): Promise<void>;
  /** Ends the server and deletes its data. */
  stop(): Promise<void>;
}

const START_TIMEOUT_MS = 120_000;

/** The folder of PostgreSQL's programs. Debian keeps them off PATH. */
export function findPostgres(): string | undefined {
  const initdb =
    which.sync('initdb', { nothrow: true }) ??
    globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).sort().at(-1);
  return initdb && dirname(realpathSync(initdb));
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function clusterOwner(): { uid: number; gid: number } | undefined {
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
}

const isRunning = (server: ChildProcess): boolean =>
  server.exitCode === null && server.signalCode === null;

export async function startPostgres(options: PostgresOptions = {}): Promise<Postgres> {
  const binDirectory = findPostgres();
  if (!binDirectory) throw new Error('PostgreSQL is not installed: there is no initdb on PATH.');

  const directory = mkdtempSync(join(tmpdir(), 'money-transfer-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const asOwner = { ...owner, cwd: directory };
  const initialise = ['-D', directory, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8'];
  const source = `${options.standbyOf?.url}?application_name=standby`;
  const copy = ['-D', directory, '-d', source, '--write-recovery-conf', '--checkpoint=fast'];
  const [program, ...args] = options.standbyOf
    ? ['pg_basebackup', ...copy]
    : ['initdb', ...initialise, '--no-locale'];
  await promisify(execFile)(join(binDirectory, program), [...args, '--no-sync'], asOwner);

  const port = options.port ?? (await getPort({ host: '127.0.0.1' }));
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    fsync: options.fsync ? 'on' : 'off',
    max_connections: options.maxConnections ?? 300,
    ...options.settings,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  let log = '';

  const launch = (): ChildProcess => {
    const child = spawn(join(binDirectory, 'postgres'), ['-D', directory, ...flags], asOwner);
    child.stderr.on('data', (text) => (log = `${log}${text}`.slice(-4000)));
    return child;
  };
  const isReady = (): boolean =>
    spawnSync(join(binDirectory, 'pg_isready'), ['-d', url]).status === 0;
  let server = launch();

  // After a kill, a new server exits until the old one's backends have let go of shared memory.
  async function restart(): Promise<void> {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!isRunning(server) || !isReady()) {
      if (Date.now() > deadlineMs) throw new Error(`PostgreSQL did not start:\n${log}`);
      if (!isRunning(server)) server = launch();
      await sleep(100);
    }
  }

  async function end(signal: NodeJS.Signals): Promise<void> {
    if (isRunning(server) && server.kill(signal)) await once(server, 'exit');
  }

  function discard(): void {
    server.kill('SIGQUIT');
    rmSync(directory, { recursive: true, force: true, maxRetries: 5 });
  }

  process.once('exit', discard);
  await restart();
  return {
    url,
    port,
    binDirectory,
    restart,
    kill: () => end('SIGKILL'),
    async stop() {
      await end('SIGQUIT');
      process.off('exit', discard);
      discard();
    },
  };
}
