// A locked or frozen user's orders that no partner has had are refunded, and never sent.
import type { OrderNotice } from '@money-transfer/core/partners/orders';
import type { Standing } from '../../identity/auth/standing';
import type { Booking, Incoming, MoneyDeps } from '../deps';
import { receiveFromOperator } from '../events/receive';
import { lockWallet } from '../ledger/lock';
import { lockUnsentOrders } from '../ledger/orders';
import type { TransactionRow } from '../ledger/tables';
import { stored } from '../payment-kind';
import { partnerOf } from './charges';

export const cancellationOf = (
  deps: MoneyDeps,
  payment: TransactionRow,
  standing: Standing,
): Incoming<OrderNotice> => ({
  partner: stored(partnerOf(deps, payment)),
  source: 'operator',
  event: {
    type: 'order',
    report: { id: payment.id, code: 'cancelled', amountKobo: payment.amountKobo },
  },
  reason: `Your ${standing === 'frozen' ? 'wallet was frozen' : 'account was locked'} before it was sent.`,
});

/** Gives how many there were. The dispatcher does the same for any that it meets later. */
export async function cancelUnsentOrders(
  booking: Booking,
  userId: string,
  standing: Standing,
): Promise<number> {
  await lockWallet(booking.tx, userId);
  const unsent = await lockUnsentOrders(booking.tx, userId);
  for (const payment of unsent)
    await receiveFromOperator(booking, cancellationOf(booking.deps, payment, standing));
  return unsent.length;
}
