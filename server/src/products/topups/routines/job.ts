// Opens the turns that have fallen due, and warns of those that the wallet cannot pay. Most fall
// due at the same minute, so the job goes in small commits and leaves room for payments between them.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Business } from '@money-transfer/core/business/api';
import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import {
  lastMorning,
  latestTurn,
  MAX_ROUTINES,
  turnAfter,
} from '@money-transfer/core/top-ups/routines/schedule';
import { STANDING } from '../../../identity/auth/standing';
import { lockFreeInboxes, recordAlerts, type NewAlert } from '../../../outbox/record';
import { transact } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import { only, statement } from '../../../platform/db/statement';
import { newId } from '../../../platform/ids';
import type { ScheduledJob } from '../../../platform/jobs/scheduled';
import { pushQueue } from '../../../alerts/push';
import { groupBy } from '../people/purchases';
import { dueAlert, shortAlert, type Coming } from './alerts';
import { load, nextTurnOf, saveRoutines, type Loaded } from './routines';
import type { RoutineRow } from './tables';
import { askFor, totalOf } from './turn';

export const ROUTINES_JOB = 'routines';

/** A small part of the push lane, which is never given more of these at once. */
const BATCH_SIZE = MAX_ROUTINES + 1;
const ROUND_MS = 5 * SECOND_MS;
/** The least rest between batches. A longer one spares payments more, and alerts a crowd later. */
const PAUSE_MS = 5;

type Due = RoutineRow & { status: string; balanceKobo: number; debtKobo: number };

// One node at a time: two would crowd payments twice as much, and could split a user's routines.
const takeTurn = statement(
  `SELECT WHERE pg_try_advisory_xact_lock(hashtext('money-transfer routines'))`,
);

// `IS TRUE` keeps the planner on the index of users, however many routines are due.
const lockDue = statement<Due>(`
  SELECT routine.*, status, balance_kobo, debt_kobo FROM (
    SELECT DISTINCT user_id AS owner_id FROM (
      SELECT user_id FROM top_up_routines WHERE due_at <= $1
      ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ) AS first_due
  ) AS owners,
    LATERAL (
      SELECT * FROM top_up_routines WHERE user_id = owner_id AND (due_at <= $1) IS TRUE
      ORDER BY id FOR UPDATE SKIP LOCKED
    ) AS routine,
    LATERAL (SELECT ${STANDING} AS status FROM users WHERE id = owner_id LIMIT 1) AS owner,
    LATERAL (SELECT balance_kobo, debt_kobo FROM wallets WHERE user_id = owner_id LIMIT 1) AS wallet
  LIMIT ${BATCH_SIZE}`);

/** A user's routines are taken together or left for the next batch, so that their costs add up. */
async function takeDue(tx: Tx, now: Date): Promise<Due[]> {
  const rows = await lockDue(tx, now);
  const cutShort = rows[BATCH_SIZE - 1]?.userId;
  return rows.filter(({ userId }) => userId !== cutShort);
}

interface Visit {
  row: RoutineRow;
  alert?: NewAlert;
  coming?: Coming;
}

/** After a long outage only the latest turn opens, so nobody is asked to pay for the ones missed. */
function opened(row: Due, now: Date): Due & { turnAt: Date } {
  const { schedule, turnAt } = row;
  const fresh = { ...row, formerTurnAt: turnAt, turnSkipped: false, skips: {} };
  return schedule.every === 'bundle'
    ? { ...fresh, turnAt: now }
    : { ...fresh, turnAt: latestTurn(schedule, now), nextAt: turnAfter(schedule, now) };
}

function visit(loaded: Loaded<Due>, now: Date): Visit {
  const { lines } = loaded;
  let row: Due = { ...loaded.row, lines: lines.map(({ stored }) => stored) };
  if (row.status === 'closed') return { row: { ...row, dueAt: null } };

  let alert: NewAlert | undefined;
  const waitingAt = nextTurnOf(loaded);
  if (waitingAt && waitingAt <= now) {
    const turn = opened(row, now);
    if (loaded.isSold) alert = dueAlert(loaded, askFor(turn, turn, lines), netBalanceKobo(row));
    row = turn;
  }

  // A purchase may move the end of a bundle, so those routines are looked at every morning.
  const nextMorning = after(lastMorning(now), DAY_MS);
  const at = nextTurnOf({ ...loaded, row });
  const dayBefore = at && after(at, -DAY_MS);
  const isEarly = row.schedule.every !== 'bundle' && dayBefore && dayBefore > now;
  row = { ...row, dueAt: isEarly ? dayBefore : nextMorning };
  if (!at || at > nextMorning || at.getTime() === row.checkedFor?.getTime()) return { row, alert };

  const next = askFor(row, { turnAt: at, formerTurnAt: row.turnAt, skips: {} }, lines);
  return {
    row: { ...row, checkedFor: at },
    alert,
    coming: { name: row.name, at, totalKobo: totalOf(next) },
  };
}

/** A turn opens in the commit that writes its alert, so it alerts once. Undefined when none was due. */
async function takeBatch(tx: Tx, business: Business, now: Date): Promise<string[] | undefined> {
  if ((await takeTurn(tx)).length === 0) return undefined;
  const routines = await load(tx, business, await takeDue(tx, now));
  if (routines.length === 0) return undefined;
  const byUser = groupBy(routines, ({ row }) => row.userId);
  const held = await lockFreeInboxes(tx, [...byUser.keys()]);

  const rows: RoutineRow[] = [];
  const alerts: NewAlert[] = [];
  for (const [userId, own] of byUser) {
    if (held.has(userId)) {
      rows.push(...own.map(({ row }) => ({ ...row, dueAt: after(now, MINUTE_MS) })));
      continue;
    }
    const visits = own.map((routine) => visit(routine, now));
    rows.push(...visits.map(({ row }) => row));
    const owner = only(own).row;
    // Nothing can be paid from a locked or frozen wallet.
    if (owner.status !== 'active') continue;
    const coming = visits.flatMap((one) => one.coming ?? []);
    const warning = shortAlert(userId, coming, netBalanceKobo(owner), now);
    alerts.push(...[...visits.map(({ alert }) => alert), warning].filter((alert) => !!alert));
  }

  const written = alerts.map((alert) => ({ ...alert, id: newId() }));
  await saveRoutines(tx, rows);
  await recordAlerts(tx, now, written);
  return written.map(({ id }) => id);
}

const selectUnpushed = statement(
  `SELECT FROM alert_deliveries WHERE alert_id = ANY ($1::uuid[]) AND lane = 'push' LIMIT 1`,
);

async function untilPushed(db: Db, alertIds: string[]): Promise<void> {
  const deadlineMs = performance.now() + ROUND_MS;
  do await sleep(PAUSE_MS);
  while (performance.now() < deadlineMs && (await selectUnpushed(db, alertIds)).length > 0);
}

export const routinesJob: ScheduledJob = {
  name: ROUTINES_JOB,
  everyMs: ROUND_MS,
  async run({ db, clock, wakeUps, business }) {
    const endsAt = after(clock.now(), ROUND_MS);
    while (clock.now() < endsAt) {
      const alertIds = await transact(db, (tx) => takeBatch(tx, business, clock.now()));
      if (!alertIds) return;
      // The next batch waits for these pushes, so a payment's alert never queues behind a crowd.
      wakeUps.emit(pushQueue.name);
      await untilPushed(db, alertIds);
    }
  },
};
