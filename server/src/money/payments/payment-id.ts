// A payment's id is also its order's, and follows from the user and the reference. A resend is
// then the same order even after a restore has made us forget it, and the id tells whose it was.
import { hash } from 'node:crypto';
import type { Db } from '../../platform/db/database';

/** A version 8 UUID: the first half of the user's id, and then a digest. */
export function paymentIdOf(userId: string, reference: string): string {
  const digest = hash('sha256', `${userId}/${reference}`);
  const variant = (8 + (parseInt(digest.charAt(0), 16) % 4)).toString(16);
  return `${userId.slice(0, 14)}8${userId.slice(15, 19)}${variant}${digest.slice(1, 4)}-${digest.slice(4, 16)}`;
}

/** Undefined for an id that we did not make this way, or whose user we do not know. */
export async function findPayer(
  db: Db,
  paymentId: string,
): Promise<{ id: string; phone: string } | undefined> {
  if (paymentId.charAt(14) !== '8') return undefined;
  // Users' ids are of version 4.
  const firstHalf = `${paymentId.slice(0, 14)}4${paymentId.slice(15, 19)}`;
  const users = await db
    .selectFrom('users')
    .select(['id', 'phone'])
    .where('id', '>=', `${firstHalf}0000-000000000000`)
    .where('id', '<=', `${firstHalf}ffff-ffffffffffff`)
    .execute();
  return users.length === 1 ? users[0] : undefined;
}
