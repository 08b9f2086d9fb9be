import { readFileSync } from 'node:fs';
import { loadavg } from 'node:os';
import { createRelay } from '@money-transfer/sandbox/database/relay';
import getPort from 'get-port';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { startTwoNodes } from './two-nodes';

const promotions = Number(process.env.PROMOTIONS ?? 1);
const cuts = Number(process.env.SILENT_CUTS ?? 2);
const timeout = 400_000 + (promotions + cuts) * 60_000;

async function ask({ url }, ...statements) {
  const client = new pg.Client(url);
  await client.connect();
  let rows;
  for (const statement of statements) ({ rows } = await client.query(statement));
  await client.end();
  return rows;
}

const waitFor = (name) => [
  `ALTER SYSTEM SET synchronous_standby_names = '${name}'`,
  'SELECT pg_reload_conf()',
];

/** A place for a server, and the network that leads to it. */
async function newMachine() {
  const machine = { port: await getPort(), relay: createRelay(), postgres: undefined };
  const entrance = await machine.relay.listen(() => ({ host: '127.0.0.1', port: machine.port }));
  onTestFinished(async () => {
    machine.relay.close();
    await machine.postgres?.stop();
  });
  return Object.assign(machine, { address: `${entrance.host}:${entrance.port}` });
}

// These two follow "A standby" in docs/operations.md, step by step.
async function addStandby(primary, standby) {
  const { port } = standby;
  standby.postgres = await startPostgres({ port, fsync: true, standbyOf: primary.postgres });
  standby.relay.play('ok');
  await ask(primary.postgres, ...waitFor('standby'));
  await expect
    .poll(() => ask(primary.postgres, 'SELECT state, sync_state FROM pg_stat_replication'))
    .toEqual([{ state: 'streaming', sync_state: 'sync' }]);
}

async function failOver(primary, standby) {
  primary.relay.play('silent');
  // Asked to stop, it would wait a minute for any silent connection that had just come in.
  await primary.postgres.kill();
  await primary.postgres.stop();
  await standby.postgres.restart();
  await ask(standby.postgres, ...waitFor(''), 'SELECT pg_promote()');
}

it(
  `keeps every payment through ${promotions} promotions of a standby and ${cuts} silent cuts`,
  { timeout },
  async () => {
    let [primary, standby] = [await newMachine(), await newMachine()];
    primary.postgres = await startPostgres({ port: primary.port, fsync: true });
    await addStandby(primary, standby);
    const { nodes, load, logFile, stopAndCheck } = await startTwoNodes(
      `postgres://postgres@${primary.address},${standby.address}/postgres`,
    );
    const timeRecoveryFrom = await load.followFeeds();
    const worstSeconds = { promotion: 0, cut: 0 };
    const loads = [];

    async function suffer(kind, fault) {
      await load.progress();
      const seconds = (await timeRecoveryFrom(fault)) / 1000;
      worstSeconds[kind] = Math.max(worstSeconds[kind], Number(seconds.toFixed(1)));
      loads.push(Math.round(loadavg()[0]));
    }

    for (let done = 0; done < promotions; done += 1) {
      await suffer('promotion', () => failOver(primary, standby));
      [primary, standby] = [standby, primary];
      await addStandby(primary, standby);
    }
    for (let done = 0; done < cuts; done += 1) await suffer('cut', () => primary.relay.cut());

    // A commit that only the primary has is not acknowledged, not even to a resend.
    await load.progress();
    await standby.postgres.kill();
    const statuses = () =>
      Promise.all(nodes.map(async ({ url }) => (await fetch(`${url}/health`)).status));
    await expect.poll(statuses).toEqual([503, 503]);
    await failOver(primary, standby);
    await load.progress();

    const payments = await stopAndCheck();
    const log = readFileSync(logFile, 'utf8').split('\n');
    expect(log.filter((line) => line.includes('request failed'))).toEqual([]);
    const recoveries = log.filter((line) => line.includes('database available again')).length;
    expect(recoveries).toBeGreaterThanOrEqual(2 * (promotions + cuts));
    const loadAverage = [Math.min(...loads), Math.max(...loads)];
    console.log(JSON.stringify({ promotions, cuts, payments, worstSeconds, loadAverage }));
  },
);
