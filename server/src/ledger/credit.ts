import { formatNaira, sumKobo } from '@money-transfer/core/money';
import { TYPE_LABELS } from '@money-transfer/core/transaction';
import type { Tx } from '../db/database';
import { only } from '../db/statement';
import { raiseFlag } from '../flags/raise';
import type { Move } from './accounts';
import { post } from './post';
import { newId, type NewTransaction, type Posting } from './posting';
import type { TransactionRow } from './tables';
import { lockWallet } from './wallets';

export interface Credit extends Pick<Posting, 'spend'> {
  userId: string;
  sources: Omit<Move, 'to'>[];
  transaction: Omit<NewTransaction, 'direction' | 'status' | 'amountKobo' | 'feeKobo'>;
}

export interface Credited {
  transaction: TransactionRow;
  balanceKobo: number;
}

/** Pays money into a wallet, or into suspense with a flag if the wallet has been closed. */
export async function creditWallet(tx: Tx, now: Date, credit: Credit): Promise<Credited> {
  const { userId, sources, spend } = credit;
  const { closed } = await lockWallet(tx, userId);
  const id = newId();
  const amountKobo = sumKobo(sources.map((source) => source.amountKobo));

  const { transactions, after } = await post(tx, now, userId, [
    {
      id,
      spend,
      moves: sources.map((source) => ({ ...source, to: closed ? 'suspense' : 'wallet' })),
      transaction: { ...credit.transaction, amountKobo, direction: 'in', status: 'successful' },
    },
  ]);
  if (closed) {
    await raiseFlag(tx, now, {
      kind: 'suspense',
      subject: id,
      summary: `${TYPE_LABELS[credit.transaction.type]} of ${formatNaira(amountKobo)} reached a closed account.`,
      userId,
      transactionId: id,
      amountKobo,
    });
  }
  return { transaction: only(transactions), balanceKobo: after.balanceKobo };
}
