import type { Cadence } from '@money-transfer/core/cards/rules';
import type { Price } from '@money-transfer/core/cards/subscriptions/api';

/** The latest charge of one plan, or a purchase that may turn out to be the first of one. */
export interface Billing extends Price {
  id: string;
  merchant: string;
  category: string | null;
  chargedAt: Date;
  /** The merchant itself called that charge recurring. */
  declared: boolean;
  /** The day of the month that it is billed on, which a short month may lack. */
  billingDay: number;
  /** Null for a purchase that is not known to repeat. */
  cadence: Cadence | null;
  /** The cadence has been seen or told, and is no longer a guess. */
  isSettled: boolean;
  /** The holder says that it is no subscription. */
  isUnmarked: boolean;
  /** The price before the last charge, when that differed. */
  previous: Price | null;
  nextDueAt: Date | null;
  priceGuard: boolean;
  asked: Price | null;
  allowed: Price | null;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    cardBillings: Billing & {
      cardId: string;
      /** When to look whether the card can pay the next charge. */
      checkAt: Date | null;
    };
  }
}

export const subscriptionMigrations = {
  // A column that arrives with a random default rewrites its table, so `id` gets its own afterwards.
  '201-plans': `
    ALTER TABLE card_billings
      DROP merchant_key,
      ADD id uuid,
      ADD category text,
      ADD original jsonb,
      ADD declared boolean NOT NULL DEFAULT false,
      ADD billing_day int NOT NULL DEFAULT 1,
      ADD is_settled boolean NOT NULL DEFAULT false,
      ADD is_unmarked boolean NOT NULL DEFAULT false,
      ADD previous jsonb,
      ADD price_guard boolean NOT NULL DEFAULT false,
      ADD asked jsonb,
      ADD allowed jsonb;
    ALTER TABLE card_billings
      ALTER id SET DEFAULT gen_random_uuid(),
      ADD CHECK (id IS NOT NULL) NOT VALID,
      ALTER billing_day DROP DEFAULT;
    CREATE TRIGGER changed AFTER UPDATE OF price_guard, allowed, is_unmarked, cadence ON card_billings
      FOR EACH ROW EXECUTE FUNCTION announce_card_change();`,

  '202-plans-filled': `
    UPDATE card_billings SET
      id = DEFAULT,
      billing_day = extract(day FROM charged_at AT TIME ZONE 'UTC' + interval '1 hour'),
      is_settled = coalesce(cadence <> 'monthly', false),
      previous = CASE WHEN rose_from_kobo IS NOT NULL
        THEN jsonb_build_object('amountKobo', rose_from_kobo, 'original', NULL) END;`,

  '203-price-rises-moved': 'ALTER TABLE card_billings DROP rose_from_kobo;',
  '204-billings-by-id':
    'CREATE UNIQUE INDEX CONCURRENTLY card_billings_by_id ON card_billings (id);',
  '205-latest-billings':
    'CREATE INDEX CONCURRENTLY card_billings_latest ON card_billings (card_id, charged_at);',
  '206-plans-by-card': `
    CREATE INDEX CONCURRENTLY card_plans ON card_billings (card_id, next_due_at)
      WHERE next_due_at IS NOT NULL;`,
  '207-price-guards':
    'CREATE INDEX CONCURRENTLY card_price_guards ON card_billings (card_id) WHERE price_guard;',
  '208-trials-to-remind': `
    CREATE INDEX CONCURRENTLY card_trials_to_remind ON cards ((controls -> 'trial' ->> 'remindAt'))
      WHERE controls -> 'trial' ->> 'remindAt' IS NOT NULL;`,
};
