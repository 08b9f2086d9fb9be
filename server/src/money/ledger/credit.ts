import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import { TYPE_LABELS } from '@money-transfer/core/money/transaction';
import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import type { Tx } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { newId } from '../../platform/ids';
import { raiseFlag } from '../flags/raise';
import type { Move } from './accounts';
import { lockWallet, type WalletState } from './lock';
import { postDrafts } from './post';
import { draftPostings, type NewTransaction, type Posting, type Spend } from './posting';
import type { TransactionRow } from './tables';

export interface Credit {
  id?: string;
  userId: string;
  sources: Omit<Move, 'to'>[];
  transaction: Omit<NewTransaction, 'direction' | 'status' | 'amountKobo' | 'feeKobo'>;
}

export interface Credited {
  transaction: TransactionRow;
  /** Afterwards, and below zero while the user still owes. */
  balanceKobo: number;
}

const amountOf = ({ sources }: Credit): number =>
  sumKobo(sources.map(({ amountKobo }) => amountKobo));

/** Money that comes in pays any debt first. */
function postingOf(credit: Credit, { closed }: WalletState, netBeforeKobo: number): Posting {
  const { id = newId(), sources, transaction } = credit;
  const amountKobo = amountOf(credit);
  const repaidKobo = closed ? 0 : Math.min(amountKobo, Math.max(0, -netBeforeKobo));
  return {
    id,
    moves: [
      ...sources.map((source): Move => ({ ...source, to: closed ? 'suspense' : 'wallet' })),
      { from: 'wallet', to: 'debt', amountKobo: repaidKobo },
    ],
    transaction: {
      ...transaction,
      detail: { ...transaction.detail, repaidKobo: repaidKobo || undefined },
      amountKobo,
      direction: 'in',
      status: 'successful',
    },
  };
}

async function flagInSuspense(
  tx: Tx,
  now: Date,
  { id, userId, type, amountKobo }: TransactionRow,
): Promise<void> {
  await raiseFlag(tx, now, {
    kind: 'suspense',
    subject: id,
    summary: `${TYPE_LABELS[type]} of ${formatNaira(amountKobo)} reached a closed account.`,
    userId,
    transactionId: id,
    amountKobo,
  });
}

/** Pays into wallets that are locked and freshly read, or into suspense where one has been closed. */
export async function creditWallets(
  tx: Tx,
  now: Date,
  credits: (Credit & { wallet: WalletState })[],
  spend?: Spend,
): Promise<Credited[]> {
  const wallets = new Map(credits.map(({ wallet }) => [wallet.userId, wallet]));
  const balancesKobo: number[] = [];
  const drafts = [...wallets.values()].map((wallet) => {
    const own = credits.filter(({ userId }) => userId === wallet.userId);
    let netKobo = netBalanceKobo(wallet);
    const postings = own.map((credit) => {
      const posting = postingOf(credit, wallet, netKobo);
      if (!wallet.closed) netKobo += amountOf(credit);
      balancesKobo.push(netKobo);
      return posting;
    });
    return draftPostings(wallet.userId, postings, spend);
  });

  const transactions = (await postDrafts(tx, now, drafts)).flat();
  for (const transaction of transactions) {
    if (wallets.get(transaction.userId)?.closed) await flagInSuspense(tx, now, transaction);
  }
  return transactions.map((transaction, index) => ({
    transaction,
    balanceKobo: balancesKobo[index] ?? 0,
  }));
}

export const creditWallet = async (
  tx: Tx,
  now: Date,
  credit: Credit,
  spend?: Spend,
): Promise<Credited> =>
  only(
    await creditWallets(
      tx,
      now,
      [{ ...credit, wallet: await lockWallet(tx, credit.userId) }],
      spend,
    ),
  );
