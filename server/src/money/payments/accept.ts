// A payment's one statement: the payer's session, rate and PIN, and then the ledger's checks and writes.
import { PROOF_PIECES, proofParameters, type Proof, type Verdict } from '../../identity/auth/proof';
import { batched } from '../../platform/batched';
import { namedStatement } from '../../platform/db/statement';
import { takeSlot } from '../../platform/jobs/queue';
import type { Slot } from '../../platform/platform';
import type { MoneyDeps } from '../deps';
import { draftParameters, draftPieces } from '../ledger/draft-sql';
import type { DueOrder } from '../ledger/orders';
import { attemptOf, type Attempt, type AttemptRow } from '../ledger/post';
import type { Draft } from '../ledger/posting';
import { orderQueue } from './dispatch';

const proveAndWrite = namedStatement<Verdict & AttemptRow>(`
  WITH ${PROOF_PIECES}, ${draftPieces('ARRAY (SELECT user_id FROM proven)')}
  SELECT * FROM verdicts LEFT JOIN attempts USING (user_id)`);

interface Payment {
  proof: Proof;
  draft: Draft;
}

export interface Acceptance {
  /** Undefined if the statement could not judge the payer, and so did nothing. */
  verdict?: Verdict;
  /** Undefined if the payer did not pass, or their wallet was locked. */
  attempt?: Attempt;
}

type Slots = Map<string, Slot<DueOrder>>;

/** The draft, with a lease on each order that this node has room to send at once. */
const withLeases = (deps: MoneyDeps, slots: Slots, draft: Draft): Draft => ({
  ...draft,
  orders: draft.orders.map((order) => {
    const slot = takeSlot(deps, orderQueue, order.lane);
    if (slot) slots.set(order.transactionId, slot);
    return { ...order, leasedUntil: slot?.until };
  }),
});

function handOver(deps: MoneyDeps, slots: Slots, draft: Draft, attempt: Attempt): void {
  const balanceKobo = attempt.wallet.balanceKobo + draft.changeKobo;
  for (const { transactionId, lane } of draft.orders) {
    const payment = attempt.transactions?.find(({ id }) => id === transactionId);
    if (!payment) continue;
    const slot = slots.get(transactionId);
    slots.delete(transactionId);
    if (!slot) deps.wakeUps.emit(orderQueue.name, lane);
    slot?.fill({
      ...payment,
      lane,
      balanceKobo,
      attempts: 1,
      isFirstSend: true,
      payerStatus: 'active',
    });
  }
}

async function acceptAll(deps: MoneyDeps, payments: Payment[]): Promise<Acceptance[]> {
  const now = deps.clock.now();
  const slots: Slots = new Map();
  try {
    const rows = await proveAndWrite(deps.db, {
      ...proofParameters(
        deps,
        now,
        payments.map(({ proof }) => proof),
      ),
      ...draftParameters(
        now,
        payments.map(({ draft }) => withLeases(deps, slots, draft)),
      ),
    });
    const byUser = new Map(rows.map((row) => [row.userId, row]));
    return payments.map(({ draft }) => {
      const verdict = byUser.get(draft.userId);
      const attempt = verdict?.postedAt ? attemptOf(draft, verdict) : undefined;
      if (attempt) handOver(deps, slots, draft, attempt);
      return { verdict, attempt };
    });
  } finally {
    for (const unused of slots.values()) unused.fill();
  }
}

export const accept = batched<Payment, Acceptance, MoneyDeps>(
  acceptAll,
  ({ draft }) => draft.userId,
);
