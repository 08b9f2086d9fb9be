import type { PartnerName } from '@money-transfer/core/partners/common';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables';

export type FlagKind =
  | 'pending_too_long'
  | 'amount_mismatch'
  | 'success_after_refund'
  | 'failure_after_success'
  | 'forgotten_payment'
  | 'manual_review'
  | 'unknown_order'
  | 'float_low'
  | 'float_exhausted'
  | 'suspense'
  | 'card_shortfall'
  | 'unknown_card'
  | 'closure_overdue'
  | 'dispute_waiting'
  | 'unmatched_swap'
  | 'swap_overdue'
  | 'sms_budget_exhausted'
  | 'unusable_item'
  | 'statement_difference';

declare module '../../platform/db/tables' {
  interface Tables {
    /** What the system cannot decide by itself, and leaves to a person. */
    flags: {
      id: string;
      kind: FlagKind;
      /** What it is about. A kind and subject have one open flag at most. */
      subject: string;
      summary: string;
      userId: string | null;
      transactionId: string | null;
      partner: PartnerName | null;
      /** The money in suspense, the airtime that matched no swap, or a forgotten payment's amount. */
      amountKobo: number | null;
      createdAt: Date;
      resolvedAt: Date | null;
      resolution: string | null;
      /** The problem went away, and no person ended it. */
      cleared: Generated<boolean>;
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

  '100-recurring-flags': `
    ALTER TABLE flags DROP CONSTRAINT flags_kind_subject_key,
      ADD partner text, ADD cleared boolean NOT NULL DEFAULT false;
    CREATE UNIQUE INDEX flags_one_open ON flags (subject, kind) WHERE resolved_at IS NULL;
    CREATE INDEX flags_by_subject ON flags (subject, kind);`,
};
