import { randomUUID } from 'node:crypto';
import { entriesOf, netKobo, type Entry, type Move } from './accounts';
import type { TransactionRow } from './tables';

type Needed = 'type' | 'direction' | 'status' | 'amountKobo' | 'counterparty';
type Optional =
  'reference' | 'feeKobo' | 'detail' | 'partnerRef' | 'parentId' | 'fingerprint' | 'sealedVoucher';
export type NewTransaction = Pick<TransactionRow, Needed> & Partial<Pick<TransactionRow, Optional>>;

export interface Posting {
  /** Names the entries, and is the id of the transaction if there is one. */
  id: string;
  moves: Move[];
  /** The row that History shows for it. */
  transaction?: NewTransaction;
  /** Has the dispatcher send the transaction to its partner, through this lane. */
  lane?: string;
}

/** Adds to the total of the West Africa Time day on which it is posted. */
export interface Spend {
  amountKobo: number;
  /** A payment is refused if the day's total would pass this. */
  dailyMaxKobo?: number;
  /** A refund is negative, and frees only the day, and any first day, on which its payment was made. */
  refundedAt?: Date;
}

export interface DraftTransaction extends Pick<
  TransactionRow,
  'id' | 'userId' | Needed | Optional
> {
  /** Its place among the draft's transactions. */
  place: number;
  /** The draft's change to the balance up to here. Null when this one leaves the wallet alone. */
  changeSoFarKobo: number | null;
}

/** What a list of postings does to one wallet. It is relative, so making it needs no read. */
export interface Draft {
  userId: string;
  changeKobo: number;
  debtChangeKobo: number;
  postingCount: number;
  spend?: Spend;
  transactions: DraftTransaction[];
  entries: (Entry & { userId: string; postingId: string })[];
  orders: { userId: string; transactionId: string; lane: string; leasedUntil?: Date }[];
}

export const isTransfer = (transactions: DraftTransaction[]): boolean =>
  transactions.some(({ type }) => type === 'transfer');

export function draftPostings(userId: string, postings: Posting[], spend?: Spend): Draft {
  const rows = { transactions: [], entries: [], orders: [] };
  const draft: Draft = {
    userId,
    changeKobo: 0,
    debtChangeKobo: 0,
    postingCount: postings.length,
    spend,
    ...rows,
  };

  for (const { id, moves, transaction, lane } of postings) {
    const entries = entriesOf(moves, userId);
    const [changeKobo, debtChangeKobo] = [netKobo(entries, 'wallet'), -netKobo(entries, 'debt')];
    draft.changeKobo += changeKobo;
    draft.debtChangeKobo += debtChangeKobo;

    draft.entries.push(...entries.map((entry) => ({ ...entry, userId, postingId: id })));
    if (lane) draft.orders.push({ userId, transactionId: id, lane });
    if (transaction) {
      draft.transactions.push({
        id,
        userId,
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
        sealedVoucher: transaction.sealedVoucher ?? null,
        place: draft.transactions.length,
        changeSoFarKobo: changeKobo || debtChangeKobo ? draft.changeKobo : null,
      });
    }
  }
  return draft;
}
