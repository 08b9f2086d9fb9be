import type { CardHold } from '@money-transfer/core/cards/api';
import { HOLD_DAYS } from '@money-transfer/core/cards/rules';
import { after, DAY_MS, watDay } from '@money-transfer/core/common/time';
import { recordAlerts } from '../../../outbox/record';
import { transactUnlessLocked } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import { namedStatement, statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';
import { book, sweepIfTerminated } from '../book';
import { changeCard, type Card } from '../store';
import type { AuthorisationRow } from '../tables';
import { countSpending } from '../usage';
import { releaseAlert } from '../wording';

const HOLD_MS = HOLD_DAYS * DAY_MS;
const MAX_LISTED_HOLDS = 100;
const EXPIRED_AT_ONCE = 1000;

/** Our answer to a request that comes after its own void or capture. It holds nothing. */
export const TOO_LATE = 'too_late';

/** Selects those that exist, of the ids in `$1` on the cards in `$2`. */
export const AUTHORISATIONS_ASKED = `
  SELECT found.* FROM unnest($1::text[], $2::uuid[]) AS asked (id, card_id), LATERAL (
    SELECT * FROM card_authorisations WHERE id = asked.id AND card_id = asked.card_id LIMIT 1
  ) AS found`;

export const selectAuthorisations = statement<AuthorisationRow>(AUTHORISATIONS_ASKED);

export const SAVE_AUTHORISATIONS = `
  INSERT INTO card_authorisations (
    card_id, id, merchant, amount_kobo, held_kobo, captured_kobo, reason, created_at, raised, original
  )
  SELECT * FROM json_to_recordset($authorisations) AS new (
    "cardId" uuid, id text, merchant text, "amountKobo" bigint, "heldKobo" bigint,
    "capturedKobo" bigint, reason text, "createdAt" timestamptz, raised jsonb, original jsonb
  )
  ON CONFLICT (id, card_id) DO UPDATE
  SET held_kobo = excluded.held_kobo, captured_kobo = excluded.captured_kobo,
    amount_kobo = excluded.amount_kobo, raised = excluded.raised, original = excluded.original`;

const upsertAuthorisations = namedStatement(SAVE_AUTHORISATIONS);

export async function saveAuthorisations(tx: Tx, rows: AuthorisationRow[]): Promise<void> {
  await upsertAuthorisations(tx, { authorisations: JSON.stringify(rows) });
}

export function raiseHold(hold: AuthorisationRow, extraKobo: number, now: Date): void {
  const { raised } = hold;
  const earlierKobo =
    raised && watDay(new Date(raised.at)) === watDay(now) ? raised.thatDayKobo : 0;
  hold.raised = {
    firstKobo: raised?.firstKobo ?? hold.amountKobo,
    at: now.toISOString(),
    thatDayKobo: earlierKobo + extraKobo,
  };
  hold.heldKobo += extraKobo;
  hold.amountKobo = Math.max(hold.amountKobo, hold.heldKobo + hold.capturedKobo);
}

function freeLimits({ usage }: Card, { raised, createdAt }: AuthorisationRow, kobo: number): void {
  const raisedKobo = Math.min(raised?.thatDayKobo ?? 0, kobo);
  if (raised) {
    raised.thatDayKobo -= raisedKobo;
    countSpending(usage, new Date(raised.at), -raisedKobo);
  }
  countSpending(usage, createdAt, raisedKobo - kobo);
}

/** Gives back up to `atMostKobo` of a hold. The caller saves the authorisation. */
export async function release(
  tx: Tx,
  now: Date,
  card: Card,
  hold: AuthorisationRow,
  atMostKobo = Infinity,
): Promise<void> {
  const amountKobo = Math.min(hold.heldKobo, atMostKobo);
  if (amountKobo === 0) return;
  hold.heldKobo -= amountKobo;
  freeLimits(card, hold, amountKobo);

  const { merchant } = hold;
  const moves = [{ from: { cardHold: card.id }, to: { card: card.id }, amountKobo }];
  await book(tx, now, card, { kind: 'release', amountKobo, merchant }, { moves });
  await recordAlerts(tx, now, [releaseAlert(card, merchant, amountKobo)]);
}

/** Frees the holds that the issuer never told us the end of. */
export async function expireHolds({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  const stale = await db
    .selectFrom('cardAuthorisations')
    .select(['id', 'cardId'])
    .where('heldKobo', '>', 0)
    .where('createdAt', '<=', after(now, -HOLD_MS))
    .orderBy('createdAt')
    .limit(EXPIRED_AT_ONCE)
    .execute();

  for (const { id, cardId } of stale) {
    await transactUnlessLocked(db, (tx) =>
      changeCard(tx, cardId, async (card) => {
        const holds = await selectAuthorisations(tx, [id], [cardId]);
        for (const hold of holds) await release(tx, now, card, hold);
        await saveAuthorisations(tx, holds);
        await sweepIfTerminated(tx, now, card);
      }),
    );
  }
}

export async function listHolds(db: Db, cardId: string): Promise<CardHold[]> {
  const rows = await db
    .selectFrom('cardAuthorisations')
    .select(['id', 'merchant', 'amountKobo', 'heldKobo', 'createdAt'])
    .where('cardId', '=', cardId)
    .where('heldKobo', '>', 0)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_HOLDS)
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    expiresAt: after(row.createdAt, HOLD_MS).toISOString(),
  }));
}
