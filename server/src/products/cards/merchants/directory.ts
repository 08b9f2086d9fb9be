// The merchants that have tried a user's cards, and what their ids tell of them.
import type { MerchantList, MerchantNote } from '@money-transfer/core/cards/merchants/api';
import { readDescriptor } from '@money-transfer/core/cards/merchants/descriptor';
import {
  describeMerchant,
  groupByMerchant,
  isSameMerchant,
} from '@money-transfer/core/cards/merchants/merchant';
import { withJoined } from '@money-transfer/core/cards/merchants/notes';
import { priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import type { Detail } from '@money-transfer/core/money/api/transactions';
import type { ClearingNotice } from '@money-transfer/core/partners/issuer';
import type { Db, Tx } from '../../../platform/db/database';
import { namedStatement, statement } from '../../../platform/db/statement';
import { wholeList } from '../../../platform/http/paging';
import type { Card } from '../store';
import type { MerchantRow } from './tables';

/** Every decision reads the notes, so they are few. Ids may fill only half. */
export const MAX_NOTES = 200;
const MAX_LISTED_SPELLINGS = 300;
const SPELLINGS_PER_ID = 5;

type Charge = Pick<ClearingNotice, 'cardId' | 'merchant' | 'merchantId' | 'category'>;
export type Sighting = Pick<MerchantRow, 'userId' | 'merchant' | 'merchantId' | 'category'>;

export async function readNotes(db: Db, userId: string): Promise<MerchantNote[]> {
  const row = await db
    .selectFrom('merchantNotes')
    .select('notes')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.notes ?? [];
}

const upsertNotes = statement(`
  INSERT INTO merchant_notes VALUES ($1, $2) ON CONFLICT (user_id) DO UPDATE SET notes = excluded.notes`);

/** Call it with the user's wallet locked. */
export async function saveNotes(tx: Tx, userId: string, notes: MerchantNote[]): Promise<void> {
  await upsertNotes(tx, userId, JSON.stringify(notes));
}

const selectByIds = statement<Sighting>(`
  SELECT found.* FROM unnest($1::uuid[], $2::text[]) AS asked (user_id, merchant_id), LATERAL (
    SELECT user_id, merchant, merchant_id, category FROM card_merchants
    WHERE user_id = asked.user_id AND merchant_id = asked.merchant_id LIMIT ${SPELLINGS_PER_ID}
  ) AS found`);

export const SAVE_SIGHTINGS = `
  INSERT INTO card_merchants AS known
  SELECT DISTINCT ON (1, 2) "userId", md5(spelling), merchant, "merchantId", category, $now::timestamptz
  FROM json_to_recordset($sightings) AS new (
    "userId" uuid, spelling text, merchant text, "merchantId" text, category text
  )
  ON CONFLICT (user_id, spelling) DO UPDATE SET merchant = excluded.merchant, seen_at = excluded.seen_at,
    merchant_id = coalesce(excluded.merchant_id, known.merchant_id),
    category = coalesce(excluded.category, known.category)
  WHERE known.seen_at < excluded.seen_at - interval '1 hour'
    OR (known.merchant_id IS NULL AND excluded.merchant_id IS NOT NULL)
    OR (known.category IS NULL AND excluded.category IS NOT NULL)`;

const upsertSightings = namedStatement(SAVE_SIGHTINGS);

/**
 * Gives who is charging locked cards, for the caller to save. A new descriptor under a known merchant
 * id is joined to that merchant in the cards' notes, so that descriptors alone tell merchants apart.
 */
export async function recogniseMerchants(
  tx: Tx,
  cards: Card[],
  charges: Charge[],
): Promise<Sighting[]> {
  const sightings = charges.flatMap(({ cardId, merchant, merchantId = null, category = null }) => {
    const card = cards.find(({ id }) => id === cardId);
    const { spelling } = readDescriptor(merchant);
    return card ? { userId: card.userId, spelling, merchant, merchantId, category } : [];
  });
  const withIds = sightings.filter(({ merchantId }) => merchantId);
  const known =
    withIds.length === 0
      ? []
      : await selectByIds(
          tx,
          withIds.map(({ userId }) => userId),
          withIds.map(({ merchantId }) => merchantId),
        );

  for (const sighting of withIds) {
    const { userId, merchant, merchantId } = sighting;
    const holders = cards.filter((card) => card.userId === userId);
    const before = holders[0]?.merchantNotes ?? [];
    const twin = known.find(
      (earlier) =>
        earlier.userId === userId &&
        earlier.merchantId === merchantId &&
        isSameMerchant(earlier, sighting, before),
    );
    known.push(sighting);
    const notes = twin ? withJoined(before, merchant, twin.merchant) : before;
    if (notes === before) continue;
    for (const card of holders) card.merchantNotes = notes;
    if (notes.length <= MAX_NOTES / 2) await saveNotes(tx, userId, notes);
  }
  return sightings;
}

export async function meetMerchants(
  tx: Tx,
  now: Date,
  cards: Card[],
  charges: Charge[],
): Promise<void> {
  const sightings = await recogniseMerchants(tx, cards, charges);
  await upsertSightings(tx, { now, sightings: JSON.stringify(sightings) });
}

/** What a purchase or refund keeps of its merchant, beside the descriptor. */
export function merchantDetail(card: Card, notice: ClearingNotice): Detail {
  const { name, category } = describeMerchant(notice, card.merchantNotes);
  return { merchantName: name, category, original: priceOf(notice).original ?? undefined };
}

export async function listMerchants(db: Db, userId: string): Promise<MerchantList> {
  const notes = await readNotes(db, userId);
  const rows = await db
    .selectFrom('cardMerchants')
    .select(['merchant', 'category'])
    .where('userId', '=', userId)
    .orderBy('seenAt', 'desc')
    .limit(MAX_LISTED_SPELLINGS)
    .execute();
  const merchants = groupByMerchant(rows, notes).map((group) => {
    const spellings = group
      .toReversed()
      .map(({ merchant }) => [readDescriptor(merchant).spelling, merchant] as const);
    return {
      ...describeMerchant(group.find(({ category }) => category) ?? group[0], notes),
      descriptors: [...new Map(spellings).values()].reverse(),
    };
  });
  return { ...wholeList(merchants), notes };
}
