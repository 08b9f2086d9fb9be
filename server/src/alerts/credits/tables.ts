import type { Handover } from '@money-transfer/core/alerts/credits/api';

declare module '../../platform/db/tables' {
  interface Tables {
    /** One row for each credit that has been settled with its customer. */
    creditHandovers: {
      transactionId: string;
      userId: string;
      handedOverAt: Date;
      handedOverBy: Handover['by'];
      note: string | null;
    };
  }
}

export const migrations = {
  // No foreign key, which would lock the busiest table while this runs.
  '230-credit-handovers': `
    CREATE TABLE credit_handovers (
      transaction_id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      handed_over_at timestamptz NOT NULL,
      handed_over_by text NOT NULL,
      note text
    );
    CREATE TRIGGER changed AFTER INSERT OR UPDATE OR DELETE ON credit_handovers
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');`,

  '231-credits-by-amount': `
    CREATE INDEX CONCURRENTLY transactions_credits_by_amount
      ON transactions (user_id, amount_kobo, created_at, id) WHERE type = 'credit';`,
};
