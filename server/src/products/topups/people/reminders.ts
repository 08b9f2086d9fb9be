// Reminders are worked out from purchases after the fact, so that paying and settling do no more work.
import { isOnSale } from '@money-transfer/core/business/terms';
import { after, DAY_MS, HOUR_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { formatPhone } from '@money-transfer/core/people/phone';
import { formatAllowance } from '@money-transfer/core/top-ups/bundles';
import { MIN_RENEWED_HOURS, morningOf } from '@money-transfer/core/top-ups/routines/schedule';
import { STANDING } from '../../../identity/auth/standing';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import { lockFreeInboxes, recordAlerts, type NewAlert } from '../../../outbox/record';
import { transact } from '../../../platform/db/contention';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';

/** Read again, for purchases that were still committing. It is over before any reminder is due. */
const OVERLAP_MS = 10 * MINUTE_MS;
const BATCH_SIZE = 500;
const MAX_BATCHES = 200;

// Each is first looked at an hour after it was bought, when its delivery time is usually known.
// Both ends of the time range are given, or the planner would pass over the index on it.
const collectPurchases = statement(`
  WITH progress AS (
    UPDATE bundle_reminder_progress SET read_until = greatest(read_until, $1)
  )
  INSERT INTO bundle_reminders (transaction_id, due_at)
  SELECT id, created_at + interval '1 hour' FROM transactions
  WHERE created_at > (SELECT read_until FROM bundle_reminder_progress) AND created_at <= $3
    AND type = 'data' AND (detail->>'validityHours')::int >= $2
  ON CONFLICT DO NOTHING`);

type Due = TransactionRow & { name: string | null; isOwn: boolean; unwanted: boolean };

const takeDue = statement<Due>(`
  WITH taken AS (
    DELETE FROM bundle_reminders WHERE transaction_id = ANY (ARRAY (
      SELECT transaction_id FROM bundle_reminders WHERE due_at <= $1
      ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED
    ))
    RETURNING transaction_id
  )
  SELECT bought.*, saved.name, users.phone = counterparty->>'phone' AS is_own,
    ${STANDING} <> 'active'
      OR EXISTS (SELECT FROM bundle_reminder_opt_outs WHERE user_id = users.id)
      OR EXISTS (
        SELECT FROM top_up_routines WHERE user_id = users.id AND NOT paused AND schedule->>'every' = 'bundle'
          AND lines @> jsonb_build_array(jsonb_build_object('phone', bought.counterparty->'phone'))
      )
      OR EXISTS (
        SELECT FROM (
          SELECT * FROM transactions
          WHERE user_id = users.id AND type = 'data' AND (created_at, id) > (bought.created_at, bought.id)
          ORDER BY created_at DESC LIMIT 100
        ) AS renewal
        WHERE status = 'successful' AND counterparty->>'phone' = bought.counterparty->>'phone'
          AND updated_at + (detail->>'validityHours')::int * interval '1 hour'
            >= bought.updated_at + (bought.detail->>'validityHours')::int * interval '1 hour'
      ) AS unwanted
  FROM taken
  JOIN transactions AS bought ON bought.id = transaction_id
  JOIN users ON users.id = bought.user_id
  LEFT JOIN top_up_numbers AS saved
    ON saved.user_id = users.id AND saved.phone = counterparty->>'phone'`);

const endOf = ({ updatedAt, detail }: Due): Date =>
  after(updatedAt, stored(detail.validityHours) * HOUR_MS);

/** Nine in the morning, West Africa Time, on the day before the bundle ends. */
const reminderTime = (bought: Due): Date => after(morningOf(endOf(bought)), -DAY_MS);

function reminderOf(bought: Due, now: Date): NewAlert {
  const { id, userId, name, isOwn, counterparty, detail } = bought;
  const phone = formatPhone(stored(counterparty.phone));
  const size = detail.allowanceMb ? formatAllowance(detail.allowanceMb) : 'data';
  const whose = isOwn ? `Your ${size}` : name ? `${name}'s ${size}` : `The ${size} on ${phone}`;
  return {
    userId,
    category: 'reminder',
    title: `${whose} should end ${watDay(endOf(bought)) === watDay(now) ? 'today' : 'tomorrow'}`,
    body: `Buy ${detail.productName} for ${name ?? phone} again. Nothing is paid without your PIN.`,
    link: { to: 'buy_again', transactionId: id },
  };
}

/** A row leaves in the commit that writes its alert, so it is sent once. Gives the number taken. */
async function sendBatch(tx: Tx, now: Date): Promise<number> {
  const taken = await takeDue(tx, now, BATCH_SIZE);
  const later: { transactionId: string; dueAt: Date }[] = [];
  const due: Due[] = [];
  for (const bought of taken) {
    const dueAt = bought.status === 'pending' ? after(now, HOUR_MS) : reminderTime(bought);
    if (dueAt > now) later.push({ transactionId: bought.id, dueAt });
    else if (bought.status === 'successful' && !bought.unwanted && endOf(bought) > now) {
      due.push(bought);
    }
  }
  const held = await lockFreeInboxes(
    tx,
    due.map(({ userId }) => userId),
  );
  const alerts: NewAlert[] = [];
  for (const bought of due) {
    if (!held.has(bought.userId)) alerts.push(reminderOf(bought, now));
    else later.push({ transactionId: bought.id, dueAt: after(now, MINUTE_MS) });
  }
  if (later.length > 0) await tx.insertInto('bundleReminders').values(later).execute();
  await recordAlerts(tx, now, alerts);
  return taken.length;
}

export async function remindOfEndingBundles({
  db,
  clock,
  business,
}: Deps<'db' | 'clock' | 'business'>): Promise<void> {
  if (!isOnSale(business, 'data')) return;
  const now = clock.now();
  await collectPurchases(db, after(now, -OVERLAP_MS), MIN_RENEWED_HOURS, now);
  for (let batch = 0; batch < MAX_BATCHES; batch += 1) {
    const taken = await transact(db, (tx) => sendBatch(tx, clock.now()));
    if (taken < BATCH_SIZE) return;
  }
}
