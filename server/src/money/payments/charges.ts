// An order is paid for by its payment or, once that has been refunded and taken back, by the recovery.
import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { Db } from '../../platform/db/database';
import type { MoneyDeps } from '../deps';
import type { TransactionRow } from '../ledger/tables';
import { findTransactionRow } from '../ledger/transactions';
import { findKind, stored, type PaymentKind } from '../payment-kind';

export async function latestCharge(db: Db, payment: TransactionRow): Promise<TransactionRow> {
  const { recoveryId } = payment.detail;
  return recoveryId ? latestCharge(db, stored(await findTransactionRow(db, recoveryId))) : payment;
}

/** Undefined for a recovery of which we know only the amount. */
export const kindOf = (
  deps: MoneyDeps,
  { type, detail }: TransactionRow,
): PaymentKind | undefined =>
  findKind(deps, type === 'recovery' ? (detail.recoveryOf ?? type) : type);

/** Undefined for a transaction that paid no partner. */
export const partnerOf = (deps: MoneyDeps, row: TransactionRow): OrderPartner | undefined =>
  row.type === 'recovery' ? row.detail.recoveredFor : kindOf(deps, row)?.partner;
