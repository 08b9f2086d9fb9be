import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import getPort from 'get-port';
import { ROOT } from './shell';

export interface DemoProcess {
  serverUrl: string;
  sandboxUrl: string;
  /** All that it has printed so far. */
  output(): string;
  /** Gives its exit code, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface DemoLaunch {
  data: string;
  /** What comes before the options. By default, the demo of this checkout's build. */
  command?: [string, ...string[]];
  port?: number;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

export const BUILT_COMMAND: [string, string] = [
  process.execPath,
  join(ROOT, 'dist/money-transfer.js'),
];

/** Below the range that the system hands to outgoing connections, which could take the port. */
async function freePortPair(): Promise<number> {
  const port = 10_000 + 2 * Math.floor(Math.random() * 10_000);
  const isFree = async (wanted: number): Promise<boolean> =>
    (await getPort({ host: '127.0.0.1', port: wanted })) === wanted;
  return (await isFree(port)) && (await isFree(port + 1)) ? port : freePortPair();
}

/** Runs `money-transfer demo`. Rejects with its output if it ends before it is ready. */
export async function launchDemo(launch: DemoLaunch): Promise<DemoProcess> {
  const [program, ...args] = launch.command ?? [...BUILT_COMMAND, 'demo'];
  const port = launch.port ?? (await freePortPair());
  const child = spawn(program, [...args, '--port', String(port), '--data', launch.data], {
    cwd: launch.cwd,
    env: { ...process.env, DATABASE_URL: undefined, ...launch.env },
  });
  const ended = once(child, 'close') as Promise<[number | null]>;
  let output = '';

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (text.includes('The demo is running')) resolve();
      });
    }
    ended.then(([code]) => reject(new Error(`The demo exited with ${code}:\n${output}`)), reject);
  });

  return {
    serverUrl: `http://127.0.0.1:${port}`,
    sandboxUrl: `http://127.0.0.1:${port + 1}`,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
