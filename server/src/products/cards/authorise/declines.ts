import type { Decline } from '@money-transfer/core/cards/api';
import { merchantKey } from '@money-transfer/core/cards/rules';
import { watDay } from '@money-transfer/core/common/time';
import type { NewAlert } from '../../../outbox/record';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { newId } from '../../../platform/ids';
import type { Card } from '../store';
import { declineAlert } from '../wording';

export interface Declined {
  id: string;
  cardId: string;
  repeatKey: string;
  decline: Decline;
  alert: NewAlert;
}

/** A repeat is the same reason at the same merchant that day, with nothing changed in between. */
export const declined = (card: Card, decline: Decline, now: Date): Declined => ({
  id: newId(),
  cardId: card.id,
  repeatKey: [
    card.id,
    card.usage.round,
    watDay(now),
    decline.reason,
    merchantKey(decline.merchant),
  ].join('/'),
  decline,
  alert: declineAlert(card, decline),
});

const upsertDeclines = statement<{ id: string }>(`
  INSERT INTO card_activity AS first (
    id, card_id, kind, amount_kobo, merchant, decline, attempts, repeat_key, created_at
  )
  SELECT DISTINCT ON ("repeatKey") id, "cardId", 'decline', (decline ->> 'amountKobo')::bigint,
    decline ->> 'merchant', decline, count(*) OVER (PARTITION BY "repeatKey"), "repeatKey", $2
  FROM json_to_recordset($1) AS new (id uuid, "cardId" uuid, "repeatKey" text, decline jsonb)
  ORDER BY "repeatKey", id DESC
  ON CONFLICT (repeat_key) DO UPDATE SET attempts = first.attempts + excluded.attempts,
    amount_kobo = excluded.amount_kobo, decline = excluded.decline
  RETURNING id`);

/** Gives the alerts of those that are not repeats. */
export async function recordDeclines(tx: Tx, now: Date, declines: Declined[]): Promise<NewAlert[]> {
  if (declines.length === 0) return [];
  const rows = await upsertDeclines(tx, JSON.stringify(declines), now);
  const keptIds = new Set(rows.map(({ id }) => id));
  return declines.filter(({ id }) => keptIds.has(id)).map(({ alert }) => alert);
}
