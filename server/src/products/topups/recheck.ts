// "It didn't arrive": a delivered top-up is asked about again, and the answer is booked like any other.
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { DELIVERED, Report } from '@money-transfer/core/partners/orders';
import type { Recheck } from '@money-transfer/core/top-ups/api';
import type { MoneyDeps } from '../../money/deps';
import { receive } from '../../money/events/receive';
import { presentTransaction } from '../../money/ledger/present';
import type { TransactionRow } from '../../money/ledger/tables';
import type { Db } from '../../platform/db/database';
import { notFound, refused } from '../../platform/http/refusal';
import { isUnanswered } from '../../platform/partners/client';
import { rateLimit } from '../../platform/rate-limits';

/** The user is waiting, and can go on to a ticket without an answer. */
const PATIENCE_MS = 6 * SECOND_MS;

// Billers ration status queries, and pending payments need them more.
const limitRechecks = rateLimit({ name: 'top-up-rechecks', max: 10, windowMs: 10 * MINUTE_MS });

async function findTopUp(db: Db, userId: string, id: string): Promise<TransactionRow> {
  const topUp = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('type', 'in', ['airtime', 'data'])
    .executeTakeFirst();
  if (!topUp) throw notFound('top-up');
  return topUp;
}

async function askBiller(
  deps: MoneyDeps,
  id: string,
): Promise<Pick<Report, 'partnerRef'> & Pick<Recheck, 'answer'>> {
  const reply = await deps.partners.call({
    partner: 'biller',
    path: `/orders/${id}`,
    expect: Report,
    isQuery: true,
    timeoutMs: PATIENCE_MS,
  });
  if (isUnanswered(reply)) return { answer: 'unanswered' };
  // "Not found" is no proof of failure, and the order is not sent again: it may well have arrived.
  if (reply.outcome !== 'answered' || reply.body.id !== id) return { answer: 'doubtful' };
  const report = reply.body;
  await receive(deps, { partner: 'biller', source: 'query', event: { type: 'order', report } });
  return {
    answer: report.code === DELIVERED ? 'delivered' : 'doubtful',
    partnerRef: report.partnerRef,
  };
}

export async function recheck(deps: MoneyDeps, userId: string, id: string): Promise<Recheck> {
  const { db, clock } = deps;
  const { status } = await findTopUp(db, userId, id);
  if (status === 'pending') {
    throw refused(
      'still_pending',
      'This top-up is still pending, and we are already asking. Wait for its alert.',
    );
  }
  await limitRechecks(deps, userId);
  const told = status === 'successful' ? await askBiller(deps, id) : undefined;
  const topUp = await findTopUp(db, userId, id);
  return {
    answer: told && topUp.status === 'successful' ? told.answer : 'reversed',
    partnerRef: told?.partnerRef ?? topUp.partnerRef,
    askedAt: clock.now().toISOString(),
    transaction: presentTransaction(topUp),
  };
}
