import AsyncLock from 'async-lock';
import { requireCanSpend, type Session } from '../../identity/auth/session';
import { requireTransactionPin } from '../../identity/auth/transaction-pin';
import { batched } from '../../platform/batched';
import { statement } from '../../platform/db/statement';
import { malformed, referenceReused, Refusal } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import type { MoneyDeps } from '../deps';
import { commitDrafts } from '../ledger/post';
import { draftPostings, type Draft } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { WALLET_STATE, type WalletState } from '../ledger/wallets';
import { orderQueue } from './dispatch';
import { fingerprintOf, priceLine, requireAffordable, type Line } from './pricing';

const MAX_VERSION_CONFLICTS = 50;

export interface Checkout {
  pin: string;
  expectedTotalKobo: number;
  lines: Line[];
}

type Standing = WalletState & { referenceUsed: boolean };

// One snapshot for both: a reference used after it changes the version, and the debit retries.
const selectStandings = statement<Standing>(`
  SELECT ${WALLET_STATE}, user_id IN (
    SELECT user_id FROM unnest($2::uuid[], $3::text[]) AS asked (user_id, reference), LATERAL (
      SELECT FROM transactions WHERE reference = asked.reference AND user_id = asked.user_id LIMIT 1
    ) AS used
  ) AS reference_used
  FROM wallets WHERE user_id = ANY ($1::uuid[])`);

const readStanding = batched(
  async ({ db }, asks: { userId: string; lines: Line[] }[]) => {
    const rows = await selectStandings(
      db,
      asks.map(({ userId }) => userId),
      asks.flatMap(({ userId, lines }) => lines.map(() => userId)),
      asks.flatMap(({ lines }) => lines.map(({ reference }) => reference)),
    );
    const standings = new Map(rows.map((row) => [row.userId, row]));
    return asks.map(({ userId }) => standings.get(userId));
  },
  ({ userId }) => userId,
);

const commitDebit = batched(
  ({ db, clock }, drafts: Draft[]) => commitDrafts(db, drafts, clock.now()),
  ({ before }) => before.userId,
);

/** Answers a resend with the payments that it made the first time. */
async function findOriginals(
  { db }: Deps<'db'>,
  userId: string,
  lines: Line[],
): Promise<TransactionRow[]> {
  const rows = await db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where(
      'reference',
      'in',
      lines.map(({ reference }) => reference),
    )
    .execute();
  return lines.map((line) => {
    const original = rows.find(({ reference }) => reference === line.reference);
    if (original?.fingerprint === fingerprintOf(line)) return original;
    throw referenceReused('payment');
  });
}

async function debit(
  deps: MoneyDeps,
  payer: Session,
  checkout: Checkout,
): Promise<TransactionRow[]> {
  const { userId } = payer;
  const { lines, pin, expectedTotalKobo } = checkout;
  const pinCheck = requireTransactionPin(deps, payer, pin);

  for (let conflicts = 0; conflicts < MAX_VERSION_CONFLICTS; conflicts += 1) {
    const [wallet] = await Promise.all([readStanding(deps, { userId, lines }), pinCheck]);
    if (!wallet) throw new Error(`User ${userId} has no wallet.`);
    if (wallet.referenceUsed) return findOriginals(deps, userId, lines);
    requireCanSpend(payer);

    const now = deps.clock.now();
    const debits = await Promise.all(lines.map((line) => priceLine(deps, payer, line, now)));
    requireAffordable(wallet, debits, expectedTotalKobo, now);

    const draft = draftPostings(
      wallet,
      debits.map(({ posting }) => posting),
      now,
    );
    if (await commitDebit(deps, draft)) {
      for (const { lane } of draft.orders) deps.wakeUps.emit(orderQueue.name, lane);
      return draft.transactions;
    }
  }
  throw new Refusal(503, 'unavailable', 'Your wallet is busy. Try again in a moment.');
}

// The version check is what keeps debits right. Taking turns only spares them retries.
const turns = new AsyncLock({ maxPending: Infinity });

/** Debits every line or none, and leaves each pending for the dispatcher. */
export async function pay(
  deps: MoneyDeps,
  payer: Session,
  checkout: Checkout,
): Promise<TransactionRow[]> {
  const { lines } = checkout;
  if (new Set(lines.map(({ reference }) => reference)).size < lines.length) {
    throw malformed('Each line needs a reference of its own.', 'lines');
  }
  return turns.acquire(payer.userId, () => debit(deps, payer, checkout));
}
