import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import type { Tx } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { newId } from '../../platform/ids';
import { raiseFlag } from '../flags/raise';
import type { Move } from './accounts';
import { postDrafts } from './post';
import { draftPostings, type NewTransaction, type Posting } from './posting';
import type { TransactionRow } from './tables';
import { lockWallets } from './wallets';

export interface Credit extends Pick<Posting, 'spend'> {
  userId: string;
  sources: Omit<Move, 'to'>[];
  transaction: Omit<NewTransaction, 'direction' | 'status' | 'amountKobo' | 'feeKobo'>;
}

export interface Credited {
  transaction: TransactionRow;
  balanceKobo: number;
}

const postingOf = ({ sources, spend, transaction }: Credit, to: Move['to']): Posting => ({
  id: newId(),
  spend,
  moves: sources.map((source) => ({ ...source, to })),
  transaction: {
    ...transaction,
    amountKobo: sumKobo(sources.map(({ amountKobo }) => amountKobo)),
    direction: 'in',
    status: 'successful',
  },
});

/** Pays money into wallets, or into suspense with a flag where a wallet has been closed. */
export async function creditWallets(tx: Tx, now: Date, credits: Credit[]): Promise<Credited[]> {
  if (credits.length === 0) return [];
  const wallets = await lockWallets(
    tx,
    credits.map(({ userId }) => userId),
  );
  const drafts = [...wallets.values()].map((wallet) => {
    const own = credits.filter(({ userId }) => userId === wallet.userId);
    const to = wallet.closed ? 'suspense' : 'wallet';
    return draftPostings(
      wallet,
      own.map((credit) => postingOf(credit, to)),
      now,
    );
  });
  const transactions = drafts.flatMap((draft) => draft.transactions);
  if (transactions.length < credits.length) throw new Error('A credit has no wallet.');
  await postDrafts(tx, now, drafts);

  for (const { id, userId, type, amountKobo } of transactions) {
    if (!wallets.get(userId)?.closed) continue;
    await raiseFlag(tx, now, {
      kind: 'suspense',
      subject: id,
      summary: `${TYPE_LABELS[type]} of ${formatNaira(amountKobo)} reached a closed account.`,
      userId,
      transactionId: id,
      amountKobo,
    });
  }
  // A closed wallet did not move, and is empty.
  return transactions.map((transaction) => ({
    transaction,
    balanceKobo: transaction.balanceAfterKobo ?? 0,
  }));
}

export const creditWallet = async (tx: Tx, now: Date, credit: Credit): Promise<Credited> =>
  only(await creditWallets(tx, now, [credit]));
