// The one statement that ends payments: their status, their orders, what they teach, and their alerts.
import { alertParameters, alertPieces } from '../../outbox/record';
import { batched } from '../../platform/batched';
import { BUSY, type Busy } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { namedStatement } from '../../platform/db/statement';
import type { Booking, MoneyDeps, Recipients } from '../deps';
import { freeWalletsSql, SHORT_WAITS } from '../ledger/lock';
import { OUTCOME_COLUMNS, OUTCOME_PIECES, outcomeOf } from '../ledger/transactions';
import { alertOf, type StatusChange } from '../wording/status-alerts';

/** What an alert's words depend on, as the statement found it. */
interface Found {
  id: string;
  balanceKobo: number;
  nickname: string | null;
  isSaved: boolean;
}

const TOLD = `json_to_recordset($outcomes) AS outcome (
  ${OUTCOME_COLUMNS}, "userId" uuid, note jsonb, "wordedKobo" bigint, "wordedName" text
)`;

const savingSql = ({ nameSql, learnSql }: Recipients): string => `
  WITH held AS (${freeWalletsSql('$userIds::uuid[]')}
  ), found AS MATERIALIZED (
    SELECT outcome.*, balance_kobo - debt_kobo AS net_kobo, (${nameSql}) AS nickname, ${SHORT_WAITS}
    FROM ${TOLD} JOIN held ON user_id = "userId"
  ), outcomes AS (
    -- A change that was decided before the lock counts only if its alert is true, and no flag is open.
    SELECT * FROM found WHERE NOT "wasPending" OR (
      net_kobo = "wordedKobo" AND nickname IS NOT DISTINCT FROM "wordedName"
      AND (SELECT true FROM flags WHERE subject = found.id::text AND resolved_at IS NULL LIMIT 1) IS NULL
    )
  ), ${OUTCOME_PIECES}, learnt AS (${learnSql}
  ), ${alertPieces('"transactionId" IN (SELECT id FROM saved)')}
  SELECT id, net_kobo AS balance_kobo, nickname, id IN (SELECT id FROM saved) AS is_saved FROM found`;

const namingSql = ({ nameSql }: Recipients): string =>
  `SELECT id, (${nameSql}) AS nickname FROM ${TOLD}`;

type Statements = Record<'save' | 'name', ReturnType<typeof namedStatement<Found>>>;
const prepared = new WeakMap<Recipients, Statements>();

function statementsOf({ recipients }: MoneyDeps): Statements {
  const statements = prepared.get(recipients) ?? {
    save: namedStatement<Found>(savingSql(recipients)),
    name: namedStatement<Found>(namingSql(recipients)),
  };
  prepared.set(recipients, statements);
  return statements;
}

const outcomesOf = (
  { recipients }: MoneyDeps,
  changes: StatusChange[],
  wasPending: boolean,
): string =>
  JSON.stringify(
    changes.map(({ transaction, balanceKobo, nickname }) => ({
      ...outcomeOf(transaction, wasPending),
      userId: transaction.userId,
      note: recipients.noteOf(transaction),
      wordedKobo: balanceKobo,
      wordedName: nickname,
    })),
  );

const byId = (rows: Found[]): Map<string, Found> => new Map(rows.map((row) => [row.id, row]));

async function save(
  deps: MoneyDeps,
  db: Db,
  now: Date,
  changes: StatusChange[],
): Promise<(Found | Busy)[]> {
  const found = byId(
    await statementsOf(deps).save(db, {
      ...alertParameters(now, changes.map(alertOf)),
      userIds: changes.map(({ transaction }) => transaction.userId),
      outcomes: outcomesOf(deps, changes, !db.isTransaction),
    }),
  );
  return changes.map(({ transaction }) => found.get(transaction.id) ?? BUSY);
}

/** For changes that were decided with their wallets locked. */
export async function saveChanges(
  { deps, tx, now }: Booking,
  changes: StatusChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const outcomes = outcomesOf(deps, changes, false);
  const names = byId(await statementsOf(deps).name(tx, { outcomes }));
  const named = changes.map((change) => ({
    ...change,
    nickname: names.get(change.transaction.id)?.nickname ?? undefined,
  }));
  await save(deps, tx, now, named);
}

const saveInBatch = batched<StatusChange, Found, MoneyDeps>(
  (deps, changes) => save(deps, deps.db, deps.clock.now(), changes),
  ({ transaction }) => transaction.id,
);

/**
 * For a change to a pending payment that was decided with no lock held. If its alert was worded from
 * an old balance, or without the recipient's name, it is worded again and joins the next batch.
 */
export async function saveIfStillPending(deps: MoneyDeps, change: StatusChange): Promise<boolean> {
  const { isSaved, balanceKobo, nickname } = await saveInBatch(deps, change);
  if (isSaved) return true;
  return (await saveInBatch(deps, { ...change, balanceKobo, nickname: nickname ?? undefined }))
    .isSaved;
}
