import type { Detail, Transaction } from '@money-transfer/core/money/api/transactions';
import type { IdentityRequest } from '@money-transfer/core/money/api/wallet';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables';
import type { AccountKind } from './accounts';

export interface TransactionRow extends Omit<
  Transaction,
  'detail' | 'sentAt' | 'nextCheckAt' | 'createdAt' | 'updatedAt'
> {
  detail: Detail;
  /** A digest of the request, which tells a resend from another use of its reference. */
  fingerprint: string | null;
  sealedVoucher: string | null;
  sentAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

declare module '../../platform/db/tables' {
  interface Tables {
    wallets: {
      userId: string;
      balanceKobo: Generated<number>;
      /** What was taken back beyond the balance. Money that comes in pays it first. */
      debtKobo: Generated<number>;
      ledgerVersion: Generated<number>;
      /** No later transaction is dated before this, so History is in the ledger's own order. */
      nextTransactionAt: Date | null;
      /** The daily limit's running total. A SUM would miss debits committing beside it. */
      spentDay: string | null;
      spentKobo: Generated<number>;
      /** The user's own limits and their first day are here too, so one lock covers every check. */
      ownDailyMaxKobo: number | null;
      transfersOff: Generated<boolean>;
      firstDayBeganAt: Date | null;
      firstDayEndsAt: Date | null;
      firstDaySpentKobo: Generated<number>;
      closed: Generated<boolean>;
      accountName: string;
      virtualAccountNumber: string | null;
      virtualBankName: string | null;
      identityRequest: IdentityRequest | null;
    };
    cardBalances: {
      cardId: string;
      userId: string;
      /** Below zero when the card owes, since a capture cannot be refused. */
      availableKobo: Generated<number>;
      heldKobo: Generated<number>;
    };
    transactions: TransactionRow;
    entries: {
      postingId: string;
      account: AccountKind;
      ownerId: string | null;
      amountKobo: number;
      createdAt: Date;
    };
    /** One row for each pending payment: the work of getting its outcome from the partner. */
    orders: {
      transactionId: string;
      lane: string;
      attempts: Generated<number>;
      /** Null for as long as the partner surely has not had it. */
      sentAt: Date | null;
      dueAt: Date;
      createdAt: Date;
    };
  }
}

export type WalletRow = Selectable<Tables['wallets']>;

export const migrations = {
  '011-ledger': `
    CREATE TABLE wallets (
      user_id uuid PRIMARY KEY REFERENCES users,
      balance_kobo bigint NOT NULL DEFAULT 0 CHECK (balance_kobo >= 0),
      ledger_version bigint NOT NULL DEFAULT 0,
      spent_day date,
      spent_kobo bigint NOT NULL DEFAULT 0 CHECK (spent_kobo >= 0),
      closed boolean NOT NULL DEFAULT false CHECK (NOT closed OR balance_kobo = 0),
      account_name text NOT NULL,
      virtual_account_number text UNIQUE,
      virtual_bank_name text
    ) WITH (fillfactor = 70);

    CREATE TABLE card_balances (
      card_id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES wallets,
      available_kobo bigint NOT NULL DEFAULT 0,
      held_kobo bigint NOT NULL DEFAULT 0 CHECK (held_kobo >= 0)
    ) WITH (fillfactor = 70);
    CREATE INDEX card_balances_user ON card_balances (user_id);

    -- No foreign key to wallets: the statement that inserts a row updates its wallet too.
    CREATE TABLE transactions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
      fee_kobo bigint NOT NULL CHECK (fee_kobo >= 0),
      balance_after_kobo bigint,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      sent_at timestamptz,
      parent_id uuid,
      reference text COLLATE "C" NOT NULL,
      type text COLLATE "C" NOT NULL,
      direction text NOT NULL,
      status text COLLATE "C" NOT NULL,
      counterparty jsonb NOT NULL,
      detail jsonb NOT NULL,
      partner_ref text,
      fingerprint text,
      sealed_valuables text,
      UNIQUE (reference, user_id)
    );
    CREATE UNIQUE INDEX transactions_one_reversal ON transactions (parent_id)
      WHERE parent_id IS NOT NULL;
    CREATE INDEX transactions_history ON transactions (user_id, created_at, id);
    CREATE INDEX transactions_by_type ON transactions (user_id, type, created_at, id);
    CREATE INDEX transactions_pending ON transactions (user_id, created_at, id)
      WHERE status = 'pending';
    CREATE INDEX transactions_failed ON transactions (user_id, created_at, id)
      WHERE status IN ('failed', 'reversed');
    CREATE INDEX transactions_by_day ON transactions USING brin (created_at);

    CREATE TABLE entries (
      posting_id uuid NOT NULL,
      amount_kobo bigint NOT NULL CHECK (amount_kobo <> 0),
      created_at timestamptz NOT NULL,
      owner_id uuid,
      account text NOT NULL
    );

    CREATE FUNCTION refuse_rewriting() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN RAISE integrity_constraint_violation USING MESSAGE = 'Entries are append-only.'; END $$;
    CREATE TRIGGER entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entries
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewriting();

    CREATE FUNCTION refuse_unbalanced() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF EXISTS (SELECT FROM added GROUP BY posting_id HAVING sum(amount_kobo) <> 0) THEN
          RAISE check_violation USING MESSAGE = 'A posting must sum to zero.';
        END IF;
        RETURN NULL;
      END $$;
    CREATE TRIGGER entries_balanced AFTER INSERT ON entries REFERENCING NEW TABLE AS added
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_unbalanced();

    CREATE TABLE orders (
      transaction_id uuid PRIMARY KEY,
      due_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      sent_at timestamptz,
      attempts int NOT NULL DEFAULT 0,
      lane text COLLATE "C" NOT NULL
    ) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
    CREATE INDEX orders_due ON orders (lane, due_at);`,

  // Without it, History reads every failure to find one type's. Only a failure writes to it.
  '090-failures-by-type': `
    CREATE INDEX CONCURRENTLY transactions_failed_by_type
      ON transactions (user_id, type, created_at, id) WHERE status IN ('failed', 'reversed');`,

  // The new column is zero everywhere, so there is nothing to validate.
  '101-debts': `
    ALTER TABLE wallets ADD debt_kobo bigint NOT NULL DEFAULT 0, ADD next_transaction_at timestamptz,
      ADD CONSTRAINT wallets_owe_only_when_empty
        CHECK (debt_kobo = 0 OR debt_kobo > 0 AND balance_kobo = 0) NOT VALID;`,

  '130-orders-in-line': `
    CREATE INDEX CONCURRENTLY orders_in_line
      ON orders ((lane || CASE WHEN attempts > 0 THEN ':query' ELSE '' END), due_at);`,
  '131-orders-due': 'DROP INDEX CONCURRENTLY IF EXISTS orders_due;',

  '147-refunded-fees': `
    UPDATE transactions AS refund
    SET detail = refund.detail || jsonb_build_object('refundedFeeKobo', payment.fee_kobo)
    FROM transactions AS payment
    WHERE payment.id = refund.parent_id AND refund.type = 'reversal' AND payment.fee_kobo > 0;`,

  // A stored payout keeps its reference, which is on receipts and in SMS, and answers to its swap's
  // too. A swap that its user cancelled has no alert, and was never said to be sent.
  '148-swaps-in-history': `
    UPDATE transactions SET detail = detail || jsonb_build_object('swapReference', swaps.reference)
    FROM swaps WHERE transactions.id = transaction_id;

    WITH told AS (
      SELECT swaps.id, alerts.created_at AS ended_at FROM swaps
      JOIN alerts ON alerts.transaction_id = swaps.id AND alerts.status = 'failed'
    )
    INSERT INTO transactions (
      id, user_id, reference, type, direction, status, amount_kobo, fee_kobo, counterparty, detail,
      created_at, updated_at
    )
    SELECT id, user_id, CASE WHEN taken THEN gen_random_uuid()::text ELSE reference END, 'swap', 'in',
      CASE status WHEN 'rejected' THEN 'failed' ELSE 'pending' END, payout_kobo, 0,
      jsonb_build_object('phone', sender_phone, 'network', network,
        'name', regexp_replace(sender_phone, '^[+]234(...)(...)(....)$', '0\\1 \\2 \\3')),
      jsonb_strip_nulls(jsonb_build_object('swapId', id, 'airtimeKobo', airtime_kobo,
        'rateBasisPoints', rate_basis_points, 'failureReason', reason,
        'swapReference', CASE WHEN taken THEN reference END)),
      coalesce(ended_at, created_at), coalesce(ended_at, created_at)
    FROM swaps LEFT JOIN told USING (id), LATERAL (
      SELECT EXISTS (
        SELECT FROM transactions WHERE reference = swaps.reference COLLATE "C" AND user_id = swaps.user_id
      ) AS taken
    ) AS clash
    WHERE status = 'verifying' OR ended_at IS NOT NULL;`,

  '190-vouchers': 'ALTER TABLE transactions RENAME sealed_valuables TO sealed_voucher;',

  '284-spending-limits': `
    ALTER TABLE wallets ADD own_daily_max_kobo bigint, ADD transfers_off boolean NOT NULL DEFAULT false,
      ADD first_day_began_at timestamptz, ADD first_day_ends_at timestamptz,
      ADD first_day_spent_kobo bigint NOT NULL DEFAULT 0;`,

  '310-identity-requests': 'ALTER TABLE wallets ADD identity_request jsonb;',
};
