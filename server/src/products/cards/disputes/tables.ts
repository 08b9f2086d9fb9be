import type { Dispute } from '@money-transfer/core/cards/disputes/api';

type Derived = 'refundedKobo' | 'createdAt' | 'submittedAt' | 'decidedAt';

export interface DisputeRow extends Omit<Dispute, Derived> {
  userId: string;
  /** The issuer's id for the capture, which outlives a restore as our own ids do not. */
  clearingId: string;
  /** How much of each of the merchant's refunds is for this purchase, by the issuer's id. */
  refunds: Record<string, number>;
  createdAt: Date;
  submittedAt: Date | null;
  decidedAt: Date | null;
  /** When next to send it, or ask how it stands. */
  dueAt: Date | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    cardDisputes: DisputeRow;
  }
}

export const migrations = {
  '220-card-disputes': `
    CREATE TABLE card_disputes (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      card_id uuid NOT NULL,
      transaction_id uuid NOT NULL UNIQUE,
      clearing_id text NOT NULL,
      merchant text NOT NULL,
      amount_kobo bigint NOT NULL,
      reason text,
      note text NOT NULL,
      status text NOT NULL,
      issuer_note text,
      refunds jsonb NOT NULL,
      returned_kobo bigint NOT NULL CHECK (returned_kobo BETWEEN 0 AND amount_kobo),
      created_at timestamptz NOT NULL,
      submitted_at timestamptz,
      decided_at timestamptz,
      due_at timestamptz,
      CHECK (returned_kobo = 0 OR status = 'won')
    );
    CREATE INDEX card_disputes_of_user ON card_disputes (user_id, created_at, id);
    CREATE INDEX card_disputes_by_age ON card_disputes (created_at, id);
    CREATE INDEX card_disputes_due ON card_disputes (due_at) WHERE due_at IS NOT NULL;
    CREATE TRIGGER changed AFTER INSERT OR UPDATE OF status, refunds ON card_disputes
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');`,
};
