import { isInUse } from '@money-transfer/core/cards/rules';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { notOnFirstDay } from '@money-transfer/core/money/spending-limits';
import { findFirstDayEnd } from '../../money/ledger/spending-limits';
import type { Db, Tx } from '../../platform/db/database';
import { refused, type Refusal } from '../../platform/http/refusal';
import { selectCardsOf, type Card, type Debt } from './store';

/** `attempt` ends the sentence "…, so it cannot". */
export function requireInUse(card: Card, attempt: string): void {
  if (isInUse(card)) return;
  const ending = card.closing ? 'is being terminated' : 'is terminated';
  const state = card.replacedBy ? 'has been replaced' : ending;
  throw refused(
    'card_terminated',
    `This card ${state}, so it cannot ${attempt}. Use another card.`,
  );
}

/** `attempt` ends the sentence "Fund it before you…". */
export function requireNoDebt(debt: Debt | null, attempt: string): void {
  if (!debt) return;
  const owed = formatNairaShort(debt.owedKobo);
  throw refused('card_owing', `One of your cards owes ${owed}. Fund it before you ${attempt}.`);
}

/** `attempt` follows "you cannot". */
export const firstDayRefusal = (attempt: string, endsAt: Date): Refusal =>
  refused('first_day', notOnFirstDay(attempt, endsAt));

/** A card's money is beyond the first day's cap, so nothing may open a way to spend it. */
export async function requireNoFirstDay(
  db: Db,
  now: Date,
  userId: string,
  attempt: string,
): Promise<void> {
  const endsAt = await findFirstDayEnd(db, now, userId);
  if (endsAt) throw firstDayRefusal(attempt, endsAt);
}

export const pinRequired = (attempt: string): Refusal =>
  refused('pin_required', `It takes your transaction PIN to ${attempt}. Enter it.`, {
    field: 'pin',
  });

/** What the user's cards need before their account can close. */
export async function closingBlocker(tx: Tx, userId: string): Promise<string | undefined> {
  const cards = await selectCardsOf(tx, userId);
  const owing = cards.find(({ availableKobo }) => availableKobo < 0);
  if (owing) return `A card owes ${formatNaira(-owing.availableKobo)}. Fund it first.`;
  if (cards.some(({ status }) => status !== 'terminated')) return 'Terminate your cards first.';
  if (cards.some(({ heldKobo }) => heldKobo > 0)) {
    return 'A card still has money on hold. Wait until the merchant takes or releases it.';
  }
  const undecided = await tx
    .selectFrom('cardDisputes')
    .select('id')
    .where('userId', '=', userId)
    .where('decidedAt', 'is', null)
    .executeTakeFirst();
  return undecided && 'A card dispute is still open. Wait until the issuer decides it.';
}
