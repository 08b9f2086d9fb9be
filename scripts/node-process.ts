import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PartnerAccess } from '@money-transfer/core/partners/common';
import getPort from 'get-port';
import { BUILT_COMMAND } from './demo-process';

export interface NodeProcess {
  url: string;
  port: number;
  pid: number;
  /** Empty when it runs as one process. */
  workerIds(): number[];
  /** Gives its exit code, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface NodeLaunch {
  env: NodeJS.ProcessEnv;
  logFile: string;
  port?: number;
}

export const productionEnv = (
  databaseUrl: string,
  secretKey: string,
  partners: Record<string, PartnerAccess>,
): NodeJS.ProcessEnv => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEYS: secretKey,
  ...Object.fromEntries(
    Object.entries(partners).flatMap(([partner, { url, apiKey, noticeSecrets }]) => [
      [`${partner.toUpperCase()}_URL`, url],
      [`${partner.toUpperCase()}_API_KEY`, apiKey],
      [`${partner.toUpperCase()}_NOTICE_SECRETS`, noticeSecrets.join()],
    ]),
  ),
});

/** Runs the built `money-transfer serve` until it is healthy. Rejects with its log if it ends. */
export async function launchNode({ env, logFile, ...launch }: NodeLaunch): Promise<NodeProcess> {
  const port = launch.port ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const log = openSync(logFile, 'a');
  const [program, script] = BUILT_COMMAND;
  const child = spawn(program, [script, 'serve'], {
    env: { ...env, PORT: String(port) },
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'exit').finally(() => process.off('exit', kill));

  const isHealthy = (): Promise<boolean> =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(`The node ended:\n${readFileSync(logFile, 'utf8').slice(-4000)}`);
    }
    await sleep(50);
  }

  return {
    url,
    port,
    pid: child.pid ?? 0,
    workerIds: () =>
      (String(spawnSync('pgrep', ['-P', String(child.pid)]).stdout).match(/\d+/g) ?? []).map(
        Number,
      ),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0] as number | null;
    },
  };
}
