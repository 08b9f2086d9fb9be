import type { OrderPartner } from '@money-transfer/core/partners/common';

/** The operator's accounts have entries but no balance row, so no payment waits on them. */
type OperatorAccount = OrderPartner | 'fees' | 'stamp_duty' | 'suspense';

/** Of the posting's user. `debt` is below zero by what they owe. */
type UserAccount = 'wallet' | 'debt';

export type AccountKind = OperatorAccount | UserAccount | 'card' | 'card_hold';

export type Account = OperatorAccount | UserAccount | { card: string } | { cardHold: string };

export interface Move {
  from: Account;
  to: Account;
  amountKobo: number;
}

export interface Entry {
  account: AccountKind;
  ownerId: string | null;
  amountKobo: number;
}

function entryIn(account: Account, userId: string | null, amountKobo: number): Entry {
  if (typeof account === 'string') {
    if (account !== 'wallet' && account !== 'debt') return { account, ownerId: null, amountKobo };
    if (!userId) throw new Error('A posting with no user has no wallet.');
    return { account, ownerId: userId, amountKobo };
  }
  return 'card' in account
    ? { account: 'card', ownerId: account.card, amountKobo }
    : { account: 'card_hold', ownerId: account.cardHold, amountKobo };
}

/** Both sides of each move. A move of nothing makes no entry. */
export const entriesOf = (moves: Move[], userId: string | null): Entry[] =>
  moves.flatMap(({ from, to, amountKobo }) => {
    if (!Number.isSafeInteger(amountKobo) || amountKobo < 0) {
      throw new Error(`A move needs a whole, positive amount, not ${amountKobo}.`);
    }
    return amountKobo ? [entryIn(from, userId, -amountKobo), entryIn(to, userId, amountKobo)] : [];
  });

/** Where a payment's charges go. Stamp duty is held apart, since it is the government's. */
export const chargeMoves = (feeKobo: number, stampDutyKobo = 0): Move[] => [
  { from: 'wallet', to: 'fees', amountKobo: feeKobo - stampDutyKobo },
  { from: 'wallet', to: 'stamp_duty', amountKobo: stampDutyKobo },
];

export const netKobo = (entries: Entry[], account: AccountKind): number =>
  entries.reduce((net, entry) => (entry.account === account ? net + entry.amountKobo : net), 0);
