// Fixed windows, counted in the database so that all nodes share them.
import { after } from '@money-transfer/core/common/time';
import { batched } from './batched';
import { BUSY, retryWhileBusy } from './db/contention';
import { statement } from './db/statement';
import type { Feature } from './feature';
import { tooFast } from './http/refusal';
import { expiry } from './jobs/expiry';
import type { Deps } from './platform';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

type LimitDeps = Deps<'db' | 'clock'>;

interface Hit {
  key: string;
  windowEndsAt: Date;
}

/** Counts each row of `hitsSql`, a `key` and an `ends_at`. A key whose row is held is left out. */
export const addHitsSql = (hitsSql: string): string => `
  INSERT INTO rate_windows AS current (key, ends_at, used)
  SELECT key, max(ends_at), count(*) FROM ${hitsSql} AS hit (key, ends_at)
  GROUP BY key
  HAVING EXISTS (SELECT FROM rate_windows WHERE key = hit.key FOR NO KEY UPDATE SKIP LOCKED)
    OR NOT EXISTS (SELECT FROM rate_windows WHERE key = hit.key OFFSET 0)
  ORDER BY key
  ON CONFLICT (key) DO UPDATE SET
    used = excluded.used + CASE WHEN current.ends_at >= excluded.ends_at THEN current.used ELSE 0 END,
    ends_at = greatest(current.ends_at, excluded.ends_at)
  RETURNING key, used`;

const addHits = statement<{ key: string; used: number }>(
  addHitsSql('unnest($1::text[], $2::timestamptz[])'),
);

export const rateKey = ({ name }: RateLimit, subject: string): string => `${name}:${subject}`;

export const windowEnd = ({ windowMs }: RateLimit, now: Date): Date =>
  after(now, windowMs - (now.getTime() % windowMs));

/** Counts a hit, and gives its place in its window: 1 for the first. */
const countHit = batched<Hit, number, Deps<'db'>>(async ({ db }, hits) => {
  const rows = await addHits(
    db,
    hits.map(({ key }) => key),
    hits.map(({ windowEndsAt }) => windowEndsAt),
  );
  const lastPlaces = new Map(rows.map(({ key, used }) => [key, used]));
  const places = hits.toReversed().map(({ key }) => {
    const place = lastPlaces.get(key);
    if (place === undefined) return BUSY;
    lastPlaces.set(key, place - 1);
    return place;
  });
  return places.toReversed();
});

const takeBack = statement(
  'UPDATE rate_windows SET used = greatest(used - $3, 0) WHERE key = $1 AND ends_at = $2',
);

export interface Counted {
  /** How many more this window allows. Below zero, this request was too many. */
  left: number;
  windowLeftMs: number;
  /** For a request that should cost its subject nothing after all. */
  undo: () => Promise<unknown>;
}

export async function countRequest(
  deps: LimitDeps,
  limit: RateLimit,
  subject: string,
): Promise<Counted> {
  const now = deps.clock.now();
  const hit = { key: rateKey(limit, subject), windowEndsAt: windowEnd(limit, now) };
  return {
    left: limit.max - (await countHit(deps, hit)),
    windowLeftMs: hit.windowEndsAt.getTime() - now.getTime(),
    undo: () => retryWhileBusy(() => takeBack(deps.db, hit.key, hit.windowEndsAt, 1)),
  };
}

/** For earlier requests of this window that should cost their subject nothing after all. */
export const uncountRequests = (
  { db, clock }: LimitDeps,
  limit: RateLimit,
  subject: string,
  count: number,
): Promise<unknown> =>
  retryWhileBusy(() => takeBack(db, rateKey(limit, subject), windowEnd(limit, clock.now()), count));

/** Gives a check that counts a request, and throws 429 once its subject has made too many. */
export const rateLimit =
  (limit: RateLimit) =>
  async (deps: LimitDeps, subject: string): Promise<Counted> => {
    const counted = await countRequest(deps, limit, subject);
    if (counted.left < 0) throw tooFast(counted.windowLeftMs);
    return counted;
  };

const selectUsed = statement<{ used: number }>(
  'SELECT used FROM rate_windows WHERE key = $1 AND ends_at > $2',
);

export const readCount = async (
  { db, clock }: LimitDeps,
  limit: RateLimit,
  subject: string,
): Promise<number> => (await selectUsed(db, rateKey(limit, subject), clock.now()))[0]?.used ?? 0;

export const rateLimits: Feature = {
  migrations: {
    '002-rate-limits': `
      CREATE UNLOGGED TABLE rate_windows (
        key text PRIMARY KEY,
        ends_at timestamptz NOT NULL,
        used int NOT NULL
      );`,
  },
  jobs: [expiry({ table: 'rate_windows', since: 'ends_at', keepMs: 0 })],
};
