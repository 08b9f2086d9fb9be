// Notices get lost, so no swap ends unpaid before the biller has said what arrived.
import { formatNaira } from '@money-transfer/core/money/naira';
import { SwapReport, type SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import { isOpenSwap } from '@money-transfer/core/swaps/rules';
import { after, DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { statement } from '../../platform/db/statement';
import { raiseFlag } from '../../money/flags/raise';
import { refused } from '../../platform/http/refusal';
import { storeFetched } from '../../money/events/notice-store';
import type { Services } from '../../app/services';
import type { Job, Queue } from '../../platform/jobs/queue';
import { endEarly } from './end';
import { readSwap } from './queries';
import { countReceipt } from './receipts';
import { limitSwapCalls, swapsUnavailable } from './start';
import type { SwapRow } from './tables';

const CHECK_EVERY_MS = MINUTE_MS;

export const rejectionReason = ({ reason }: SwapRejectionNotice): string =>
  reason || 'Our airtime partner turned it down.';

/** Applies all that the biller knows of a swap. False when it gave no answer. */
export async function catchUp(services: Services, id: string): Promise<boolean> {
  const { db, clock, partners } = services;
  const reply = await partners.call({
    partner: 'biller',
    path: `/swaps/${id}`,
    expect: SwapReport,
  });
  if (reply.outcome !== 'answered') return false;

  const { receipts, rejection } = reply.body;
  for (const receipt of receipts) {
    await db.transaction().execute((tx) => countReceipt(tx, clock.now(), receipt));
    await storeFetched(services, 'biller', receipt);
  }
  if (rejection) await endEarly(services, id, { reason: rejectionReason(rejection) });
  return true;
}

/** "I have sent" moves no money. It only has us start asking the biller. */
export async function markSent(services: Services, userId: string, id: string): Promise<SwapRow> {
  const { db, clock, wakeUps } = services;
  await db
    .updateTable('swaps')
    .set({ status: 'verifying', dueAt: clock.now() })
    .where(({ and }) => and({ id, userId, status: 'submitted' }))
    .execute();
  const swap = await readSwap(db, userId, id);
  wakeUps.emit(swapQueue.name);
  return swap;
}

export async function cancelSwap(services: Services, userId: string, id: string): Promise<SwapRow> {
  const swap = await readSwap(services.db, userId, id);
  if (!isOpenSwap(swap)) return swap;
  if (swap.status === 'verifying') {
    throw refused('swap_verifying', 'Your airtime may be on its way, so this swap stays open.');
  }
  await limitSwapCalls(services, userId);
  if (!(await catchUp(services, id))) throw swapsUnavailable();
  await endEarly(services, id, { reason: 'You cancelled it.', byUser: true });
  return readSwap(services.db, userId, id);
}

const claimDue = statement<SwapRow & Job>(`
  UPDATE swaps SET due_at = $3 WHERE id = ANY (ARRAY (
    SELECT id FROM swaps WHERE due_at <= $2 ORDER BY due_at LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED
  ))
  RETURNING *, 'swaps' AS lane`);

export const swapQueue: Queue<SwapRow & Job> = {
  name: 'swaps',
  lanes: () => ['swaps'],
  laneCapacity: 16,

  claim: ({ db, clock }, _lanes, [room]) =>
    claimDue(db, room, clock.now(), after(clock.now(), CHECK_EVERY_MS)),

  async run(services, { id, userId, airtimeKobo, expiresAt, createdAt }) {
    const askedAt = services.clock.now();
    const answered = await catchUp(services, id);
    if (answered && askedAt >= expiresAt) {
      await endEarly(services, id, { reason: 'The time to send the airtime ran out.' });
    }
    if (!answered && askedAt > after(createdAt, DAY_MS)) {
      await raiseFlag(services.db, askedAt, {
        kind: 'swap_overdue',
        subject: id,
        summary: `A day on, the biller has not said what arrived for swap ${id} of ${formatNaira(airtimeKobo)}.`,
        userId,
      });
    }
  },
};
