// The only code that changes a balance.
import { FIRST_DAY_MAX_KOBO } from '@money-transfer/core/money/spending-limits';
import { recordAlerts, type NewAlert } from '../../outbox/record';
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import { entriesOf, netKobo, type Move } from './accounts';
import { freeWalletsSql, WALLET_STATE, type WalletState } from './lock';
import { LOW_BALANCE_SQL, lowBalanceWarnings } from './low-balance';
import { draftPostings, isTransfer, type Draft, type Posting } from './posting';
import type { TransactionRow } from './tables';

const writeDrafts = statement<
  WalletState & { written: boolean; postedAt: Date; lowBalanceKobo: number | null }
>(`
  WITH drafted AS (
    SELECT * FROM json_to_recordset($2) AS draft (
      "userId" uuid, "changeKobo" bigint, "debtChangeKobo" bigint, "postingCount" int,
      "transactionCount" int, "refundedAt" timestamptz, "amountKobo" bigint, "dailyMaxKobo" bigint,
      "isTransfer" boolean
    )
  ), new_transactions AS (
    SELECT * FROM json_to_recordset($3) AS new (
      id uuid, "userId" uuid, reference text, type text, direction text, status text,
      "amountKobo" bigint, "feeKobo" bigint, counterparty jsonb, detail jsonb, "partnerRef" text,
      "parentId" uuid, fingerprint text, "sealedVoucher" text, place int, "changeSoFarKobo" bigint
    )
  ), new_entries AS (
    SELECT * FROM json_to_recordset($4) AS new (
      "userId" uuid, "postingId" uuid, account text, "ownerId" uuid, "amountKobo" bigint
    )
  ), held AS (${freeWalletsSql('$1::uuid[]')}
  ), dated AS (
    SELECT *, greatest($6, next_transaction_at) AS posted_at, CASE WHEN "amountKobo" > 0
        THEN (greatest($6, next_transaction_at) AT TIME ZONE INTERVAL '1 hour')::date
      END AS debit_day
    FROM held JOIN drafted ON "userId" = user_id
  ), projected AS (
    -- The day's total lives on the locked row, since a SUM would miss debits committing beside it.
    -- It stops at zero, so that it can never hold up a refund.
    SELECT *, CASE
        WHEN ("refundedAt" AT TIME ZONE INTERVAL '1 hour')::date = spent_day
          THEN greatest(0, spent_kobo + "amountKobo")
        WHEN debit_day IS NULL THEN spent_kobo
        WHEN debit_day <= spent_day THEN spent_kobo + "amountKobo"
        ELSE "amountKobo"
      END AS spent_after_kobo, CASE
        WHEN debit_day IS NOT NULL AND posted_at < first_day_ends_at OR "refundedAt" >= first_day_began_at
          THEN greatest(0, first_day_spent_kobo - "changeKobo" + "debtChangeKobo")
        ELSE first_day_spent_kobo
      END AS first_day_after_kobo
    FROM dated
  ), resent AS (
    SELECT "userId" FROM new_transactions AS new, LATERAL (
      SELECT FROM transactions WHERE reference = new.reference AND user_id = "userId"
      UNION ALL
      -- A payment that a restore forgot may be sent again, but no other may take its place.
      SELECT FROM flags WHERE subject = new.id::text AND kind = 'forgotten_payment' AND resolved_at IS NULL
        AND NOT EXISTS (
          SELECT FROM new_entries WHERE "postingId" = new.id AND account = partner AND "amountKobo" = amount_kobo
        )
      LIMIT 1
    ) AS original WHERE new.fingerprint IS NOT NULL
  ), allowed AS (
    SELECT * FROM projected WHERE balance_kobo + "changeKobo" >= 0
      AND (debit_day IS NOT NULL AND (
        spent_after_kobo > least("dailyMaxKobo", own_daily_max_kobo)
        OR first_day_after_kobo > ${FIRST_DAY_MAX_KOBO} OR transfers_off AND "isTransfer"
      )) IS NOT TRUE
      AND user_id NOT IN (SELECT * FROM resent)
  ), moved AS (
    UPDATE wallets SET balance_kobo = allowed.balance_kobo + "changeKobo",
      debt_kobo = allowed.debt_kobo + "debtChangeKobo", ledger_version = ledger_version + "postingCount",
      spent_day = greatest(allowed.spent_day, debit_day), spent_kobo = spent_after_kobo,
      first_day_spent_kobo = first_day_after_kobo,
      next_transaction_at = posted_at + "transactionCount" * interval '1 microsecond'
    FROM allowed WHERE wallets.user_id = allowed.user_id AND wallets.user_id = ANY ($1::uuid[])
  ), recorded AS (
    INSERT INTO transactions (
      id, user_id, reference, type, direction, status, amount_kobo, fee_kobo, counterparty, detail,
      partner_ref, parent_id, fingerprint, sealed_voucher, balance_after_kobo, created_at, updated_at
    )
    SELECT id, user_id, reference, type, direction, status, new."amountKobo", "feeKobo", counterparty, detail,
      "partnerRef", "parentId", fingerprint, "sealedVoucher", balance_kobo + "changeSoFarKobo",
      posted_at + place * interval '1 microsecond', posted_at
    FROM new_transactions AS new JOIN allowed ON user_id = new."userId"
  ), entered AS (
    INSERT INTO entries (posting_id, account, owner_id, amount_kobo, created_at)
    SELECT "postingId", account, "ownerId", "amountKobo", $6 FROM new_entries
    WHERE "userId" IN (SELECT user_id FROM allowed)
  ), ordered AS (
    INSERT INTO orders (transaction_id, lane, due_at, created_at)
    SELECT "transactionId", lane, $6, $6 FROM json_to_recordset($5) AS new (
      "userId" uuid, "transactionId" uuid, lane text
    ) WHERE "userId" IN (SELECT user_id FROM allowed)
  )
  SELECT ${WALLET_STATE}, posted_at,
    user_id IN (SELECT user_id FROM allowed) AS written, ${LOW_BALANCE_SQL}
  FROM projected`);

export interface Attempt {
  /** As it stood before the draft. */
  wallet: WalletState;
  postedAt: Date;
  /** Undefined if nothing was written: it passed the balance or a limit, or reused a reference. */
  transactions?: TransactionRow[];
  /** For the caller to record, if this took the balance below the user's warning level. */
  warnings: NewAlert[];
}

const rowsOf = (draft: Draft, { balanceKobo }: WalletState, postedAt: Date): TransactionRow[] =>
  draft.transactions.map(({ place, changeSoFarKobo, ...row }) => ({
    ...row,
    balanceAfterKobo: changeSoFarKobo === null ? null : balanceKobo + changeSoFarKobo,
    sentAt: null,
    createdAt: postedAt,
    updatedAt: postedAt,
  }));

/** Locks, checks and writes the drafts of different wallets in one statement, each whole or not at all. */
export async function commitDrafts(
  db: Db,
  now: Date,
  drafts: Draft[],
): Promise<(Attempt | Busy)[]> {
  const summaries = drafts.map(({ transactions, entries, orders, spend, ...totals }) => ({
    ...totals,
    ...spend,
    transactionCount: transactions.length,
    isTransfer: isTransfer(transactions),
  }));
  const rows = await writeDrafts(
    db,
    drafts.map(({ userId }) => userId),
    JSON.stringify(summaries),
    JSON.stringify(drafts.flatMap(({ transactions }) => transactions)),
    JSON.stringify(drafts.flatMap(({ entries }) => entries)),
    JSON.stringify(drafts.flatMap(({ orders }) => orders)),
    now,
  );
  const byUser = new Map(rows.map((row) => [row.userId, row]));
  return drafts.map((draft) => {
    const wallet = byUser.get(draft.userId);
    if (!wallet) return BUSY;
    return {
      wallet,
      postedAt: wallet.postedAt,
      transactions: wallet.written ? rowsOf(draft, wallet, wallet.postedAt) : undefined,
      warnings: wallet.written ? lowBalanceWarnings(draft, wallet) : [],
    };
  });
}

const updateCardBalances = statement<{ cardId: string }>(`
  UPDATE card_balances
  SET available_kobo = available_kobo + "availableKobo", held_kobo = held_kobo + "heldKobo"
  FROM json_to_recordset($2) AS change (
    "cardId" uuid, "userId" uuid, "availableKobo" bigint, "heldKobo" bigint
  )
  WHERE card_id = "cardId" AND user_id = "userId" AND card_id = ANY ($1::uuid[])
  RETURNING card_id`);

async function moveCardMoney(tx: Tx, drafts: Draft[]): Promise<void> {
  const changes = drafts.flatMap(({ userId, entries }) => {
    const onCards = entries.filter(({ account }) => account === 'card' || account === 'card_hold');
    return [...new Set(onCards.map(({ ownerId }) => ownerId))].map((cardId) => {
      const own = onCards.filter(({ ownerId }) => ownerId === cardId);
      const [availableKobo, heldKobo] = [netKobo(own, 'card'), netKobo(own, 'card_hold')];
      return { cardId, userId, availableKobo, heldKobo };
    });
  });
  if (changes.length === 0) return;
  const cardIds = changes.map(({ cardId }) => cardId);
  const updated = await updateCardBalances(tx, cardIds, JSON.stringify(changes));
  if (updated.length < changes.length) throw new Error('A card has no account under its user.');
}

/** Posts drafts that nothing may refuse, inside a transaction. Gives each one's transactions. */
export async function postDrafts(tx: Tx, now: Date, drafts: Draft[]): Promise<TransactionRow[][]> {
  if (drafts.length === 0) return [];
  const warnings: NewAlert[] = [];
  const posted = (await commitDrafts(tx, now, drafts)).map((attempt) => {
    if (attempt === BUSY) throw new RowLocked();
    if (!attempt.transactions) throw new Error('The ledger refused a posting.');
    warnings.push(...attempt.warnings);
    return attempt.transactions;
  });
  await moveCardMoney(tx, drafts);
  await recordAlerts(tx, now, warnings);
  return posted;
}

/** Gives the posting's transaction, if it has one. */
export const post = async (
  tx: Tx,
  now: Date,
  userId: string,
  posting: Posting,
): Promise<TransactionRow | undefined> =>
  only(await postDrafts(tx, now, [draftPostings(userId, [posting])]))[0];

/** Moves money that belongs to no known user, between the operator's own accounts. */
export async function postForOperator(tx: Tx, now: Date, id: string, moves: Move[]): Promise<void> {
  const rows = entriesOf(moves, null).map((entry) => ({ ...entry, postingId: id, createdAt: now }));
  if (rows.length > 0) await tx.insertInto('entries').values(rows).execute();
}
