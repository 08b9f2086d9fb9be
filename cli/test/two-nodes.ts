// Two built nodes in production mode, with the sandbox as their partners, under load.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startSandbox } from '@money-transfer/sandbox/sandbox';
import { expect, onTestFinished } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { launchNode, productionEnv } from '../../scripts/node-process';
import { newSecret } from '../../server/test/harness';
import { startLoad } from './crash-load';

export async function startTwoNodes(databaseUrl, processCount = 1) {
  const folder = mkdtempSync(join(tmpdir(), 'money-transfer-nodes-'));
  const sandbox = await startSandbox({ port: 0, apiKey: newSecret(), noticeSecret: newSecret() });
  const env = {
    ...productionEnv(databaseUrl, newSecret(), sandbox.partners),
    PROCESSES: String(processCount),
  };
  const logFile = join(folder, 'nodes.log');
  const launch = (port = undefined) => launchNode({ env, port, logFile });
  const nodes = await Promise.all([launch(), launch()]);
  onTestFinished(async () => {
    await Promise.all([sandbox.close(), ...nodes.map((node) => node.stop('SIGKILL'))]);
    rmSync(folder, { recursive: true });
  });
  const urls = nodes.map(({ url }) => url);
  sandbox.connect(urls);
  const load = await startLoad(urls, sandbox.url);

  return {
    nodes,
    launch,
    load,
    logFile,
    /** Gives how many payments were made. */
    async stopAndCheck() {
      const payments = await load.stopAndCheck(sandbox.partners);
      const [program, script] = BUILT_COMMAND;
      const { stdout } = await promisify(execFile)(program, [script, 'audit'], { env });
      expect(stdout).toContain('The books are right');
      return payments;
    },
  };
}
