// The SQL that writes drafts, in pieces, so that a payment's statement can check its payer too.
import { FIRST_DAY_MAX_KOBO } from '@money-transfer/core/money/spending-limits';
import { freeWalletsSql, WALLET_STATE } from './lock';
import { LOW_BALANCE_SQL } from './low-balance';
import { isTransfer, type Draft } from './posting';

/** The drafts, as rows. */
const READ = `
  drafted AS (
    SELECT * FROM json_to_recordset($drafts) AS draft (
      "userId" uuid, "changeKobo" bigint, "debtChangeKobo" bigint, "postingCount" int,
      "transactionCount" int, "refundedAt" timestamptz, "amountKobo" bigint, "dailyMaxKobo" bigint,
      "isTransfer" boolean
    )
  ), new_transactions AS (
    SELECT * FROM json_to_recordset($transactions) AS new (
      id uuid, "userId" uuid, reference text, type text, direction text, status text,
      "amountKobo" bigint, "feeKobo" bigint, counterparty jsonb, detail jsonb, "partnerRef" text,
      "parentId" uuid, fingerprint text, "sealedVoucher" text, place int, "changeSoFarKobo" bigint
    )
  ), new_entries AS (
    SELECT * FROM json_to_recordset($entries) AS new (
      "userId" uuid, "postingId" uuid, account text, "ownerId" uuid, "amountKobo" bigint
    )
  )`;

/** Locks the wallets, works out their totals, and leaves in `allowed` the drafts that pass every rule. */
const check = (userIdsSql: string): string => `
  held AS (${freeWalletsSql(userIdsSql)}
  ), dated AS (
    SELECT *, greatest($now, next_transaction_at) AS posted_at, CASE WHEN "amountKobo" > 0
        THEN (greatest($now, next_transaction_at) AT TIME ZONE INTERVAL '1 hour')::date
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
  )`;

const WRITE = `
  moved AS (
    UPDATE wallets SET balance_kobo = allowed.balance_kobo + "changeKobo",
      debt_kobo = allowed.debt_kobo + "debtChangeKobo", ledger_version = ledger_version + "postingCount",
      spent_day = greatest(allowed.spent_day, debit_day), spent_kobo = spent_after_kobo,
      first_day_spent_kobo = first_day_after_kobo,
      next_transaction_at = posted_at + "transactionCount" * interval '1 microsecond'
    FROM allowed WHERE wallets.user_id = allowed.user_id AND wallets.user_id = ANY ($userIds::uuid[])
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
    SELECT "postingId", account, "ownerId", "amountKobo", $now FROM new_entries
    WHERE "userId" IN (SELECT user_id FROM allowed)
  ), ordered AS (
    -- One that this node will send at once is leased from the start. Its row is there for a crash.
    INSERT INTO orders (transaction_id, lane, created_at, due_at, attempts, sent_at)
    SELECT "transactionId", lane, $now, coalesce("leasedUntil", $now), ("leasedUntil" IS NOT NULL)::int,
      CASE WHEN "leasedUntil" IS NOT NULL THEN $now END
    FROM json_to_recordset($orders) AS new ("userId" uuid, "transactionId" uuid, lane text, "leasedUntil" timestamptz)
    WHERE "userId" IN (SELECT user_id FROM allowed)
  )`;

/** Writes the drafts of the users in `userIdsSql`. `attempts` has a row for each wallet that was free. */
export const draftPieces = (userIdsSql: string): string => `
  ${READ}, ${check(userIdsSql)}, ${WRITE}, attempts AS (
    SELECT ${WALLET_STATE}, posted_at, user_id IN (SELECT user_id FROM allowed) AS written, ${LOW_BALANCE_SQL}
    FROM projected
  )`;

export function draftParameters(now: Date, drafts: Draft[]): Record<string, unknown> {
  const summaries = drafts.map(({ transactions, entries, orders, spend, ...totals }) => ({
    ...totals,
    ...spend,
    transactionCount: transactions.length,
    isTransfer: isTransfer(transactions),
  }));
  return {
    now,
    userIds: drafts.map(({ userId }) => userId),
    drafts: JSON.stringify(summaries),
    transactions: JSON.stringify(drafts.flatMap(({ transactions }) => transactions)),
    entries: JSON.stringify(drafts.flatMap(({ entries }) => entries)),
    orders: JSON.stringify(drafts.flatMap(({ orders }) => orders)),
  };
}
