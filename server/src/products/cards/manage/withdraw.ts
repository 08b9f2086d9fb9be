import type { WithdrawalRequest } from '@money-transfer/core/cards/api';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import type { Tx } from '../../../platform/db/database';
import { referenceReused, refused } from '../../../platform/http/refusal';
import { returnToWallet } from '../book';
import { requireInUse, requireNoDebt } from '../guards';
import { lockCard } from '../store';

export async function withdraw(
  tx: Tx,
  now: Date,
  cardId: string,
  { reference, amountKobo }: WithdrawalRequest,
): Promise<TransactionRow> {
  const card = stored(await lockCard(tx, cardId));
  const fingerprint = `withdrawal/${cardId}/${amountKobo}`;
  const original = await tx
    .selectFrom('transactions')
    .selectAll()
    .where('reference', '=', reference)
    .where('userId', '=', card.userId)
    .executeTakeFirst();
  if (original?.fingerprint === fingerprint) return original;
  if (original) throw referenceReused('payment');

  requireInUse(card, 'be withdrawn from');
  requireNoDebt(card.debt, 'withdraw');
  if (amountKobo > card.availableKobo) {
    const message = `This card has only ${formatNaira(card.availableKobo)} available. Enter that or less.`;
    throw refused('insufficient_card_funds', message, { field: 'amountKobo' });
  }
  return returnToWallet(tx, now, card, amountKobo, { reference, fingerprint });
}
