// Notices get lost, so no swap ends unpaid before the biller has said what arrived.
import { after, DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { formatNaira } from '@money-transfer/core/money/naira';
import { SwapReport } from '@money-transfer/core/partners/swaps';
import { isOpenSwap } from '@money-transfer/core/swaps/rules';
import type { MoneyDeps } from '../../money/deps';
import { receive } from '../../money/events/receive';
import { clearFlags, raiseFlag } from '../../money/flags/raise';
import { lockWallet } from '../../money/ledger/lock';
import { transact } from '../../platform/db/contention';
import { refused } from '../../platform/http/refusal';
import { leaseFrom } from '../../platform/jobs/lease';
import type { Job, Queue } from '../../platform/jobs/queue';
import { endEarly } from './end';
import { recordUnpaid } from './history';
import { readSwap } from './queries';
import { limitSwapCalls, swapsUnavailable } from './start';
import type { SwapRow } from './tables';

const CHECK_EVERY_MS = MINUTE_MS;

/** Applies all that the biller knows of a swap. False when it gave no answer. */
export async function catchUp(deps: MoneyDeps, id: string, lane?: string): Promise<boolean> {
  const reply = await deps.partners.call({
    partner: 'biller',
    lane,
    isQuery: true,
    path: `/swaps/${id}`,
    expect: SwapReport,
  });
  if (reply.outcome !== 'answered') return false;

  const { receipts, rejection } = reply.body;
  for (const event of [...receipts, ...(rejection ? [rejection] : [])]) {
    await receive(deps, { partner: 'biller', source: 'query', event });
  }
  return true;
}

/** "I have sent" moves no money. It puts the swap in History, and has us start asking the biller. */
export async function markSent(deps: MoneyDeps, userId: string, id: string): Promise<SwapRow> {
  const { db, clock, wakeUps } = deps;
  await transact(db, async (tx) => {
    await lockWallet(tx, userId);
    const sent = await tx
      .updateTable('swaps')
      .set({ status: 'verifying', dueAt: clock.now() })
      .where(({ and }) => and({ id, userId, status: 'submitted' }))
      .returningAll()
      .executeTakeFirst();
    if (sent) await recordUnpaid(tx, clock.now(), sent);
  });
  const swap = await readSwap(db, userId, id);
  wakeUps.emit(swapQueue.name);
  return swap;
}

export async function cancelSwap(deps: MoneyDeps, userId: string, id: string): Promise<SwapRow> {
  const swap = await readSwap(deps.db, userId, id);
  if (!isOpenSwap(swap)) return swap;
  if (swap.status === 'verifying') {
    throw refused(
      'swap_verifying',
      'Your airtime may be on its way, so this swap stays open. Wait for its alert, or contact support.',
    );
  }
  await limitSwapCalls(deps, userId);
  if (!(await catchUp(deps, id))) throw swapsUnavailable();
  await endEarly(deps, id, { reason: 'You cancelled it.', byUser: true });
  return readSwap(deps.db, userId, id);
}

export const swapQueue: Queue<SwapRow & Job, MoneyDeps> = {
  name: 'swaps',
  lanes: () => ['swaps'],
  laneCapacity: { partnerLane: (_deps, lane) => ({ partner: 'biller', lane, isQuery: true }) },
  leaseMs: () => CHECK_EVERY_MS,
  claim: leaseFrom({
    table: 'swaps',
    lane: "'swaps'",
    select: "SELECT *, 'swaps' AS lane FROM leased",
  }),

  async run(deps, { id, lane, userId, airtimeKobo, expiresAt, createdAt }) {
    const askedAt = deps.clock.now();
    const answered = await catchUp(deps, id, lane);
    if (answered && askedAt >= expiresAt) {
      await endEarly(deps, id, { reason: 'The time to send the airtime ran out.' });
    }
    if (answered) {
      await clearFlags(
        deps.db,
        askedAt,
        { kinds: ['swap_overdue'], subjects: [id] },
        'The biller has answered.',
      );
    } else if (askedAt > after(createdAt, DAY_MS)) {
      await raiseFlag(deps.db, askedAt, {
        kind: 'swap_overdue',
        subject: id,
        summary: `A day on, the biller has not said what arrived for swap ${id} of ${formatNaira(airtimeKobo)}.`,
        userId,
      });
    }
  },
};
