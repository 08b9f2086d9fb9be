import type { AlertLink } from '@money-transfer/core/alerts/api/links';
import { recordAlerts, type NewAlert } from '../../outbox/record';
import type { Db } from '../../platform/db/database';
import type { TransactionRow } from '../ledger/tables';
import { wordsFor } from './words';

export interface StatusChange {
  /** With its new, final status. A reversal has no alert of its own: it shares its parent's. */
  transaction: TransactionRow;
  /** The wallet's afterwards, below zero if it owes, or the card's for a purchase or refund. */
  balanceKobo: number;
  /** A closed card keeps nothing: its balance goes on to the wallet. */
  isCardClosed?: boolean;
  /** What the user calls the other party. */
  nickname?: string;
  /** Where a tap leads, if not to the receipt. */
  link?: AlertLink;
}

export const alertOf = ({
  transaction,
  balanceKobo,
  isCardClosed,
  nickname,
  link,
}: StatusChange): NewAlert => ({
  ...wordsFor(transaction, balanceKobo, isCardClosed, nickname),
  userId: transaction.userId,
  transactionId: transaction.id,
  status: transaction.status,
  amountKobo: transaction.amountKobo,
  link,
});

export const alertStatusChanges = (db: Db, now: Date, changes: StatusChange[]): Promise<void> =>
  recordAlerts(db, now, changes.map(alertOf));
