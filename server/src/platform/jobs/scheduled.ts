import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { statement } from '../db/statement';
import type { Services } from '../../app/services';
import type { Job, Queue } from './queue';

const RETRY_MS = 30 * SECOND_MS;
const LEASE_MS = 10 * MINUTE_MS;

/** Work that one node does at intervals. It must be safe to run twice. */
export interface ScheduledJob {
  name: string;
  everyMs: number;
  /** Also runs before the node takes its first request. */
  atStartUp?: boolean;
  run(services: Services): Promise<unknown>;
}

const jobsOf = (services: Services): ScheduledJob[] =>
  services.features.flatMap(({ jobs = [] }) => jobs);

const claimDue = statement<Job>(`
  INSERT INTO scheduled_jobs (name, due_at)
  SELECT name, leased_until FROM unnest($1::text[], $2::timestamptz[]) AS wanted (name, leased_until)
  WHERE NOT EXISTS (SELECT FROM scheduled_jobs WHERE name = wanted.name AND due_at > $3)
  ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at WHERE scheduled_jobs.due_at <= $3
  RETURNING name AS lane`);

const schedule = statement(`
  INSERT INTO scheduled_jobs (name, due_at) VALUES ($1, $2)
  ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at`);

async function runJob(services: Services, job: ScheduledJob): Promise<void> {
  const startedAt = services.clock.now();
  const waitMs = await job.run(services).then(
    () => job.everyMs,
    (err: unknown) => {
      services.log.error({ err, job: job.name }, 'chore failed');
      return Math.min(job.everyMs, RETRY_MS);
    },
  );
  await schedule(services.db, job.name, after(startedAt, waitMs));
}

export async function runStartUpJobs(services: Services): Promise<void> {
  const first = jobsOf(services).filter((job) => job.atStartUp);
  await Promise.all(first.map((job) => runJob(services, job)));
}

export const scheduleQueue: Queue = {
  name: 'jobs',
  lanes: (services) => jobsOf(services).map(({ name }) => name),
  laneCapacity: 1,

  claim(services, _lanes, room) {
    const now = services.clock.now();
    const free = jobsOf(services).filter((_job, index) => room[index]);
    const leases = free.map(({ everyMs }) => after(now, Math.min(everyMs, LEASE_MS)));
    return claimDue(
      services.db,
      free.map(({ name }) => name),
      leases,
      now,
    );
  },

  async run(services, { lane }) {
    const job = jobsOf(services).find(({ name }) => name === lane);
    if (job) await runJob(services, job);
  },
};
