// Moves a locked card's money, and keeps the card in hand in step with the ledger.
import type { CardActivity } from '@money-transfer/core/cards/api';
import type { Detail } from '@money-transfer/core/money/api/transactions';
import { formatNaira } from '@money-transfer/core/money/naira';
import { raiseFlag } from '../../money/flags/raise';
import { entriesOf, netKobo } from '../../money/ledger/accounts';
import { creditWallet, type Credit } from '../../money/ledger/credit';
import { post } from '../../money/ledger/post';
import type { Posting } from '../../money/ledger/posting';
import type { TransactionRow } from '../../money/ledger/tables';
import { alertStatusChanges } from '../../money/wording/status-alerts';
import { recordAlerts } from '../../outbox/record';
import type { Tx } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import type { Card } from './store';
import { owingAlert } from './wording';

type NewActivity = Pick<CardActivity, 'kind' | 'amountKobo'> &
  Partial<Pick<CardActivity, 'merchant' | 'transactionId'>>;

export const cardDetail = (card: Card): Detail => ({
  cardId: card.id,
  cardName: card.name,
  cardColour: card.colour,
  cardLast4: card.last4,
});

export async function addActivity(
  tx: Tx,
  now: Date,
  card: Card,
  activity: NewActivity,
): Promise<void> {
  await tx
    .insertInto('cardActivity')
    .values({ ...activity, id: newId(), cardId: card.id, createdAt: now })
    .execute();
}

/** Posts, shows it in the card's activity, and alerts if it made a transaction. */
export async function book(
  tx: Tx,
  now: Date,
  card: Card,
  activity: NewActivity,
  { id = newId(), ...posting }: Pick<Posting, 'moves' | 'transaction'> & { id?: string },
): Promise<void> {
  const transaction = await post(tx, now, card.userId, { ...posting, id });
  const entries = entriesOf(posting.moves, card.userId);
  card.availableKobo += netKobo(entries, 'card');
  card.heldKobo += netKobo(entries, 'card_hold');

  await addActivity(tx, now, card, { transactionId: transaction?.id, ...activity });
  if (transaction) {
    const change = { transaction, balanceKobo: card.availableKobo };
    await alertStatusChanges(tx, now, [{ ...change, isCardClosed: card.status === 'terminated' }]);
  }
}

export async function returnToWallet(
  tx: Tx,
  now: Date,
  card: Card,
  amountKobo: number,
  request: Pick<Credit['transaction'], 'reference' | 'fingerprint'> = {},
): Promise<TransactionRow> {
  const credited = await creditWallet(tx, now, {
    userId: card.userId,
    sources: [{ from: { card: card.id }, amountKobo }],
    transaction: {
      ...request,
      type: 'credit',
      counterparty: { name: card.name },
      detail: cardDetail(card),
    },
  });
  const { transaction } = credited;
  card.availableKobo -= amountKobo;
  await addActivity(tx, now, card, { kind: 'return', amountKobo, transactionId: transaction.id });
  await alertStatusChanges(tx, now, [credited]);
  return transaction;
}

/** A terminated card keeps nothing: whatever is free on it goes on to the wallet. */
export async function sweepIfTerminated(tx: Tx, now: Date, card: Card): Promise<void> {
  if (card.status !== 'terminated' || card.availableKobo <= 0) return;
  await returnToWallet(tx, now, card, card.availableKobo);
}

/** After a charge that could not be refused. The wallet is never touched to cover it. */
export async function reportIfOwing(tx: Tx, now: Date, card: Card, causeId: string): Promise<void> {
  if (card.availableKobo >= 0) return;
  await raiseFlag(tx, now, {
    kind: 'card_shortfall',
    subject: `${card.id}:${causeId}`,
    summary: `The card ending ${card.last4} owes ${formatNaira(-card.availableKobo)}.`,
    userId: card.userId,
  });
  await recordAlerts(tx, now, [owingAlert(card)]);
}
