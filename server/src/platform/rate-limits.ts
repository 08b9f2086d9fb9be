import { HOUR_MS } from '@money-transfer/core/common/time';
import { batched } from './batched';
import { statement } from './db/statement';
import type { Feature } from './feature';
import { tooFast } from './http/refusal';
import type { Platform } from './platform';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  /** A node draws this many turns from the database at once, to spare it a write a request. */
  drawSize?: number;
}

interface Draw {
  key: string;
  windowEndsAt: Date;
  turns: number;
}

const countDraws = statement<{ key: string; used: number }>(`
  INSERT INTO rate_windows AS current (key, ends_at, used)
  SELECT * FROM unnest($1::text[], $2::timestamptz[], $3::int[]) ORDER BY 1
  ON CONFLICT (key) DO UPDATE SET
    used = excluded.used + CASE WHEN current.ends_at >= excluded.ends_at THEN current.used ELSE 0 END,
    ends_at = greatest(current.ends_at, excluded.ends_at)
  RETURNING key, used`);

const draw = batched(
  async ({ db }, draws: Draw[]) => {
    const rows = await countDraws(
      db,
      draws.map(({ key }) => key),
      draws.map(({ windowEndsAt }) => windowEndsAt),
      draws.map(({ turns }) => turns),
    );
    const used = new Map(rows.map((row) => [row.key, row.used]));
    return draws.map(({ key }) => used.get(key) ?? Infinity);
  },
  ({ key }) => key,
);

/** What a node gives a subject that no node is counting yet. It is counted if they want more. */
const TRUSTED_TURNS = 20;

/** For a query that is made anyway: passing its answer to the check spares light users any write. */
export const countedUntilSql = ({ name }: RateLimit, subjectSql: string): string =>
  `(SELECT ends_at FROM rate_windows WHERE key = '${name}:' || ${subjectSql})`;

type Check = (deps: Platform, subject: string, countedUntil?: Date | null) => Promise<void>;

interface Allowance {
  turnsLeft: number;
  uncounted: number;
  spent: boolean;
  drawing?: Promise<void>;
}

/** Gives a check that throws 429 once a subject has used its turns, counted across all nodes. */
export function rateLimit({ name, max, windowMs, drawSize = 1 }: RateLimit): Check {
  const windows = new WeakMap<Platform, { endsAtMs: number; bySubject: Map<string, Allowance> }>();

  return async (deps, subject, countedUntil) => {
    const nowMs = deps.clock.now().getTime();
    const endsAtMs = nowMs - (nowMs % windowMs) + windowMs;
    let window = windows.get(deps);
    if (window?.endsAtMs !== endsAtMs) {
      window = { endsAtMs, bySubject: new Map() };
      windows.set(deps, window);
    }
    const isUncounted = countedUntil !== undefined && (countedUntil?.getTime() ?? 0) <= nowMs;
    const trusted = isUncounted ? TRUSTED_TURNS : 0;
    const allowance = window.bySubject.get(subject) ?? {
      turnsLeft: trusted,
      uncounted: trusted,
      spent: false,
    };
    window.bySubject.set(subject, allowance);

    while (allowance.turnsLeft === 0) {
      if (allowance.spent) throw tooFast(endsAtMs - nowMs);
      const key = `${name}:${subject}`;
      allowance.drawing ??= draw(deps, {
        key,
        windowEndsAt: new Date(endsAtMs),
        turns: allowance.uncounted + drawSize,
      })
        .then((used) => {
          allowance.uncounted = 0;
          allowance.spent = used >= max;
          const excess = Math.max(used - max, 0);
          allowance.turnsLeft += Math.max(drawSize - excess, 0);
        })
        .finally(() => (allowance.drawing = undefined));
      await allowance.drawing;
    }
    allowance.turnsLeft -= 1;
  };
}

const dropEnded = statement('DELETE FROM rate_windows WHERE ends_at < $1');

export const rateLimits: Feature = {
  migrations: {
    '002-rate-limits': `
      CREATE UNLOGGED TABLE rate_windows (
        key text PRIMARY KEY,
        ends_at timestamptz NOT NULL,
        used int NOT NULL
      );`,
  },
  jobs: [
    { name: 'rate-windows', everyMs: HOUR_MS, run: ({ db, clock }) => dropEnded(db, clock.now()) },
  ],
};
