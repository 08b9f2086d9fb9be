import { sumKobo } from '@money-transfer/core/money/naira';
import pg from 'pg';
import { requireProof, type Proof } from '../../identity/auth/proof';
import type { Caller } from '../../identity/auth/session';
import { recordAlerts, type NewAlert } from '../../outbox/record';
import { requireCanSpend } from '../../identity/auth/standing';
import { batched } from '../../platform/batched';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { malformed, referenceReused, Refusal } from '../../platform/http/refusal';
import { closesAccount, requireReadyToClose } from '../closing';
import type { MoneyDeps } from '../deps';
import { lockWallet } from '../ledger/lock';
import { commitDrafts, type Attempt } from '../ledger/post';
import { draftPostings, type Draft } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { restoreReference } from '../ledger/transactions';
import type { Payer, PaymentKind } from '../payment-kind';
import { accept, type Acceptance } from './accept';
import { orderQueue } from './dispatch';
import { paymentIdOf } from './payment-id';
import {
  fingerprintOf,
  priceLine,
  refusalOf,
  requireExpectedBundles,
  requireExpectedTotal,
  type Line,
} from './pricing';

export interface Checkout {
  pin: string;
  expectedTotalKobo: number;
  lines: Line[];
}

interface Priced {
  draft: Draft;
  /** The rules of its kinds, which must be checked with the wallet locked. */
  checks: NonNullable<PaymentKind['check']>[];
}

const commitInBatch = batched<Draft, Attempt>(
  ({ db, clock }, drafts) => commitDrafts(db, clock.now(), drafts),
  ({ userId }) => userId,
);

/** For a payer who has been checked already. Its orders wait for a lease, which looks at the payer again. */
async function commit(deps: MoneyDeps, { draft, checks }: Priced): Promise<Attempt> {
  const attempt = await (checks.length === 0
    ? commitInBatch(deps, draft)
    : transact(deps.db, async (tx) => {
        await lockWallet(tx, draft.userId);
        for (const check of checks) await check(tx, draft.userId);
        return only(await commitDrafts(tx, deps.clock.now(), [draft]));
      }));
  for (const { lane } of draft.orders) deps.wakeUps.emit(orderQueue.name, lane);
  return attempt;
}

/** In a commit of its own, so that a held inbox never fails a batch of payments. */
const warn = ({ db, clock, log }: MoneyDeps, warnings: NewAlert[]): Promise<void> =>
  transact(db, (tx) => recordAlerts(tx, clock.now(), warnings)).catch((error: unknown) =>
    log.warn({ err: error }, 'a low-balance warning was not recorded'),
  );

async function price(
  deps: MoneyDeps,
  payer: Payer,
  { lines, expectedTotalKobo }: Checkout,
): Promise<Priced> {
  const debits = await Promise.all(lines.map((line) => priceLine(deps, payer, line)));
  requireExpectedTotal(debits, expectedTotalKobo);
  requireExpectedBundles(debits, lines);
  const spend = {
    amountKobo: sumKobo(debits.map(({ amountKobo }) => amountKobo)),
    dailyMaxKobo: deps.business.limits.dailyMaxKobo,
  };
  const postings = debits.map(({ posting }) => posting);
  const draft = draftPostings(payer.userId, postings, spend);
  const checks: Priced['checks'] = debits.flatMap(({ kind }) => kind.check ?? []);
  const closing = draft.transactions.find(closesAccount);
  if (closing)
    checks.unshift((tx, userId) =>
      requireReadyToClose(deps, tx, userId, closing.amountKobo + closing.feeKobo),
    );
  return { draft, checks };
}

/** The payments that this request made before. Undefined when none of its references was used. */
async function findOriginals(
  db: Db,
  userId: string,
  lines: Line[],
): Promise<TransactionRow[] | undefined> {
  const references = lines.map(({ reference }) => reference);
  const ids = references.map((reference) => paymentIdOf(userId, reference));
  const rows = await db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', userId)
    .where((row) => row('reference', 'in', references).or('id', 'in', ids))
    .execute();
  if (rows.length === 0) return undefined;

  return Promise.all(
    lines.map(async (line, index) => {
      const request = { reference: line.reference, fingerprint: fingerprintOf(line) };
      const original = rows.find(
        ({ id, reference }) => reference === line.reference || id === ids[index],
      );
      if (original?.fingerprint === request.fingerprint) return original;
      if (original && original.reference !== line.reference)
        return restoreReference(db, original.id, request);
      throw referenceReused('payment');
    }),
  );
}

const isUniqueViolation = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === '23505';

/** Empty when the payment needs more than one statement, or will be refused whoever sent it. */
async function acceptAtOnce(
  deps: MoneyDeps,
  proof: Proof,
  pricing: Promise<Priced>,
): Promise<Acceptance> {
  const priced = await pricing.catch(() => undefined);
  if (!priced || priced.checks.length > 0) return {};
  return accept(deps, { proof, draft: priced.draft }).catch((error: unknown) =>
    isUniqueViolation(error) ? {} : Promise.reject(error),
  );
}

/** Debits every line or none, and leaves each pending for the dispatcher. */
export async function pay(
  deps: MoneyDeps,
  caller: Caller,
  checkout: Checkout,
): Promise<TransactionRow[]> {
  const { lines, pin } = checkout;
  if (new Set(lines.map(({ reference }) => reference)).size < lines.length) {
    throw malformed('Each line needs a reference of its own.', 'lines');
  }
  const proof = { caller, pin };
  const pricing = price(deps, caller, checkout);
  const accepted = await acceptAtOnce(deps, proof, pricing);
  // Nothing is told to a caller, not even a price, until their session and PIN have passed.
  const payer = await requireProof(deps, proof, accepted.verdict);
  try {
    requireCanSpend(payer);
    const priced = await pricing;
    const attempt = accepted.attempt ?? (await commit(deps, priced));
    const { transactions, warnings } = attempt;
    if (!transactions) throw refusalOf(attempt, priced.draft);
    if (warnings.length > 0 && !transactions.some(closesAccount)) await warn(deps, warnings);
    return transactions;
  } catch (error) {
    // A resend gets its original, whatever has become of the price or the balance since.
    const mayBeResend = error instanceof Refusal || isUniqueViolation(error);
    const originals = mayBeResend && (await findOriginals(deps.db, caller.userId, lines));
    if (originals) return originals;
    throw error;
  }
}
