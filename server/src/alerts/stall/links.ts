import { hash, randomBytes } from 'node:crypto';
import { after, DAY_MS, MINUTE_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { AssistantLink, NewLink } from '@money-transfer/core/stall/api';
import { assistantPagePath, MAX_ASSISTANT_LINKS } from '@money-transfer/core/stall/rules';
import { signedOut } from '../../identity/auth/sign-out';
import type { Session } from '../../identity/auth/session';
import { recordAlerts } from '../../outbox/record';
import type { Db } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { only, statement } from '../../platform/db/statement';
import { notFound, Refusal, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import type { LinkRow } from './tables';

type LinkDeps = Deps<'db' | 'clock'>;

const SECRET_BYTES = 16;
const OPENED_WITHIN_MS = 10 * MINUTE_MS;

// Each costs an SMS.
const limitNewLinks = rateLimit({ name: 'assistant-links', max: 20, windowMs: DAY_MS });

// A freeze, a reset and a new phone all end the sign-in that made a link, and so the link for good.
const SELECT_LIVE = `
  SELECT * FROM assistant_links AS link
  WHERE expires_at > $2 AND EXISTS (SELECT FROM devices WHERE session_id = link.session_id)`;
const selectOfUser = statement<LinkRow>(`${SELECT_LIVE} AND user_id = $1 ORDER BY id DESC`);
const selectBySecret = statement<LinkRow>(`${SELECT_LIVE} AND secret_hash = $1`);

// The user's row keeps two new links, or a new link and a lock of the account, in order.
const lockMaker = statement<{ status: Session['status']; sessionId: string | null }>(`
  SELECT status, session_id FROM users JOIN devices ON user_id = users.id
  WHERE devices.id = $1 FOR NO KEY UPDATE OF users`);

const noteOpened = statement(`
  UPDATE assistant_links SET last_opened_at = $2
  WHERE id = (SELECT id FROM assistant_links WHERE id = $1 FOR UPDATE SKIP LOCKED)`);

const digest = (secret: string): string => hash('sha256', secret, 'base64url');

const present = ({ id, name, createdAt, expiresAt, lastOpenedAt }: LinkRow): AssistantLink => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  expiresAt: expiresAt.toISOString(),
  lastOpenedAt: lastOpenedAt?.toISOString() ?? null,
});

export const listLinks = async (db: Db, userId: string, now: Date): Promise<AssistantLink[]> =>
  (await selectOfUser(db, userId, now)).map(present);

export async function makeLink(
  deps: LinkDeps,
  { userId, deviceId }: Session,
  { name, days }: { name: string; days: number },
): Promise<NewLink> {
  await limitNewLinks(deps, userId);
  const now = deps.clock.now();
  // In hex, since a chat app leaves a last `-` or `_` out of a link.
  const secret = randomBytes(SECRET_BYTES).toString('hex');
  const expiresAt = after(startOfWatDay(watDay(now)), days * DAY_MS);

  return transactInTurn(deps.db, userId, async (tx) => {
    const { status, sessionId } = only(await lockMaker(tx, deviceId));
    if (!sessionId) throw signedOut();
    if (status !== 'active') {
      throw refused('account_locked', 'Your account is locked. Contact support first.');
    }
    if ((await listLinks(tx, userId, now)).length >= MAX_ASSISTANT_LINKS) {
      throw refused('too_many_links', `You have ${MAX_ASSISTANT_LINKS} links. Revoke one first.`);
    }
    const link = await tx
      .insertInto('assistantLinks')
      .values({
        id: newId(),
        userId,
        sessionId,
        secretHash: digest(secret),
        name,
        createdAt: now,
        expiresAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const body = `It shows the money you receive, until the end of ${formatDay(after(expiresAt, -1))}. If this was not you, revoke it and change your PINs.`;
    await recordAlerts(tx, now, [
      {
        userId,
        category: 'security',
        title: 'Assistant’s link made',
        body,
        link: { to: 'assistant_links' },
      },
    ]);
    return { ...present(link), path: assistantPagePath(secret) };
  });
}

export async function revokeLink(db: Db, userId: string, id: string): Promise<void> {
  const { numDeletedRows } = await transactInTurn(db, userId, (tx) =>
    tx
      .deleteFrom('assistantLinks')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
  if (!numDeletedRows) throw notFound('link');
}

/** Why a link has ended is the owner's business, so every reason reads the same. */
export async function requireLink({ db, clock }: LinkDeps, secret: string): Promise<LinkRow> {
  const now = clock.now();
  const [link] = await selectBySecret(db, digest(secret), now);
  if (!link) {
    throw new Refusal(401, 'link_ended', 'This link does not work. Ask the owner for a new one.');
  }
  if (!link.lastOpenedAt || now >= after(link.lastOpenedAt, OPENED_WITHIN_MS)) {
    await noteOpened(db, link.id, now);
  }
  return link;
}
