import { sumKobo } from '@money-transfer/core/money/naira';
import pg from 'pg';
import type { Session } from '../../identity/auth/session';
import { requireTransactionPin } from '../../identity/auth/transaction-pin';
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
import type { PaymentKind } from '../payment-kind';
import { orderQueue } from './dispatch';
import { paymentIdOf } from './payment-id';
import { fingerprintOf, priceLine, refusalOf, requireExpectedTotal, type Line } from './pricing';

export interface Checkout {
  pin: string;
  expectedTotalKobo: number;
  lines: Line[];
}

const commitInBatch = batched<Draft, Attempt>(
  ({ db, clock }, drafts) => commitDrafts(db, clock.now(), drafts),
  ({ userId }) => userId,
);

/** One statement, shared with other users' payments, unless a kind has a rule of its own to check. */
function commit(deps: MoneyDeps, draft: Draft, kinds: PaymentKind[]): Promise<Attempt> {
  const closing = draft.transactions.find(closesAccount);
  if (!closing && !kinds.some((kind) => kind.check)) return commitInBatch(deps, draft);
  return transact(deps.db, async (tx) => {
    await lockWallet(tx, draft.userId);
    if (closing) await requireReadyToClose(deps, tx, draft.userId, closing.amountKobo);
    for (const kind of kinds) await kind.check?.(tx, draft.userId);
    return only(await commitDrafts(tx, deps.clock.now(), [draft]));
  });
}

/** In a commit of its own, so that a held inbox never fails a batch of payments. */
const warn = ({ db, clock, log }: MoneyDeps, warnings: NewAlert[]): Promise<void> =>
  transact(db, (tx) => recordAlerts(tx, clock.now(), warnings)).catch((error: unknown) =>
    log.warn({ err: error }, 'a low-balance warning was not recorded'),
  );

async function debit(
  deps: MoneyDeps,
  payer: Session,
  { lines, expectedTotalKobo }: Checkout,
): Promise<TransactionRow[]> {
  requireCanSpend(payer);
  const debits = await Promise.all(lines.map((line) => priceLine(deps, payer, line)));
  requireExpectedTotal(debits, expectedTotalKobo);

  const spend = {
    amountKobo: sumKobo(debits.map(({ amountKobo }) => amountKobo)),
    dailyMaxKobo: deps.business.limits.dailyMaxKobo,
  };
  const draft = draftPostings(
    payer.userId,
    debits.map(({ posting }) => posting),
    spend,
  );
  const attempt = await commit(
    deps,
    draft,
    debits.map(({ kind }) => kind),
  );
  const { transactions, warnings } = attempt;
  if (!transactions) throw refusalOf(attempt, draft);
  for (const { lane } of draft.orders) deps.wakeUps.emit(orderQueue.name, lane);
  if (warnings.length > 0 && !transactions.some(closesAccount)) await warn(deps, warnings);
  return transactions;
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

/** Debits every line or none, and leaves each pending for the dispatcher. */
export async function pay(
  deps: MoneyDeps,
  payer: Session,
  checkout: Checkout,
): Promise<TransactionRow[]> {
  const { lines, pin } = checkout;
  if (new Set(lines.map(({ reference }) => reference)).size < lines.length) {
    throw malformed('Each line needs a reference of its own.', 'lines');
  }
  await requireTransactionPin(deps, payer, pin);
  try {
    return await debit(deps, payer, checkout);
  } catch (error) {
    // A resend gets its original, whatever has become of the price or the balance since.
    const mayBeResend = error instanceof Refusal || isUniqueViolation(error);
    const originals = mayBeResend && (await findOriginals(deps.db, payer.userId, lines));
    if (originals) return originals;
    throw error;
  }
}
