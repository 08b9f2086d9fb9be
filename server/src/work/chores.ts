import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/time';
import { statement } from '../db/statement';
import type { Services } from '../services';
import type { Job, Queue } from './queue';

const RETRY_MS = 30 * SECOND_MS;
const LEASE_MS = 10 * MINUTE_MS;

/** Work that one node does at intervals. It must be safe to run twice. */
export interface Chore {
  name: string;
  everyMs: number;
  /** Also runs before the node takes its first request. */
  atStartUp?: boolean;
  run(services: Services): Promise<unknown>;
}

const choresOf = (services: Services): Chore[] =>
  services.features.flatMap(({ chores = [] }) => chores);

const claimDue = statement<Job>(`
  INSERT INTO chores (name, due_at)
  SELECT name, leased_until FROM unnest($1::text[], $2::timestamptz[]) AS wanted (name, leased_until)
  WHERE NOT EXISTS (SELECT FROM chores WHERE name = wanted.name AND due_at > $3)
  ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at WHERE chores.due_at <= $3
  RETURNING name AS lane`);

const schedule = statement(`
  INSERT INTO chores (name, due_at) VALUES ($1, $2)
  ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at`);

async function runChore(services: Services, chore: Chore): Promise<void> {
  const startedAt = services.clock.now();
  const waitMs = await chore.run(services).then(
    () => chore.everyMs,
    (err: unknown) => {
      services.log.error({ err, chore: chore.name }, 'chore failed');
      return Math.min(chore.everyMs, RETRY_MS);
    },
  );
  await schedule(services.db, chore.name, after(startedAt, waitMs));
}

export async function runStartUpChores(services: Services): Promise<void> {
  const first = choresOf(services).filter((chore) => chore.atStartUp);
  await Promise.all(first.map((chore) => runChore(services, chore)));
}

export const choreQueue: Queue = {
  name: 'chores',
  lanes: (services) => choresOf(services).map(({ name }) => name),
  laneCapacity: 1,

  claim(services, _lanes, room) {
    const now = services.clock.now();
    const free = choresOf(services).filter((_chore, index) => room[index]);
    const leases = free.map(({ everyMs }) => after(now, Math.min(everyMs, LEASE_MS)));
    return claimDue(
      services.db,
      free.map(({ name }) => name),
      leases,
      now,
    );
  },

  async run(services, { lane }) {
    const chore = choresOf(services).find(({ name }) => name === lane);
    if (chore) await runChore(services, chore);
  },
};
