import { randomUUID } from 'node:crypto';
import { watDay } from '@money-transfer/core/common/time';
import { entriesOf, netKobo, type Entry, type Move } from './accounts';
import type { TransactionRow } from './tables';
import { spentOn, type WalletState } from './wallets';

type Needed = 'type' | 'direction' | 'status' | 'amountKobo' | 'counterparty';
type Optional = 'reference' | 'feeKobo' | 'detail' | 'partnerRef' | 'parentId' | 'fingerprint';
export type NewTransaction = Pick<TransactionRow, Needed> & Partial<Pick<TransactionRow, Optional>>;

export interface Posting {
  /** Names the entries, and is the id of the transaction if there is one. */
  id: string;
  moves: Move[];
  /** The row that History shows for it. */
  transaction?: NewTransaction;
  /** Has the dispatcher send the transaction to its partner, through this lane. */
  lane?: string;
  /** Adds to the total spent on the day of `at`. A refund is negative, and frees only that day. */
  spend?: { at: Date; amountKobo: number };
}

/** The rows that a list of postings makes of one wallet, worked out before anything is written. */
export interface Draft {
  before: WalletState;
  after: WalletState;
  transactions: TransactionRow[];
  entries: (Entry & { postingId: string })[];
  orders: { transactionId: string; lane: string }[];
}

function addSpend(wallet: WalletState, { at, amountKobo }: NonNullable<Posting['spend']>): void {
  const day = watDay(at);
  if (wallet.spentDay && day < wallet.spentDay) return;
  wallet.spentKobo = spentOn(wallet, day) + amountKobo;
  wallet.spentDay = day;
}

export function draftPostings(before: WalletState, postings: Posting[], now: Date): Draft {
  const after = { ...before };
  const draft: Draft = { before, after, transactions: [], entries: [], orders: [] };

  for (const { id, moves, transaction, lane, spend } of postings) {
    const entries = entriesOf(moves, before.userId);
    const changeKobo = netKobo(entries, 'wallet');
    after.balanceKobo += changeKobo;
    after.ledgerVersion += 1;
    if (spend) addSpend(after, spend);

    draft.entries.push(...entries.map((entry) => ({ ...entry, postingId: id })));
    if (lane) draft.orders.push({ transactionId: id, lane });
    if (transaction) {
      draft.transactions.push({
        id,
        userId: before.userId,
        // Random, since knowing a reference is how a sender proves a payment.
        reference: transaction.reference ?? randomUUID(),
        type: transaction.type,
        direction: transaction.direction,
        status: transaction.status,
        amountKobo: transaction.amountKobo,
        feeKobo: transaction.feeKobo ?? 0,
        counterparty: transaction.counterparty,
        detail: transaction.detail ?? {},
        partnerRef: transaction.partnerRef ?? null,
        parentId: transaction.parentId ?? null,
        fingerprint: transaction.fingerprint ?? null,
        balanceAfterKobo: changeKobo === 0 ? null : after.balanceKobo,
        sealedVoucher: null,
        sentAt: null,
        createdAt: now,
        updatedAt: now,
      });
    }
  }
  return draft;
}
