import type {
  CardActivity,
  CardControls,
  Decline,
  OriginalAmount,
  VirtualCard,
} from '@money-transfer/core/cards/api';
import type { Generated } from 'kysely';

/** Who has asked for a card's one payment. Nobody else may have it, even after a void. */
export interface Claim {
  merchant: string;
  merchantId?: string;
  /** Absent while it has only checked the card. */
  authorisationId?: string;
}

/** Running counts, so that deciding a purchase never reads a card's history. */
export interface Usage {
  day: string;
  dayKobo: number;
  month: string;
  monthKobo: number;
  wrongCodes: number;
  declinesInARow: number;
  lastDecline: Decline | null;
  /** Rises whenever the next decline would be news, and not a repeat of the last. */
  round: number;
  /** When the holder first asked for it to be terminated. */
  closingSince?: string;
  singleUse?: Claim;
  /** Of a card that was opened for one payment. */
  opening?: Claim & { until: string };
  /** How many attempts have been worth an SMS, in which round of which day. */
  texted?: { during: string; count: number };
}

type Shown = 'id' | 'userId' | 'partnerCardId' | 'name' | 'colour' | 'last4' | 'brand';

export interface CardRow extends Pick<VirtualCard, Shown | 'status' | 'closing' | 'terminatedBy'> {
  /** A frozen card takes one purchase until then. */
  openUntil: Date | null;
  controls: CardControls;
  usage: Usage;
  createdAt: Date;
  terminatedAt: Date | null;
  replacedBy: string | null;
  /** Null until the issuer has told us. */
  expiresAt: Date | null;
  /** When next to look whether it needs a warning of its expiry. */
  reviewAt: Date | null;
}

export interface AuthorisationRow {
  cardId: string;
  id: string;
  merchant: string;
  amountKobo: number;
  heldKobo: number;
  capturedKobo: number;
  /** Null when it was approved. */
  reason: string | null;
  createdAt: Date;
  /** Once its hold has been raised. A release frees the share of the last raise's day first. */
  raised?: { firstKobo: number; at: string; thatDayKobo: number } | null;
  /** The total in the merchant's own currency, when that is not naira. */
  original?: OriginalAmount | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    cards: CardRow;
    cardAuthorisations: AuthorisationRow;
    /** The last time that each card was revealed with the PIN. */
    cardReveals: { cardId: string; deviceId: string; revealedAt: Date };
    cardActivity: Omit<CardActivity, 'attempts' | 'createdAt'> & {
      cardId: string;
      attempts: Generated<number>;
      /** Declines with the same key are one row and one alert. */
      repeatKey: string | null;
      createdAt: Date;
    };
    cardSpending: {
      cardId: string;
      month: string;
      merchantKey: string;
      merchant: string;
      spentKobo: number;
      refundedKobo: number;
    };
  }
}

export const migrations = {
  '040-cards': `
    CREATE TABLE cards (
      id uuid PRIMARY KEY REFERENCES card_balances,
      user_id uuid NOT NULL,
      partner_card_id text NOT NULL,
      name text NOT NULL,
      colour text NOT NULL,
      last4 text NOT NULL CHECK (length(last4) <= 4),
      brand text NOT NULL,
      status text NOT NULL,
      closing boolean NOT NULL CHECK (NOT closing OR status = 'frozen'),
      open_until timestamptz,
      controls jsonb NOT NULL,
      usage jsonb NOT NULL,
      created_at timestamptz NOT NULL,
      terminated_at timestamptz,
      terminated_by text
    ) WITH (fillfactor = 70);
    CREATE INDEX cards_user ON cards (user_id);
    CREATE INDEX cards_closing ON cards (id) WHERE closing;

    CREATE TABLE card_authorisations (
      card_id uuid NOT NULL,
      id text COLLATE "C" NOT NULL,
      merchant text NOT NULL,
      amount_kobo bigint NOT NULL,
      held_kobo bigint NOT NULL CHECK (held_kobo BETWEEN 0 AND amount_kobo),
      captured_kobo bigint NOT NULL,
      reason text,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (id, card_id)
    );
    CREATE INDEX card_holds ON card_authorisations (card_id, created_at) WHERE held_kobo > 0;
    CREATE INDEX card_holds_by_age ON card_authorisations (created_at) WHERE held_kobo > 0;

    CREATE TABLE card_clearings (
      id text COLLATE "C" PRIMARY KEY,
      card_id uuid NOT NULL,
      kind text NOT NULL,
      amount_kobo bigint NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE card_activity (
      id uuid PRIMARY KEY,
      card_id uuid NOT NULL,
      kind text NOT NULL,
      amount_kobo bigint NOT NULL,
      merchant text,
      transaction_id uuid,
      decline jsonb,
      attempts int NOT NULL DEFAULT 1,
      repeat_key text COLLATE "C" UNIQUE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX card_activity_feed ON card_activity (card_id, created_at, id);

    CREATE TABLE card_billings (
      card_id uuid NOT NULL,
      merchant_key text NOT NULL,
      merchant text NOT NULL,
      amount_kobo bigint NOT NULL,
      charged_at timestamptz NOT NULL,
      cadence text,
      rose_from_kobo bigint,
      next_due_at timestamptz,
      check_at timestamptz,
      PRIMARY KEY (card_id, merchant_key)
    );
    CREATE INDEX card_billings_to_check ON card_billings (check_at) WHERE check_at IS NOT NULL;

    CREATE TABLE card_spending (
      card_id uuid NOT NULL,
      month text COLLATE "C" NOT NULL,
      merchant_key text NOT NULL,
      merchant text NOT NULL,
      spent_kobo bigint NOT NULL,
      refunded_kobo bigint NOT NULL,
      PRIMARY KEY (card_id, month, merchant_key)
    );`,

  '209-raised-holds': 'ALTER TABLE card_authorisations ADD raised jsonb;',

  '210-card-switches': `
    UPDATE cards SET controls = controls || '{"blockBetting": false, "blockForeign": false}';`,

  '212-card-reveals': `
    CREATE TABLE card_reveals (
      card_id uuid PRIMARY KEY,
      device_id uuid NOT NULL,
      revealed_at timestamptz NOT NULL
    );`,

  '320-foreign-holds': 'ALTER TABLE card_authorisations ADD original jsonb;',
};
