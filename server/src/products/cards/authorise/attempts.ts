// Declines and card checks move no money, and anyone who has the number can make any number of them.
import type { Decline } from '@money-transfer/core/cards/api';
import { readDescriptor } from '@money-transfer/core/cards/merchants/descriptor';
import { standIn } from '@money-transfer/core/cards/merchants/merchant';
import { watDay } from '@money-transfer/core/common/time';
import type { NewAlert } from '../../../outbox/record';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { newId } from '../../../platform/ids';
import type { Card } from '../store';
import { checkAlert, declineAlert } from '../wording';

/** In a day, until a purchase, funding or a change shows that the holder is there. */
const TEXTED_ATTEMPTS = 3;
const KEY_LENGTH = 200;

export interface Attempt {
  card: Card;
  alert: NewAlert;
  row: {
    id: string;
    cardId: string;
    kind: 'decline' | 'check';
    amountKobo: number;
    merchant: string;
    decline?: Decline;
    repeatKey: string;
  };
}

const roundOf = ({ usage }: Card, now: Date): string => `${usage.round}/${watDay(now)}`;

/** A repeat is the same answer to the same merchant and amount that day, with nothing in between. */
export function attemptOn(card: Card, merchant: string, now: Date, decline?: Decline): Attempt {
  const { id: cardId } = card;
  const kind = decline ? 'decline' : 'check';
  const amountKobo = decline?.amountKobo ?? 0;
  const who = readDescriptor(standIn(merchant, card.merchantNotes)).key.slice(0, KEY_LENGTH);
  const repeatKey = [cardId, roundOf(card, now), decline?.reason, amountKobo, who].join('/');
  return {
    card,
    alert: decline ? declineAlert(card, decline) : checkAlert(card, merchant),
    row: { id: newId(), cardId, kind, amountKobo, merchant, decline, repeatKey },
  };
}

/** Counts the alert against the card's few SMS, and takes its SMS away once they are spent. */
export function rationSms(card: Card, now: Date, alert: NewAlert): NewAlert {
  const during = roundOf(card, now);
  const count = card.usage.texted?.during === during ? card.usage.texted.count : 0;
  if (count >= TEXTED_ATTEMPTS) return { ...alert, sms: null };
  card.usage.texted = { during, count: count + 1 };
  return alert;
}

const upsertAttempts = statement<{ id: string }>(`
  INSERT INTO card_activity AS first (
    id, card_id, kind, amount_kobo, merchant, decline, attempts, repeat_key, created_at
  )
  SELECT DISTINCT ON ("repeatKey") id, "cardId", kind, "amountKobo", merchant, decline,
    count(*) OVER (PARTITION BY "repeatKey"), "repeatKey", $2
  FROM json_to_recordset($1) AS new (
    id uuid, "cardId" uuid, kind text, "amountKobo" bigint, merchant text, decline jsonb,
    "repeatKey" text
  )
  ORDER BY "repeatKey", id DESC
  ON CONFLICT (repeat_key) DO UPDATE
  SET attempts = first.attempts + excluded.attempts, decline = excluded.decline
  RETURNING id`);

/** Gives the alerts of those that are not repeats. The caller then saves the cards. */
export async function recordAttempts(tx: Tx, now: Date, attempts: Attempt[]): Promise<NewAlert[]> {
  if (attempts.length === 0) return [];
  const kept = await upsertAttempts(tx, JSON.stringify(attempts.map(({ row }) => row)), now);
  const keptIds = new Set(kept.map(({ id }) => id));
  return attempts
    .filter(({ row }) => keptIds.has(row.id))
    .map(({ card, alert }) => rationSms(card, now, alert));
}
