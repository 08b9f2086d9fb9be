import type { Swap } from '@money-transfer/core/swaps/api';

export interface SwapRow extends Omit<Swap, 'sample' | 'expiresAt' | 'createdAt'> {
  /** When we next ask the biller about it. Null once it has ended. */
  dueAt: Date | null;
  expiresAt: Date;
  createdAt: Date;
}

declare module '../../platform/db/tables' {
  interface Tables {
    swaps: SwapRow;
  }
}

export const migrations = {
  '050-swaps': `
    CREATE TABLE swaps (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES wallets,
      reference text NOT NULL,
      network text NOT NULL,
      airtime_kobo bigint NOT NULL,
      rate_basis_points int NOT NULL,
      payout_kobo bigint NOT NULL,
      sender_phone text NOT NULL,
      receiving_phone text NOT NULL,
      transfer_max_kobo bigint NOT NULL,
      received_kobo bigint NOT NULL,
      status text NOT NULL,
      reason text,
      transaction_id uuid UNIQUE,
      due_at timestamptz,
      expires_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, reference),
      CHECK ((status = 'paid') = (transaction_id IS NOT NULL)),
      CHECK ((status IN ('submitted', 'verifying')) = (due_at IS NOT NULL))
    );
    CREATE INDEX swaps_history ON swaps (user_id, created_at, id);
    CREATE UNIQUE INDEX swaps_one_open ON swaps (user_id) WHERE due_at IS NOT NULL;
    CREATE INDEX swaps_open_by_sender ON swaps (sender_phone) WHERE due_at IS NOT NULL;
    CREATE INDEX swaps_due ON swaps (due_at) WHERE due_at IS NOT NULL;

    CREATE TABLE swap_receipts (
      receipt_id text PRIMARY KEY,
      swap_id uuid REFERENCES swaps,
      amount_kobo bigint NOT NULL,
      created_at timestamptz NOT NULL
    );`,

  '149-swaps-by-reference': `
    CREATE INDEX CONCURRENTLY swaps_by_reference ON swaps (reference COLLATE "C");`,
};
