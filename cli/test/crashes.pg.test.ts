import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { startTwoNodes } from './two-nodes';

const nodeKills = Number(process.env.NODE_KILLS ?? 3);
const processKills = Number(process.env.PROCESS_KILLS ?? 2);
const databaseKills = Number(process.env.DATABASE_KILLS ?? 1);
const timeout = 400_000 + (nodeKills + processKills + databaseKills) * 30_000;

it(
  `keeps every payment through ${nodeKills} kills of a node, ${processKills} of one of its processes and ${databaseKills} of PostgreSQL`,
  { timeout },
  async () => {
    const postgres = await startPostgres({ fsync: true });
    onTestFinished(postgres.stop);
    const { nodes, launch, load, stopAndCheck } = await startTwoNodes(postgres.url, 2);

    for (let kill = 1; kill <= processKills; kill += 1) {
      await load.progress();
      const node = nodes[kill % 2];
      // The older one, which is surely serving.
      const [victim] = node.workerIds().sort((one, other) => one - other);
      process.kill(victim, 'SIGKILL');
      await expect.poll(() => node.workerIds().filter((id) => id !== victim)).toHaveLength(2);
    }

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
    const payments = await stopAndCheck();
    console.log(
      JSON.stringify({ nodeKills, processKills, databaseKills: databaseKillsDone, payments }),
    );
  },
);
