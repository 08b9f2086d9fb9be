// Our side of a reconciliation: what we booked that no statement lists.
import { formatNaira } from '@money-transfer/core/money/naira';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import { Report } from '@money-transfer/core/partners/orders';
import { sql, type RawBuilder } from 'kysely';
import type { MoneyDeps } from '../../money/deps';
import { isUnanswered } from '../../platform/partners/client';
import type { Deps } from '../../platform/platform';
import { orderDifference, type Difference } from './statement-lines';

/** Past this, the statement itself is broken, and more flags would help nobody. */
const MAX_UNLISTED = 1_000;

export interface Period {
  from: Date;
  /** Inclusive, and no later than when the statement was asked for. */
  through: Date;
}

export class UnansweredQuery extends Error {}

const isUnlisted = (partner: OrderPartner, key: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`NOT EXISTS (SELECT FROM statement_lines WHERE partner = ${partner} AND key = ${key})`;

async function* unlistedPayments(
  deps: MoneyDeps,
  partner: OrderPartner,
  period: Period,
): AsyncGenerator<Difference> {
  const types = deps.paymentKinds.flatMap((kind) => (kind.partner === partner ? kind.type : []));
  const payments = await deps.db
    .selectFrom('transactions')
    .select(['id', 'userId', 'status', 'amountKobo'])
    .where('createdAt', '>=', period.from)
    .where('createdAt', '<=', period.through)
    .where(sql<boolean>`type = ANY (${types})`)
    .where('status', '=', 'successful')
    .where(isUnlisted(partner, sql`id::text`))
    .limit(MAX_UNLISTED)
    .execute();

  for (const payment of payments) {
    const { id, userId, amountKobo } = payment;
    // The partner may have taken it after midnight, so ask before doubting it.
    const reply = await deps.partners.call({ partner, path: `/orders/${id}`, expect: Report });
    if (isUnanswered(reply)) {
      throw new UnansweredQuery(`The ${partner} did not answer about order ${id}.`);
    }
    const summary = `We have payment ${id} as successful for ${formatNaira(amountKobo)}, and the ${partner} has no record of it.`;
    const difference =
      reply.outcome === 'answered'
        ? orderDifference(partner, payment, reply.body)
        : { subject: id, summary, userId, transactionId: id };
    if (difference) yield difference;
  }
}

async function unlistedCredits({ db }: Deps<'db'>, period: Period): Promise<Difference[]> {
  const credits = await db
    .selectFrom('inboundCredits')
    .select(['partnerRef', 'amountKobo'])
    .where('createdAt', '>=', period.from)
    .where('createdAt', '<=', period.through)
    .where(isUnlisted('bank', sql`partner_ref`))
    .limit(MAX_UNLISTED)
    .execute();
  return credits.map(({ partnerRef, amountKobo }) => ({
    subject: `credit:${partnerRef}`,
    summary: `We booked credit ${partnerRef} of ${formatNaira(amountKobo)}, and the bank's statement does not list it.`,
  }));
}

async function unlistedNotices(
  deps: MoneyDeps,
  partner: OrderPartner,
  period: Period,
): Promise<Difference[]> {
  const types = deps.eventHandlers.flatMap(({ type, onStatement }) => (onStatement ? type : []));
  const notices = await deps.db
    .selectFrom('notices')
    .select(['id', 'type', 'digest'])
    .where('partner', '=', partner)
    .where('receivedAt', '>=', period.from)
    .where('receivedAt', '<=', period.through)
    .where(sql<boolean>`type = ANY (${types})`)
    .where(isUnlisted(partner, sql`digest`))
    .limit(MAX_UNLISTED)
    .execute();
  return notices.map(({ id, type, digest }) => ({
    subject: digest,
    summary: `We booked the ${partner}'s ${type} notice ${id}, and its statement does not list it.`,
  }));
}

export async function* findUnlisted(
  deps: MoneyDeps,
  partner: OrderPartner,
  period: Period,
): AsyncGenerator<Difference> {
  if (partner === 'bank') yield* await unlistedCredits(deps, period);
  yield* await unlistedNotices(deps, partner, period);
  // Last, because an unanswered query ends the search.
  yield* unlistedPayments(deps, partner, period);
}
