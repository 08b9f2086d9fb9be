import { totalKobo } from '@money-transfer/core/money/transaction';
import type { Tx } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { chargeMoves, type Account } from './accounts';
import { lockWallet } from './lock';
import { postDrafts } from './post';
import { draftPostings, type NewTransaction } from './posting';
import type { TransactionRow } from './tables';

export interface Charge {
  id: string;
  userId: string;
  /** Where the amount goes, without its fee. */
  to: Account;
  transaction: Omit<NewTransaction, 'direction' | 'status'>;
}

/** A debit that cannot be refused: what the wallet lacks becomes a debt. */
export async function chargeWallet(
  tx: Tx,
  now: Date,
  { id, userId, to, transaction }: Charge,
): Promise<TransactionRow> {
  const wallet = await lockWallet(tx, userId);
  const { amountKobo, feeKobo = 0 } = transaction;
  const chargedKobo = totalKobo({ amountKobo, feeKobo });
  const owedKobo = Math.max(0, chargedKobo - wallet.balanceKobo);
  const draft = draftPostings(userId, [
    {
      id,
      moves: [
        { from: 'debt', to: 'wallet', amountKobo: owedKobo },
        { from: 'wallet', to, amountKobo },
        ...chargeMoves(feeKobo, transaction.detail?.stampDutyKobo),
      ],
      transaction: {
        ...transaction,
        detail: { ...transaction.detail, owedKobo: owedKobo || undefined },
        direction: 'out',
        status: 'successful',
      },
    },
  ]);
  return only((await postDrafts(tx, now, [draft])).flat());
}
