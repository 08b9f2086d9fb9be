// Our side of a reconciliation: what we booked that no statement lists.
import { formatNaira } from '@money-transfer/core/money/naira';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import { Report, type OrderNotice } from '@money-transfer/core/partners/orders';
import type { MoneyDeps, PartnerEvent } from '../../money/deps';
import { describeEvent, flagSubjectOf } from '../../money/events/once';
import type { EventRow } from '../../money/events/tables';
import type { NewFlag } from '../../money/flags/raise';
import type { TransactionRow } from '../../money/ledger/tables';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { isUnanswered } from '../../platform/partners/client';

/** Past this, the statement itself is broken, and more flags would help nobody. */
const MAX_UNLISTED = 1_000;
/** Past this, the partner is down, and more queries would only add to its trouble. */
const MAX_UNANSWERED = 5;

export type Difference = Omit<NewFlag, 'kind'>;

export class UnansweredQuery extends Error {}

const isOrder = (event: PartnerEvent): event is OrderNotice => event.type === 'order';

const insertLines = statement(`
  INSERT INTO statement_lines (partner, day, key)
  SELECT $1, $2, * FROM unnest($3::text[]) ON CONFLICT DO NOTHING`);

/** Other events are ticked off as they come through the door. */
export const rememberListedOrders = (
  db: Db,
  partner: OrderPartner,
  day: string,
  events: PartnerEvent[],
): Promise<unknown> =>
  insertLines(
    db,
    partner,
    day,
    events.filter(isOrder).map(({ report }) => report.id),
  );

const selectEvents = statement<EventRow & Pick<NewFlag, 'userId' | 'transactionId'>>(`
  SELECT event.*, made.id AS transaction_id, user_id
  FROM partner_events AS event LEFT JOIN transactions AS made ON made.id = posting_id
  WHERE NOT listed AND partner = $1 AND booked_at >= $2 AND booked_at < $3 LIMIT ${MAX_UNLISTED}`);

const selectPayments = statement<Pick<TransactionRow, 'id' | 'userId' | 'amountKobo'>>(`
  SELECT id, user_id, amount_kobo FROM transactions
  WHERE created_at >= $2 AND created_at < $3 AND type = ANY ($4::text[]) AND status = 'successful'
    AND NOT EXISTS (SELECT FROM statement_lines WHERE partner = $1 AND key = id::text)
  LIMIT ${MAX_UNLISTED}`);

/** Gives what to flag, and the partner's word on each payment that it turns out to have. */
export async function* findUnlisted(
  { db, partners, paymentKinds }: MoneyDeps,
  partner: OrderPartner,
  { from, until }: { from: Date; until: Date },
): AsyncGenerator<Difference | OrderNotice | UnansweredQuery> {
  for (const event of await selectEvents(db, partner, from, until)) {
    const { userId, transactionId, amountKobo } = event;
    const amount = amountKobo === null ? '' : ` of ${formatNaira(amountKobo)}`;
    const summary = `We booked ${describeEvent(event)}${amount}, and the ${partner}'s statement does not list it.`;
    yield { subject: flagSubjectOf(event), summary, userId, transactionId };
  }

  const types = paymentKinds.flatMap((kind) => (kind.partner === partner ? kind.type : []));
  let unanswered = 0;
  for (const { id, userId, amountKobo } of await selectPayments(db, partner, from, until, types)) {
    // The partner may have taken it after midnight, so ask before doubting it.
    const reply = await partners.call({
      partner,
      path: `/orders/${id}`,
      isQuery: true,
      expect: Report,
    });
    if (isUnanswered(reply)) {
      yield new UnansweredQuery(`The ${partner} did not answer about order ${id}.`);
      if ((unanswered += 1) === MAX_UNANSWERED) return;
    } else if (reply.outcome === 'answered' && reply.body.id === id) {
      yield { type: 'order', report: reply.body };
    } else {
      const summary = `We have payment ${id} as successful for ${formatNaira(amountKobo)}, and the ${partner} has no record of it.`;
      yield { subject: id, summary, userId, transactionId: id };
    }
  }
}
