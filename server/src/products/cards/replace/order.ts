// A replacement is a `card_create` payment of its fee alone, so every bridge can take its order.
import type {
  ReplacementRequest,
  ReplacementTerms,
} from '@money-transfer/core/cards/replacement/api';
import { FREE_REPLACEMENTS_A_YEAR } from '@money-transfer/core/cards/replacement/rules';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { requireCanSpend } from '../../../identity/auth/standing';
import { commitDrafts } from '../../../money/ledger/post';
import { draftPostings, type Posting } from '../../../money/ledger/posting';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import { paymentIdOf } from '../../../money/payments/payment-id';
import { refusalOf } from '../../../money/payments/pricing';
import { recordAlerts } from '../../../outbox/record';
import { BUSY, RowLocked } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import { only, statement } from '../../../platform/db/statement';
import { referenceReused, Refusal, refused } from '../../../platform/http/refusal';
import { freeze } from '../authorise/decide';
import { requireInUse, requireNoDebt, requireNoFirstDay } from '../guards';
import { LANE } from '../manage/kinds';
import { lockCard, saveCards, type Card } from '../store';
import { expiresSoon } from './expiry';
import type { Business } from '@money-transfer/core/business/api';

const YEAR_MS = 365 * DAY_MS;

const selectReplacements = statement<{ usedCount: number; pendingId: string | null }>(`
  SELECT count(*) FILTER (WHERE created_at > $3 AND fee_kobo = 0 AND NOT detail ? 'isRenewal') AS used_count,
    min(id::text) FILTER (WHERE status = 'pending' AND detail ->> 'replacesCardId' = $2) AS pending_id
  FROM transactions
  WHERE user_id = $1 AND type = 'card_create' AND status <> 'reversed' AND detail ? 'replacesCardId'`);

export async function termsOf(
  db: Db,
  now: Date,
  { fees }: Business,
  card: Card,
): Promise<ReplacementTerms> {
  const { usedCount, pendingId } = only(
    await selectReplacements(db, card.userId, card.id, after(now, -YEAR_MS)),
  );
  const freeLeft = Math.max(0, FREE_REPLACEMENTS_A_YEAR - usedCount);
  const isRenewal = expiresSoon(card, now);
  const feeKobo = isRenewal || freeLeft > 0 ? 0 : fees.cardCreationKobo;
  return { feeKobo, isRenewal, freeLeft, pendingId };
}

/** The old card is frozen at once, and keeps its money until the issuer has made the new one. */
export async function orderReplacement(
  tx: Tx,
  now: Date,
  business: Business,
  cardId: string,
  { reference, expectedFeeKobo }: ReplacementRequest,
): Promise<TransactionRow> {
  const card = stored(await lockCard(tx, cardId));
  const { userId, name, colour } = card;
  const id = paymentIdOf(userId, reference);
  const fingerprint = `replacement/${cardId}`;
  const original = await tx
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where((row) => row('reference', '=', reference).or('id', '=', id))
    .executeTakeFirst();
  // One with this id and another reference was recovered after a restore.
  if (original && (original.fingerprint === fingerprint || original.reference !== reference)) {
    return original;
  }
  if (original) throw referenceReused('payment');

  requireCanSpend({ status: card.holderStatus });
  await requireNoFirstDay(tx, now, userId, 'replace a card');
  requireInUse(card, 'be replaced');
  requireNoDebt(card.debt, 'replace one');
  const { feeKobo, isRenewal, pendingId } = await termsOf(tx, now, business, card);
  if (pendingId)
    throw refused(
      'being_replaced',
      'A new number for this card is on its way. Wait for its alert.',
    );
  if (feeKobo !== (expectedFeeKobo ?? feeKobo)) {
    const message = `The fee is now ${formatNaira(feeKobo)}. Confirm it to go on.`;
    throw new Refusal(409, 'price_changed', message, { totalKobo: feeKobo });
  }

  freeze(card);
  await saveCards(tx, [card]);
  const posting: Posting = {
    id,
    lane: LANE,
    moves: [{ from: 'wallet', to: 'fees', amountKobo: feeKobo }],
    transaction: {
      type: 'card_create',
      direction: 'out',
      status: 'pending',
      reference,
      fingerprint,
      amountKobo: 0,
      feeKobo,
      counterparty: { name },
      detail: {
        cardId: id,
        cardName: name,
        cardColour: colour,
        replacesCardId: cardId,
        isRenewal: isRenewal || undefined,
        // An order cannot be for nothing.
        orderedKobo: Math.min(Math.max(1, card.availableKobo), business.limits.payment.maxKobo),
      },
    },
  };
  const draft = draftPostings(userId, [posting]);
  const attempt = only(await commitDrafts(tx, now, [draft]));
  if (attempt === BUSY) throw new RowLocked();
  if (!attempt.transactions) throw refusalOf(attempt, draft);
  await recordAlerts(tx, now, attempt.warnings);
  return only(attempt.transactions);
}
