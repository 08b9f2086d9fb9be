declare module '../../../platform/db/tables' {
  interface Tables {
    /** The merchants that billed a replaced card, and need its successor's number. */
    cardHandovers: { cardId: string; merchant: string; chargedAt: Date | null };
  }
}

export const migrations = {
  '221-card-replacement': `
    ALTER TABLE cards ADD replaced_by uuid, ADD expires_at timestamptz,
      ADD review_at timestamptz DEFAULT 'epoch';

    CREATE TABLE card_handovers (
      card_id uuid NOT NULL,
      merchant text NOT NULL,
      charged_at timestamptz,
      PRIMARY KEY (card_id, merchant)
    );`,

  // Every stored row met the stricter check, so there is nothing to validate.
  '222-payments-of-a-fee-alone': `
    ALTER TABLE transactions DROP CONSTRAINT transactions_amount_kobo_check,
      ADD CONSTRAINT transactions_amount_kobo_check
        CHECK (amount_kobo > 0 OR amount_kobo = 0 AND detail ? 'replacesCardId') NOT VALID;`,

  '223-cards-to-review': `
    CREATE INDEX CONCURRENTLY cards_to_review ON cards (review_at) WHERE review_at IS NOT NULL;`,
};
