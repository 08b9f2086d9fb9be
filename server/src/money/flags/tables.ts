import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables';

export type FlagKind =
  | 'pending_too_long'
  | 'amount_mismatch'
  | 'success_after_refund'
  | 'unknown_order'
  | 'float_exhausted'
  | 'suspense'
  | 'card_shortfall'
  | 'unknown_card'
  | 'closure_overdue'
  | 'unmatched_swap'
  | 'swap_overdue'
  | 'statement_difference';

declare module '../../platform/db/tables' {
  interface Tables {
    /** What the system cannot decide by itself, and leaves to a person. */
    flags: {
      id: string;
      kind: FlagKind;
      /** What it is about. A kind and subject are flagged once. */
      subject: string;
      summary: string;
      userId: string | null;
      transactionId: string | null;
      /** The money that waits in suspense, or the airtime that matched no swap. */
      amountKobo: number | null;
      createdAt: Date;
      resolvedAt: Date | null;
      resolution: string | null;
    };
  }
}

export type FlagRow = Selectable<Tables['flags']>;

export const migrations = {
  '012-flags': `
    CREATE TABLE flags (
      id uuid PRIMARY KEY,
      kind text NOT NULL,
      subject text NOT NULL,
      summary text NOT NULL,
      user_id uuid,
      transaction_id uuid,
      amount_kobo bigint,
      created_at timestamptz NOT NULL,
      resolved_at timestamptz,
      resolution text,
      UNIQUE (kind, subject)
    );
    CREATE INDEX flags_open ON flags (created_at, id) WHERE resolved_at IS NULL;`,
};
