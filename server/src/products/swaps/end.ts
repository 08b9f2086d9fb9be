import { applyRate, formatNaira } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { clearFlags } from '../../money/flags/raise';
import { creditWallet } from '../../money/ledger/credit';
import { lockOne } from '../../money/ledger/lock';
import { alertStatusChanges } from '../../money/wording/status-alerts';
import { recordAlerts } from '../../outbox/record';
import { transact } from '../../platform/db/contention';
import type { Tx } from '../../platform/db/database';
import type { Deps } from '../../platform/platform';
import { nextRow, recordUnpaid } from './history';
import { findOpenSwap, lockSwappers } from './queries';
import type { SwapRow } from './tables';
import type { Business } from '@money-transfer/core/business/api';

/** Airtime beyond the quote is paid at the same rate, up to the limit of one swap. */
export const payableKobo = ({ limits }: Business, { receivedKobo, airtimeKobo }: SwapRow): number =>
  Math.min(receivedKobo, Math.max(airtimeKobo, limits.swap.maxKobo));

const payoutOf = (business: Business, swap: SwapRow): number =>
  applyRate(payableKobo(business, swap), swap.rateBasisPoints);

/** Nobody asks the biller about a swap that has ended, so no answer would ever clear its flag. */
const clearOverdue = (tx: Tx, now: Date, id: string): Promise<void> =>
  clearFlags(tx, now, { kinds: ['swap_overdue'], subjects: [id] }, 'The swap has ended.');

/** The swap's one payout, for the airtime that arrived. Its wallet must be locked. */
export async function payOut(
  tx: Tx,
  now: Date,
  business: Business,
  swap: SwapRow,
  reason?: string,
): Promise<void> {
  const { id, userId } = swap;
  const payoutKobo = payoutOf(business, swap);
  const credited = await creditWallet(tx, now, {
    id,
    userId,
    sources: [{ from: 'biller', amountKobo: payoutKobo }],
    transaction: await nextRow(tx, swap, payableKobo(business, swap)),
  });
  await tx
    .updateTable('swaps')
    .set({ status: 'paid', payoutKobo, transactionId: id, reason, dueAt: null })
    .where('id', '=', id)
    .execute();
  await clearOverdue(tx, now, id);
  await alertStatusChanges(tx, now, [credited]);
}

interface EarlyEnd {
  reason: string;
  /** The user ended it, so a rejection is no news to them. */
  byUser?: boolean;
}

async function reject(
  tx: Tx,
  now: Date,
  swap: SwapRow,
  { reason, byUser }: EarlyEnd,
): Promise<void> {
  const { id } = swap;
  await tx
    .updateTable('swaps')
    .set({ status: 'rejected', reason, dueAt: null })
    .where('id', '=', id)
    .execute();
  await clearOverdue(tx, now, id);
  const wasSent = swap.status === 'verifying';
  if (wasSent) await recordUnpaid(tx, now, swap, reason);
  else if (byUser) return;
  await recordAlerts(tx, now, [
    {
      userId: swap.userId,
      category: 'money_in',
      title: 'Airtime swap rejected',
      body: `Your swap of ${formatNaira(swap.airtimeKobo)} ${NETWORK_NAMES[swap.network]} airtime was not paid. ${reason}`,
      link: { to: 'swap', swapId: id },
      ...(wasSent && { transactionId: id, status: 'failed' }),
    },
  ]);
}

/** Ends a swap short of its amount, paying for what arrived. False if it had ended already. */
export async function endWithin(
  tx: Tx,
  now: Date,
  business: Business,
  id: string,
  end: EarlyEnd,
): Promise<boolean> {
  const swap = (await lockOne(tx, lockSwappers, id)) && (await findOpenSwap(tx, { id }));
  if (!swap) return false;
  await (payoutOf(business, swap) > 0
    ? payOut(tx, now, business, swap, end.reason)
    : reject(tx, now, swap, end));
  return true;
}

export const endEarly = (
  { db, clock, business }: Deps<'db' | 'clock' | 'business'>,
  id: string,
  end: EarlyEnd,
): Promise<boolean> => transact(db, (tx) => endWithin(tx, clock.now(), business, id, end));
