// How far behind each lane is. Every node keeps the answer in memory, so a payment asks no database.
import { after, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { Delay } from '@money-transfer/core/money/api/delays';
import { describeDelay } from '@money-transfer/core/money/delays';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import type { Db } from '../../platform/db/database';
import { refused } from '../../platform/http/refusal';
import type { MoneyDeps } from '../deps';
import { countNewOrders, type NewOrders } from '../ledger/orders';
import { lanesOf, partnerLaneOf } from './lanes';

const WARN_FROM_MS = MINUTE_MS;
const REFUSE_FROM_MS = 10 * MINUTE_MS;
const COUNT_FROM_MS = 10 * SECOND_MS;
/** Until an order has waited this long, too little is known of the lane's rate. */
const JUDGE_FROM_MS = 30 * SECOND_MS;
/** Longer than a limiter's window, in which orders may leave all at once. */
const RATE_SPAN_MS = 2 * MINUTE_MS;

interface Sample {
  atMs: number;
  /** The orders that have left the lane since its first sample, through any node. */
  departed: number;
}

interface Backlog extends NewOrders {
  samples: Sample[];
}

interface Reading {
  at: Date;
  backlogs: Map<string, Backlog>;
}

const readings = new WeakMap<Db, Reading>();

export async function measureBacklog(deps: MoneyDeps): Promise<void> {
  const { db, clock, partners } = deps;
  const [at, before] = [clock.now(), readings.get(db)];
  const rows = await countNewOrders(db, lanesOf(deps), after(at, -COUNT_FROM_MS), before?.at ?? at);

  const backlogs = rows.map((row): [string, Backlog] => {
    const { count = 0, samples = [] } = before?.backlogs.get(row.lane) ?? {};
    const departed = (samples.at(-1)?.departed ?? 0) + Math.max(0, count - row.remaining);
    // The trickle of an outage says nothing of the rate that follows it.
    const isDown = partners.stallOf(partnerLaneOf(deps, row.lane)).downMs > 0;
    const kept = isDown ? [] : samples.filter(({ atMs }) => at.getTime() - atMs <= RATE_SPAN_MS);
    return [row.lane, { ...row, samples: [...kept, { atMs: at.getTime(), departed }] }];
  });
  readings.set(db, { at, backlogs: new Map(backlogs) });
}

/** The time to clear it at its recent rate or, if it is not moving, what its oldest has waited. */
function waitBehindMs({ count, oldestAt, samples }: Backlog): number {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return 0;
  const waitedMs = last.atMs - oldestAt.getTime();
  const [departed, spanMs] = [last.departed - first.departed, last.atMs - first.atMs];
  return waitedMs < JUDGE_FROM_MS || departed === 0 ? waitedMs : (count * spanMs) / departed;
}

/** How long an order made now would wait to be sent. */
export function expectedWaitMs(deps: MoneyDeps, lane: string): number {
  const backlog = readings.get(deps.db)?.backlogs.get(lane);
  const { downMs, pausedMs } = deps.partners.stallOf(partnerLaneOf(deps, lane));
  return Math.max(downMs, pausedMs, backlog ? waitBehindMs(backlog) : 0);
}

function delayIn(deps: MoneyDeps, lane: string): Omit<Delay, 'type'> | undefined {
  const waitMs = expectedWaitMs(deps, lane);
  if (waitMs < WARN_FROM_MS) return undefined;
  return {
    network: NETWORKS.find((network) => network === lane) ?? null,
    minutes: Math.floor(waitMs / MINUTE_MS),
    refused: waitMs >= REFUSE_FROM_MS,
  };
}

export const listDelays = (deps: MoneyDeps): Delay[] =>
  deps.paymentKinds.flatMap(({ type, lanes }) =>
    lanes.flatMap((lane) => {
      const delay = delayIn(deps, lane);
      return delay ? { type, ...delay } : [];
    }),
  );

export function requireOpenLane(deps: MoneyDeps, lane: string): void {
  const delay = delayIn(deps, lane);
  if (delay?.refused) throw refused('partner_behind', `Nothing was paid. ${describeDelay(delay)}`);
}
