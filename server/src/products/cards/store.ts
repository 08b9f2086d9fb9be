import type { CardDebt, PendingFunding } from '@money-transfer/core/cards/api';
import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';
import type { Cadence } from '@money-transfer/core/cards/rules';
import { STANDING, type Standing } from '../../identity/auth/standing';
import { lockOne, walletLock } from '../../money/ledger/lock';
import type { Db, Tx } from '../../platform/db/database';
import { namedStatement, statement } from '../../platform/db/statement';
import { notFound } from '../../platform/http/refusal';
import type { Billing } from './subscriptions/tables';
import type { CardRow } from './tables';

const MAX_LISTED_CARDS = 100;
export const MAX_PLANS = 100;

export interface Debt {
  cardId: string;
  owedKobo: number;
}

export interface Card extends CardRow {
  availableKobo: number;
  heldKobo: number;
  /** Its holder's. */
  merchantNotes: MerchantNote[];
}

export interface GuardedPlan extends Pick<
  Billing,
  'id' | 'merchant' | 'amountKobo' | 'original' | 'allowed' | 'priceGuard'
> {
  cadence: Cadence;
  nextDueAt: string;
}

export interface LockedCard extends Card {
  holderStatus: Standing;
  /** Of any of the holder's cards, when the lock was taken. */
  debt: Debt | null;
  /** Its guarded plans and the latest others. Empty on a card with no price guard. */
  plans: GuardedPlan[];
}

/** With what its holder needs to work out a remedy. */
export interface ShownCard extends Card {
  pendingFunding: PendingFunding[] | null;
  debt: CardDebt | null;
}

const CARDS = 'cards JOIN card_balances ON card_id = cards.id';
const CARD = `cards.*, available_kobo, held_kobo, coalesce(
  (SELECT notes FROM merchant_notes WHERE merchant_notes.user_id = cards.user_id), '[]'
) AS merchant_notes`;

const PLANS = `coalesce((
  SELECT json_agg(json_build_object(
    'id', id, 'merchant', merchant, 'amountKobo', amount_kobo, 'original', original, 'allowed', allowed,
    'priceGuard', price_guard, 'cadence', cadence, 'nextDueAt', next_due_at
  )) FROM (
    (SELECT * FROM card_billings WHERE card_id = cards.id AND price_guard)
    UNION ALL (
      SELECT * FROM card_billings WHERE card_id = cards.id AND next_due_at IS NOT NULL AND NOT price_guard
      ORDER BY next_due_at DESC LIMIT ${MAX_PLANS}
    )
  ) AS plan WHERE EXISTS (SELECT FROM card_billings WHERE card_id = cards.id AND price_guard)
), '[]')`;

const debtOf = (userId: string): string => `(
  SELECT json_build_object('cardId', card_id, 'owedKobo', -available_kobo) FROM card_balances AS owing
  WHERE owing.user_id = ${userId} AND available_kobo < 0 ORDER BY available_kobo LIMIT 1
)`;

/** Funding of a number that has been replaced lands on its successor. */
const fundingOnItsWayTo = (cardId: string): string => `
  transactions WHERE transactions.user_id = cards.user_id AND transactions.status = 'pending'
    AND type = 'card_fund' AND detail ->> 'cardId' IN (
      SELECT funded.id::text FROM cards AS funded
      WHERE funded.user_id = cards.user_id AND coalesce(funded.replaced_by, funded.id) = ${cardId}
    )`;

// One statement, so that funding which is settling counts exactly once.
const SHOWN_CARD = `${CARD}, (
    SELECT json_agg(json_build_object(
      'transactionId', id, 'amountKobo', amount_kobo, 'createdAt', created_at
    ) ORDER BY created_at DESC) FROM ${fundingOnItsWayTo('cards.id')}
  ) AS pending_funding, (
    SELECT json_build_object('cardId', card_id, 'owedKobo', -available_kobo, 'dueKobo', due_kobo)
    FROM card_balances AS owing, LATERAL (
      SELECT greatest(0, -owing.available_kobo - coalesce(sum(amount_kobo), 0)) AS due_kobo
      FROM ${fundingOnItsWayTo('owing.card_id')}
    ) AS due
    WHERE owing.user_id = cards.user_id AND available_kobo < 0 ORDER BY due_kobo DESC LIMIT 1
  ) AS debt`;

const selectOwn = statement<ShownCard>(
  `SELECT ${SHOWN_CARD} FROM ${CARDS} WHERE id = $1 AND cards.user_id = $2`,
);

export async function findOwnCard(db: Db, userId: string, cardId: string): Promise<ShownCard> {
  const [card] = await selectOwn(db, cardId, userId);
  if (!card) throw notFound('card');
  return card;
}

/** Open cards first, then terminated ones whose money is not yet settled. */
export const selectCardsOf: (db: Db, userId: string) => Promise<ShownCard[]> = statement(`
  SELECT ${SHOWN_CARD} FROM ${CARDS} WHERE cards.user_id = $1
  ORDER BY status = 'terminated', status = 'terminated' AND available_kobo = 0 AND held_kobo = 0,
    created_at DESC, id DESC
  LIMIT ${MAX_LISTED_CARDS}`);

/** One statement, so that a card whose order is settling counts exactly once. */
export const selectCardQuota = statement<{ openCount: number; debt: Debt | null }>(`
  SELECT (SELECT count(*) FROM cards WHERE user_id = $1 AND status <> 'terminated') + (
    SELECT count(*) FROM transactions WHERE user_id = $1 AND status = 'pending' AND type = 'card_create'
  ) AS open_count, ${debtOf('$1')} AS debt`);

export const lockHolders = walletLock('SELECT user_id FROM cards WHERE id = key::uuid');

/** Run it once the holders' wallets are locked, which is what guards their cards. */
export const lockedCardsSql = (cardIdsSql: string): string => `
  SELECT ${CARD}, ${debtOf('cards.user_id')} AS debt, ${PLANS} AS plans,
    (SELECT ${STANDING} FROM users WHERE users.id = cards.user_id) AS holder_status
  FROM cards, LATERAL (SELECT * FROM card_balances WHERE card_id = cards.id LIMIT 1) AS balance
  WHERE cards.id = ANY (${cardIdsSql})`;

export const selectLockedCards = statement<LockedCard>(lockedCardsSql('$1::uuid[]'));

export async function lockCard(tx: Tx, cardId: string): Promise<LockedCard | undefined> {
  return (await lockOne(tx, lockHolders, cardId)) && (await selectLockedCards(tx, [cardId]))[0];
}

export const SAVE_CARDS = `
  UPDATE cards SET name = new.name, colour = new.colour, status = new.status, closing = new.closing,
    open_until = "openUntil", controls = new.controls, usage = new.usage,
    terminated_at = "terminatedAt", terminated_by = "terminatedBy"
  FROM json_to_recordset($cards) AS new (
    id uuid, name text, colour text, status text, closing boolean, "openUntil" timestamptz,
    controls jsonb, usage jsonb, "terminatedAt" timestamptz, "terminatedBy" text
  ) WHERE cards.id = new.id AND cards.id = ANY ($cardIds::uuid[])`;

export const cardParameters = (cards: Card[]): Record<string, unknown> => ({
  cardIds: cards.map(({ id }) => id),
  cards: JSON.stringify(
    cards.map((card) => ({ ...card, merchantNotes: undefined, plans: undefined })),
  ),
});

const updateCards = namedStatement(SAVE_CARDS);

export async function saveCards(tx: Tx, cards: Card[]): Promise<void> {
  await updateCards(tx, cardParameters(cards));
}

/** Runs `change` on a locked card and saves what it leaves. Undefined when there is no such card. */
export async function changeCard(
  tx: Tx,
  cardId: string,
  change: (card: LockedCard) => Promise<void> | void,
): Promise<Card | undefined> {
  const card = await lockCard(tx, cardId);
  if (!card) return undefined;
  await change(card);
  await saveCards(tx, [card]);
  return card;
}
