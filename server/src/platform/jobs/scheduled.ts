import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { Db } from '../db/database';
import { only, statement } from '../db/statement';
import type { Platform } from '../platform';
import { leaseFrom } from './lease';
import type { Job, Queue } from './queue';

const RETRY_MS = 30 * SECOND_MS;
const LEASE_MS = 10 * MINUTE_MS;

/** Work that one node does at intervals. It must be safe to run twice. */
export interface ScheduledJob<Needs = Platform> {
  name: string;
  everyMs: number;
  /** Also runs before the node takes its first request. */
  atStartUp?: boolean;
  run: (deps: Needs) => Promise<unknown>;
}

export const migrations = {
  '001-chores': 'CREATE TABLE chores (name text PRIMARY KEY, due_at timestamptz NOT NULL);',
  '191-scheduled-jobs': 'ALTER TABLE chores RENAME TO scheduled_jobs;',
};

const register = statement(`
  INSERT INTO scheduled_jobs (name, due_at) SELECT *, $2::timestamptz FROM unnest($1::text[])
  ON CONFLICT DO NOTHING`);

const hasten = statement(`
  UPDATE scheduled_jobs SET due_at = $2
  WHERE name = (SELECT name FROM scheduled_jobs WHERE name = $1 FOR UPDATE SKIP LOCKED)`);

const reschedule = statement('UPDATE scheduled_jobs SET due_at = $2 WHERE name = $1');

/** For work that someone is waiting for. A run that is under way may leave it to the next. */
export async function runSoon(db: Db, now: Date, name: string): Promise<void> {
  await hasten(db, name, now);
}

const leaseJobs = leaseFrom<Job>({
  table: 'scheduled_jobs',
  lane: 'name',
  select: 'SELECT name AS lane FROM leased',
});

async function runJob<Needs extends Platform>(
  deps: Needs,
  job: ScheduledJob<Needs>,
): Promise<void> {
  const startedAt = deps.clock.now();
  const waitMs = await job.run(deps).then(
    () => job.everyMs,
    (err: unknown) => {
      // Operators' log alerts match these words.
      deps.log.error({ err, job: job.name }, 'chore failed');
      return Math.min(job.everyMs, RETRY_MS);
    },
  );
  await reschedule(deps.db, job.name, after(startedAt, waitMs));
}

/** Runs the jobs that start a node, and gives the queue that runs each job when it is due. */
export async function startSchedule<Needs extends Platform>(
  deps: Needs,
  jobs: ScheduledJob<Needs>[],
  skipsStartUpJobs = false,
): Promise<Queue<Job, Needs>> {
  const names = jobs.map(({ name }) => name);
  await register(deps.db, names, deps.clock.now());
  await Promise.all(
    jobs.filter((job) => job.atStartUp && !skipsStartUpJobs).map((job) => runJob(deps, job)),
  );
  const named = (lane: string): ScheduledJob<Needs> =>
    only(jobs.filter(({ name }) => name === lane));

  return {
    name: 'schedule',
    lanes: () => names,
    laneCapacity: 1,
    leaseMs: (_deps, lane) => Math.min(named(lane).everyMs, LEASE_MS),
    claim: leaseJobs,
    run: (_deps, { lane }) => runJob(deps, named(lane)),
  };
}
