// What a batch of purchases reads, in one statement, and what it writes, in another.
import { postDraftsWith } from '../../../money/ledger/post';
import { draftPostings, type Posting } from '../../../money/ledger/posting';
import { alertParameters, alertPieces, type NewAlert } from '../../../outbox/record';
import type { Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { AUTHORISATIONS_ASKED, SAVE_AUTHORISATIONS } from '../clear/holds';
import { SAVE_SIGHTINGS, type Sighting } from '../merchants/directory';
import { cardParameters, lockedCardsSql, SAVE_CARDS, type LockedCard } from '../store';
import { noteAskedPrices } from '../subscriptions/price-guard';
import type { AuthorisationRow } from '../tables';
import { recordAttempts, type Attempt } from './attempts';

type KnownAsJson = Omit<AuthorisationRow, 'createdAt'> & { createdAt: string };

const selectCardsAndKnown = statement<LockedCard & { known: KnownAsJson[] | null }>(`
  WITH known AS MATERIALIZED (${AUTHORISATIONS_ASKED})
  SELECT card.*, (
    SELECT json_agg(json_build_object(
      'cardId', card_id, 'id', id, 'merchant', merchant, 'amountKobo', amount_kobo, 'heldKobo', held_kobo,
      'capturedKobo', captured_kobo, 'reason', reason, 'createdAt', created_at, 'raised', raised,
      'original', original
    )) FROM known WHERE card_id = card.id
  ) AS known FROM (${lockedCardsSql('$2::uuid[]')}) AS card`);

/** The cards, whose holders must be locked, and whichever of the authorisations are on record. */
export async function readForDecisions(
  tx: Tx,
  wanted: Pick<AuthorisationRow, 'id' | 'cardId'>[],
): Promise<{ cards: LockedCard[]; known: AuthorisationRow[] }> {
  const rows = await selectCardsAndKnown(
    tx,
    wanted.map(({ id }) => id),
    wanted.map(({ cardId }) => cardId),
  );
  return {
    cards: rows.map(({ known, ...card }) => card),
    known: rows
      .flatMap(({ known }) => known ?? [])
      .map((row) => ({ ...row, createdAt: new Date(row.createdAt) })),
  };
}

export interface Unwritten {
  sightings: Sighting[];
  authorisations: AuthorisationRow[];
  holdsByUser: Map<string, Posting[]>;
  attempts: Attempt[];
  alerts: NewAlert[];
}

const postWithRecords = postDraftsWith(
  `answered AS (${SAVE_AUTHORISATIONS})`,
  `sighted AS (${SAVE_SIGHTINGS})`,
  `counted AS (${SAVE_CARDS})`,
  alertPieces('true'),
);

export async function saveDecisions(
  tx: Tx,
  now: Date,
  cards: LockedCard[],
  { sightings, authorisations, holdsByUser, attempts, alerts }: Unwritten,
): Promise<void> {
  // Declines and checks go first, since only those that are not repeats are alerted.
  const attemptAlerts = await recordAttempts(tx, now, attempts);
  await noteAskedPrices(
    tx,
    attempts.flatMap(({ row }) => row.decline ?? []),
  );
  const drafts = [...holdsByUser].map(([userId, holds]) => draftPostings(userId, holds));
  await postWithRecords(tx, now, drafts, {
    authorisations: JSON.stringify(authorisations),
    sightings: JSON.stringify(sightings),
    ...cardParameters(cards),
    ...alertParameters(now, [...attemptAlerts, ...alerts]),
  });
}
