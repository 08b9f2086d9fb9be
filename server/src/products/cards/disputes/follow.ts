// Takes each dispute to the issuer, or to a person when the issuer does not take it.
import { DECISION_DAYS, REASON_LABELS } from '@money-transfer/core/cards/disputes/rules';
import { after, DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { DisputeNotice, type DisputeRequest } from '@money-transfer/core/partners/issuer';
import type { MoneyDeps } from '../../../money/deps';
import { receive } from '../../../money/events/receive';
import { raiseFlag } from '../../../money/flags/raise';
import { lockWallet } from '../../../money/ledger/lock';
import { stored } from '../../../money/payment-kind';
import { recordAlerts } from '../../../outbox/record';
import { transact } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import { readNotes } from '../merchants/directory';
import { findDispute, refundedKobo, saveDispute } from './store';
import type { DisputeRow } from './tables';
import { standingAlert } from './wording';

const SEND_TIMEOUT_MS = 5 * SECOND_MS;
const FOLLOWED_AT_ONCE = 50;

/** A late capture is booked on a card's replacement, and the issuer knows it by the old card. */
async function chargedCardId(db: Db, { clearingId, cardId }: DisputeRow): Promise<string> {
  const capture = await db
    .selectFrom('partnerEvents')
    .select('subject')
    .where((where) => where.and({ type: 'card_clearing', key: clearingId }))
    .executeTakeFirst();
  return capture?.subject ?? cardId;
}

function troubleWith(dispute: DisputeRow, now: Date, isRefused: boolean): string | undefined {
  const { submittedAt, createdAt } = dispute;
  if (submittedAt) {
    const isOverdue = now >= after(submittedAt, DECISION_DAYS * DAY_MS);
    return isOverdue ? `The issuer has not decided in ${DECISION_DAYS} days. Ask it.` : undefined;
  }
  if (isRefused) return "The issuer's bridge does not take it. Raise it with the issuer yourself.";
  return now >= after(createdAt, DAY_MS)
    ? 'A day on, the issuer has not answered. Raise it with the issuer yourself.'
    : undefined;
}

/** Sets when it is next sent, and hands it to a person if the issuer is getting nowhere. */
async function schedule(tx: Tx, now: Date, sent: DisputeRow, isRefused: boolean): Promise<void> {
  await lockWallet(tx, sent.userId);
  const dispute = stored(await findDispute(tx, { id: sent.id }));
  if (dispute.decidedAt) return;
  const { id, userId, transactionId, clearingId, amountKobo, reason, submittedAt } = dispute;
  const trouble = troubleWith(dispute, now, isRefused);
  dispute.dueAt = after(now, submittedAt || trouble ? DAY_MS : MINUTE_MS);

  if (trouble) {
    const why = reason ? ` (“${REASON_LABELS[reason]}”)` : '';
    const summary = `Capture ${clearingId} of ${formatNaira(amountKobo)} is disputed${why}. ${trouble}`;
    await raiseFlag(tx, now, {
      kind: 'dispute_waiting',
      subject: id,
      summary,
      userId,
      transactionId,
    });
  }
  if (trouble && dispute.status === 'opened') {
    dispute.status = 'with_support';
    await recordAlerts(tx, now, [standingAlert(dispute, await readNotes(tx, userId))]);
  }
  await saveDispute(tx, dispute);
}

export async function sendDispute(deps: MoneyDeps, dispute: DisputeRow): Promise<void> {
  const { db, clock, partners } = deps;
  const { clearingId, reason, note, amountKobo } = dispute;
  const body: DisputeRequest = {
    clearingId,
    cardId: await chargedCardId(db, dispute),
    amountKobo: amountKobo - refundedKobo(dispute) || amountKobo,
    reason: reason ?? 'fraudulent',
    note,
  };
  const reply = await partners.call({
    partner: 'issuer',
    path: '/disputes',
    body,
    expect: DisputeNotice,
    timeoutMs: SEND_TIMEOUT_MS,
  });
  if (reply.outcome === 'answered' && reply.body.clearingId === clearingId) {
    await receive(deps, { partner: 'issuer', source: 'reply', event: reply.body });
  }
  await transact(db, (tx) => schedule(tx, clock.now(), dispute, reply.outcome === 'not_found'));
}

export async function followDisputes(deps: MoneyDeps): Promise<void> {
  const due = await deps.db
    .selectFrom('cardDisputes')
    .selectAll()
    .where('dueAt', '<=', deps.clock.now())
    .orderBy('dueAt')
    .limit(FOLLOWED_AT_ONCE)
    .execute();
  await Promise.all(due.map((dispute) => sendDispute(deps, dispute)));
}
