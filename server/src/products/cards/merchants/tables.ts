import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';

/** The latest descriptor of one spelling that has tried one of the user's cards. */
export interface MerchantRow {
  userId: string;
  /** A digest, since a spelling can be longer than an index allows. */
  spelling: string;
  merchant: string;
  merchantId: string | null;
  category: string | null;
  /** To within an hour. */
  seenAt: Date;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    cardMerchants: MerchantRow;
    merchantNotes: { userId: string; notes: MerchantNote[] };
  }
}

export const merchantMigrations = {
  '200-merchants': `
    CREATE TABLE card_merchants (
      user_id uuid NOT NULL,
      spelling text COLLATE "C" NOT NULL,
      merchant text NOT NULL,
      merchant_id text COLLATE "C",
      category text,
      seen_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, spelling)
    );
    CREATE INDEX card_merchants_latest ON card_merchants (user_id, seen_at);
    CREATE INDEX card_merchants_by_id ON card_merchants (user_id, merchant_id)
      WHERE merchant_id IS NOT NULL;
    INSERT INTO card_merchants (user_id, spelling, merchant, seen_at)
    SELECT user_id, md5(merchant_key), min(merchant), max(charged_at)
    FROM card_billings JOIN cards ON cards.id = card_id GROUP BY 1, 2;

    CREATE TABLE merchant_notes (user_id uuid PRIMARY KEY, notes jsonb NOT NULL);
    CREATE TRIGGER changed AFTER INSERT OR UPDATE ON merchant_notes
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');`,
};
