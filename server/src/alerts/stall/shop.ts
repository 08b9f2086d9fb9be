// Shop mode runs behind the lock, on a token that shows money in and nothing else.
import { MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import type { ShopCredit, ShopSession, ShopView } from '@money-transfer/core/stall/api';
import { signedOut } from '../../identity/auth/sign-out';
import type { Session } from '../../identity/auth/session';
import { plainName } from '../../money/wording/plain-name';
import { transactInTurn } from '../../platform/db/in-turn';
import type { Db } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import type { Api } from '../../platform/http/api';
import { Refusal } from '../../platform/http/refusal';
import { serve } from '../../platform/http/serve';
import type { Deps, Platform } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { creditsOf, presentCredit } from '../credits/read';
import type { Watch } from './watch';

const LATEST_COUNT = 5;
/** How far back the latest are looked for. */
const ALERTS_SEARCHED = 30;
const ALERTS_PER_ANSWER = 200;

const limitWatch = rateLimit({ name: 'shop', max: 600, windowMs: MINUTE_MS });

interface Shop {
  userId: string;
  sessionId: string;
  unlockCount: number;
  /** Of the user's newest alert. */
  position: number;
}

const SELECT_SHOP = `
  SELECT user_id, session_id, unlock_count, coalesce(last_position, 0) AS position
  FROM devices LEFT JOIN inboxes USING (user_id)`;
const selectByDevice = statement<Shop>(`${SELECT_SHOP} WHERE id = $1 AND session_id IS NOT NULL`);
const selectBySession = statement<Shop>(`${SELECT_SHOP} WHERE session_id = $1`);

export function startShop(
  { db, keys }: Deps<'db' | 'keys'>,
  { userId, deviceId }: Session,
): Promise<ShopSession> {
  return transactInTurn(db, userId, async (tx) => {
    const [shop] = await selectByDevice(tx, deviceId);
    if (!shop) throw signedOut();
    const { sessionId, unlockCount, position } = shop;
    const mode = { sessionId, unlockCount };
    await tx
      .insertInto('shopModes')
      .values({ userId, ...mode })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(mode))
      .execute();
    return { shopToken: keys.sign('shop', sessionId, unlockCount, position), position };
  });
}

async function requireShop(
  { db, keys }: Deps<'db' | 'keys'>,
  token: string,
): Promise<Shop & { firstPosition: number }> {
  const [sessionId, unlockCount, first] = keys.verify('shop', token) ?? [];
  const [shop] = sessionId ? await selectBySession(db, sessionId) : [];
  if (shop && shop.unlockCount === Number(unlockCount))
    return { ...shop, firstPosition: Number(first) };
  throw new Refusal(401, 'shop_ended', 'Shop mode has ended. Unlock, and start it again.');
}

/** The name stands beside the amount, in view of whoever chose it. */
const shown = (credit: ShopCredit): ShopCredit => ({
  ...credit,
  senderName: plainName(credit.senderName),
});

/** Oldest first. Alerts' positions are in commit order, so a credit is never passed over. */
async function creditsBetween(
  db: Db,
  userId: string,
  after: number,
  upTo: number,
): Promise<ShopCredit[]> {
  const announced = db
    .selectFrom('alerts')
    .select('transactionId')
    .where('userId', '=', userId)
    .where('category', '=', 'money_in')
    .where('position', '>', after)
    .where('position', '<=', upTo);
  const rows = await creditsOf(db, userId)
    .selectAll()
    .where('id', 'in', announced)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(presentCredit).map(shown);
}

/** Customers read this screen, so it has nothing from before shop mode began. */
async function readShop(
  deps: Deps<'db' | 'keys' | 'clock'>,
  token: string,
  after: number,
): Promise<ShopView> {
  const { userId, position: last, firstPosition } = await requireShop(deps, token);
  const position = Math.min(last, Math.max(after, firstPosition) + ALERTS_PER_ANSWER);
  const [arrivals, recent] = await Promise.all([
    creditsBetween(deps.db, userId, Math.max(after, firstPosition), position),
    creditsBetween(deps.db, userId, Math.max(last - ALERTS_SEARCHED, firstPosition), last),
  ]);
  const today = watDay(deps.clock.now());
  const todays = recent.filter(({ createdAt }) => watDay(new Date(createdAt)) === today);
  return { position, arrivals, latest: todays.slice(-LATEST_COUNT).reverse() };
}

export function shopWatchRoute(api: Api, deps: Platform, watch: Watch): void {
  serve(api, 'POST /shop/watch', async ({ body: { shopToken, after, seen } }, reply) => {
    const { userId } = await requireShop(deps, shopToken);
    await limitWatch(deps, userId);
    return watch(reply, {
      userId,
      seen,
      read: () => readShop(deps, shopToken, after),
      identify: ({ position, latest }) => [position, latest.map(({ id }) => id)],
    });
  });
}
