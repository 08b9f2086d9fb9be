import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@money-transfer/sandbox/sandbox';
import { expect, it, onTestFinished } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { launchNode, productionEnv } from '../../scripts/node-process';
import { startPostgres } from '../../scripts/postgres';
import { run } from '../../scripts/shell';
import { newSecret } from '../../server/test/harness';
import { startLoad } from './crash-load';

const nodeKills = Number(process.env.NODE_KILLS ?? 3);
const databaseKills = Number(process.env.DATABASE_KILLS ?? 1);
const timeout = 400_000 + (nodeKills + databaseKills) * 30_000;

it(
  `keeps every payment through ${nodeKills} kills of a node and ${databaseKills} of PostgreSQL`,
  { timeout },
  async () => {
    expect(run('npx tsx scripts/build.ts server')).toBe(true);
    const folder = mkdtempSync(join(tmpdir(), 'money-transfer-crashes-'));
    const postgres = await startPostgres({ fsync: true });
    const sandbox = await startSandbox({ port: 0, apiKey: newSecret(), noticeSecret: newSecret() });
    const env = productionEnv(postgres.url, newSecret(), sandbox.partners);
    const launch = (port = undefined) =>
      launchNode({ env, port, logFile: join(folder, 'nodes.log') });
    const nodes = await Promise.all([launch(), launch()]);
    onTestFinished(async () => {
      await Promise.all([sandbox.close(), ...nodes.map((node) => node.stop('SIGKILL'))]);
      await postgres.stop();
      rmSync(folder, { recursive: true });
    });
    const urls = nodes.map(({ url }) => url);
    sandbox.connect(urls);
    const load = await startLoad(urls, sandbox.url);

    let databaseKillsDone = 0;
    for (let kill = 1; kill <= nodeKills; kill += 1) {
      await load.progress();
      await nodes[kill % 2].stop('SIGKILL');
      nodes[kill % 2] = await launch(nodes[kill % 2].port);
      for (
        ;
        databaseKillsDone < Math.floor((kill * databaseKills) / nodeKills);
        databaseKillsDone += 1
      ) {
        await load.progress();
        await postgres.kill();
        await postgres.restart();
      }
    }

    await load.progress();
    expect(await nodes[0].stop('SIGTERM')).toBe(0);
    await load.progress();
    const payments = await load.stopAndCheck(sandbox.partners);
    const [program, script] = BUILT_COMMAND;
    expect(String(execFileSync(program, [script, 'audit'], { env, stdio: 'pipe' }))).toContain(
      'The books are right',
    );
    console.log(JSON.stringify({ nodeKills, databaseKills: databaseKillsDone, payments }));
  },
);
