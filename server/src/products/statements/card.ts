import { transactionTitle } from '@money-transfer/core/money/receipt';
import { sql } from 'kysely';
import type { TransactionRow } from '../../money/ledger/tables';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/refusal';
import type { Account, Movement, Wording } from './account';

/** The kinds of a card's activity that change what is on it. A hold does not, until it is captured. */
const KINDS = {
  purchase: 'Purchase',
  refund: 'Refund',
  funding: 'Funded from the wallet',
  return: 'Returned to the wallet',
  reversal: 'Funding reversed',
  moved_in: 'Moved over at a replacement',
  moved_out: 'Moved over at a replacement',
};

interface Row extends Movement {
  kind: keyof typeof KINDS;
  transaction: Pick<TransactionRow, 'reference' | 'type' | 'counterparty' | 'detail'> | null;
}

const describe = ({ kind, transaction }: Row): Wording => ({
  description:
    transaction && (kind === 'purchase' || kind === 'refund')
      ? transactionTitle(transaction)
      : KINDS[kind],
  reference: transaction?.reference ?? null,
  status: kind === 'refund' ? 'refunded' : 'successful',
  feeKobo: 0,
  stampDutyKobo: 0,
});

// A replacement moves the holds too, which its activity leaves out. So its amount is read from its
// posting: the one between two cards that was made just before the activity.
const MOVED_KOBO = sql`
  SELECT sum(amount_kobo) FILTER (WHERE owner_id = card_id) FROM entries
  WHERE created_at = activity.created_at AND posting_id < activity.id
    AND account IN ('card', 'card_hold')
  GROUP BY posting_id HAVING count(DISTINCT owner_id) = 2 AND bool_or(owner_id = card_id)
  ORDER BY posting_id DESC LIMIT 1`;

/** Its balance is all that is on it, held or not. A terminated card has a statement too. */
export async function cardAccount(db: Db, userId: string, cardId: string): Promise<Account<Row>> {
  const card = await db
    .selectFrom('cards')
    .innerJoin('wallets', 'wallets.userId', 'cards.userId')
    .select(['name', 'last4', 'accountName'])
    .where('cards.id', '=', cardId)
    .where('cards.userId', '=', userId)
    .executeTakeFirst();
  if (!card) throw notFound('card');
  return {
    holder: card.accountName,
    name: `Card ${card.name} •••• ${card.last4}`,
    balance: sql`SELECT available_kobo + held_kobo FROM card_balances WHERE card_id = ${cardId}`,
    movements: sql`
      SELECT id, created_at, kind, CASE
          WHEN kind IN ('moved_in', 'moved_out') THEN coalesce((${MOVED_KOBO}), 0)
          WHEN kind IN ('funding', 'refund') THEN amount_kobo ELSE -amount_kobo
        END AS change_kobo, (
          SELECT to_json(made) FROM (
            SELECT reference, type, counterparty, detail FROM transactions WHERE id = transaction_id
          ) AS made
        ) AS transaction
      FROM card_activity AS activity
      WHERE card_id = ${cardId} AND kind IN (${sql.join(Object.keys(KINDS))})`,
    describe,
  };
}
