import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { startTwoNodes } from './two-nodes';

const nodeKills = Number(process.env.NODE_KILLS ?? 3);
const databaseKills = Number(process.env.DATABASE_KILLS ?? 1);
const timeout = 400_000 + (nodeKills + databaseKills) * 30_000;

it(
  `keeps every payment through ${nodeKills} kills of a node and ${databaseKills} of PostgreSQL`,
  { timeout },
  async () => {
    const postgres = await startPostgres({ fsync: true });
    onTestFinished(postgres.stop);
    const { nodes, launch, load, stopAndCheck } = await startTwoNodes(postgres.url);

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
    console.log(JSON.stringify({ nodeKills, databaseKills: databaseKillsDone, payments }));
  },
);
