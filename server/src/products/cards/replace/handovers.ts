// The tick-off list: who billed the old number, and has yet to charge the new one.
import { includesMerchant, isSameMerchant } from '@money-transfer/core/cards/merchants/merchant';
import type { Handover } from '@money-transfer/core/cards/replacement/api';
import type { ClearingNotice } from '@money-transfer/core/partners/issuer';
import type { Db, Tx } from '../../../platform/db/database';
import type { Card } from '../store';
import { listSubscriptions } from '../subscriptions/subscriptions';

export async function listHandovers(db: Db, cardId: string): Promise<Handover[]> {
  const rows = await db
    .selectFrom('cardHandovers')
    .select(['merchant', 'chargedAt'])
    .where('cardId', '=', cardId)
    .orderBy('merchant')
    .execute();
  return rows.map((row) => ({ ...row, chargedAt: row.chargedAt?.toISOString() ?? null }));
}

/** A blocked merchant is one that the user does not want to have the number. */
export async function handOverSubscriptions(
  tx: Tx,
  now: Date,
  old: Card,
  { id: cardId }: Card,
): Promise<void> {
  const merchants: string[] = [];
  for (const { merchant, blocked, lapsed } of await listSubscriptions(tx, now, old)) {
    const isListed = includesMerchant(merchants, merchant, old.merchantNotes);
    if (!blocked && !lapsed && !isListed) merchants.push(merchant);
  }
  if (merchants.length > 0) {
    const rows = merchants.map((merchant) => ({ cardId, merchant }));
    await tx.insertInto('cardHandovers').values(rows).execute();
  }
  await tx.updateTable('cardBillings').set({ cardId }).where('cardId', '=', old.id).execute();
}

/** A late charge to the old number shows nothing, though it is booked on the new card. */
export async function tickOff(
  tx: Tx,
  now: Date,
  { id: cardId, merchantNotes }: Card,
  charge: Pick<ClearingNotice, 'cardId' | 'merchant'>,
): Promise<void> {
  if (charge.cardId !== cardId) return;
  const waiting = (await listHandovers(tx, cardId)).find(
    (listed) =>
      !listed.chargedAt && isSameMerchant(listed.merchant, charge.merchant, merchantNotes),
  );
  if (!waiting) return;
  await tx
    .updateTable('cardHandovers')
    .set({ chargedAt: now })
    .where((where) => where.and({ cardId, merchant: waiting.merchant }))
    .execute();
}
