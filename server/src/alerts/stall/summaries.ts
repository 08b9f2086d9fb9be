import { after, DAY_MS, HOUR_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { countOf } from '@money-transfer/core/common/words';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { DayTotals, SummarySetting } from '@money-transfer/core/stall/api';
import { lockFreeInboxes, recordAlerts, type NewAlert } from '../../outbox/record';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { statement } from '../../platform/db/statement';
import type { Deps } from '../../platform/platform';
import { readDay } from './day';

const BATCH_SIZE = 50;
const MAX_BATCHES = 200;

function nextDue(hour: number, now: Date): Date {
  const today = after(startOfWatDay(watDay(now)), hour * HOUR_MS);
  return today > now ? today : after(today, DAY_MS);
}

export async function readSummarySetting(db: Db, userId: string): Promise<SummarySetting> {
  const row = await db
    .selectFrom('eveningSummaries')
    .select('hour')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ?? { hour: null };
}

export function saveSummarySetting(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  { hour }: SummarySetting,
): Promise<unknown> {
  return transactInTurn<unknown>(db, userId, (tx) => {
    if (hour === null)
      return tx.deleteFrom('eveningSummaries').where('userId', '=', userId).execute();
    const setting = { hour, dueAt: nextDue(hour, clock.now()) };
    return tx
      .insertInto('eveningSummaries')
      .values({ userId, ...setting })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(setting))
      .execute();
  });
}

function summaryOf(userId: string, totals: DayTotals): NewAlert {
  const { day, credits, open, inKobo, outKobo, pendingOutKobo } = totals;
  const sentences = [
    `${formatNairaShort(inKobo)} in and ${formatNairaShort(outKobo)} out.`,
    pendingOutKobo > 0 && `${formatNairaShort(pendingOutKobo)} more is on its way out.`,
    open.count > 0 &&
      `Not handed over: ${open.count} of ${countOf(credits.count, 'payment')}, ${formatNairaShort(open.totalKobo)}.`,
    open.count === 0 &&
      credits.count > 0 &&
      `${countOf(credits.count, 'payment')}, all handed over.`,
  ];
  return {
    userId,
    category: 'reminder',
    title: `Your day, ${formatDay(startOfWatDay(day))}`,
    body: sentences.filter(Boolean).join(' '),
    link: { to: 'day', day },
  };
}

const lockDue = statement<{ userId: string; hour: number; dueAt: Date }>(`
  SELECT * FROM evening_summaries WHERE due_at <= $1 ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED`);

const postpone = statement(`
  UPDATE evening_summaries SET due_at = next.due_at
  FROM unnest($1::uuid[], $2::timestamptz[]) AS next (user_id, due_at)
  WHERE evening_summaries.user_id = next.user_id`);

const forgetClosed = statement<{ userId: string }>(`
  DELETE FROM evening_summaries USING users
  WHERE user_id = ANY ($1::uuid[]) AND id = user_id AND status = 'closed' RETURNING user_id`);

/** Gives how many it dealt with. A user whose inbox is held stays due, for the next run. */
async function sendSome(tx: Tx, now: Date): Promise<number> {
  const due = await lockDue(tx, now, BATCH_SIZE);
  if (due.length === 0) return 0;
  const closed = await forgetClosed(
    tx,
    due.map(({ userId }) => userId),
  );
  const alerts: NewAlert[] = [];
  for (const { userId, dueAt } of due) {
    if (closed.some((user) => user.userId === userId)) continue;
    const totals = await readDay(tx, userId, watDay(dueAt));
    if (totals.inKobo + totals.outKobo + totals.pendingOutKobo > 0) {
      alerts.push(summaryOf(userId, totals));
    }
  }

  const held = await lockFreeInboxes(
    tx,
    alerts.map(({ userId }) => userId),
  );
  const done = due.filter(({ userId }) => !held.has(userId));
  await postpone(
    tx,
    done.map(({ userId }) => userId),
    done.map(({ hour }) => nextDue(hour, now)),
  );
  await recordAlerts(
    tx,
    now,
    alerts.filter(({ userId }) => !held.has(userId)),
  );
  return done.length;
}

/** A day on which no money moved has no summary. */
export async function sendEveningSummaries({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  for (let batch = 0; batch < MAX_BATCHES; batch += 1) {
    if ((await transact(db, (tx) => sendSome(tx, clock.now()))) === 0) return;
  }
}
