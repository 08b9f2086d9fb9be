// Of a card's details we keep only the month of its expiry, and no reply or alert states it.
import { LAST_WARNING_DAYS, RENEWAL_DAYS } from '@money-transfer/core/cards/replacement/rules';
import { cardTitle, isInUse } from '@money-transfer/core/cards/rules';
import {
  after,
  DAY_MS,
  HOUR_MS,
  monthsAfter,
  SECOND_MS,
  startOfWatDay,
} from '@money-transfer/core/common/time';
import { SecretsReply } from '@money-transfer/core/partners/issuer';
import { recordAlerts, type NewAlert } from '../../../outbox/record';
import { transactUnlessLocked } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import type { Deps } from '../../../platform/platform';
import { lockCard, type Card } from '../store';
import type { CardRow } from '../tables';

const REVIEWED_AT_ONCE = 100;

export const expiresSoon = ({ expiresAt }: CardRow, now: Date): boolean =>
  expiresAt !== null && after(now, RENEWAL_DAYS * DAY_MS) >= expiresAt;

async function noteExpiry(db: Db, now: Date, card: CardRow, expiry: string): Promise<void> {
  const [month, year] = expiry.split('/');
  // A card works to the end of the month that it shows.
  const expiresAt = monthsAfter(startOfWatDay(`20${year}-${month}-01`), 1);
  if (Number.isNaN(expiresAt.getTime()) || expiresAt.getTime() === card.expiresAt?.getTime())
    return;
  await db
    .updateTable('cards')
    .set({ expiresAt, reviewAt: now })
    .where('id', '=', card.id)
    .execute();
}

/** Undefined when the issuer does not answer. */
export async function fetchSecrets(
  { db, clock, partners }: Deps<'db' | 'clock' | 'partners'>,
  card: CardRow,
): Promise<SecretsReply | undefined> {
  const reply = await partners.call({
    partner: 'issuer',
    path: `/cards/${card.id}/secrets`,
    expect: SecretsReply,
    timeoutMs: 10 * SECOND_MS,
  });
  if (reply.outcome !== 'answered') return undefined;
  await noteExpiry(db, clock.now(), card, reply.body.expiry);
  return reply.body;
}

const expiryAlert = (card: Card, when: string): NewAlert => ({
  userId: card.userId,
  category: 'card',
  title: 'Renew your card',
  body: `${cardTitle(card)} ${when}. Renewing is free, and its money, name and controls move to the new number.`,
  link: { to: 'replace_card', cardId: card.id },
});

/** Any warning that is due, and when to look again. */
function review(card: Card, now: Date): { alert?: NewAlert; reviewAt: Date | null } {
  const { expiresAt } = card;
  if (!isInUse(card)) return { reviewAt: null };
  if (!expiresAt) return { reviewAt: after(now, HOUR_MS) };
  if (!expiresSoon(card, now)) return { reviewAt: after(expiresAt, -RENEWAL_DAYS * DAY_MS) };
  const lastWarningAt = after(expiresAt, -LAST_WARNING_DAYS * DAY_MS);
  if (now < lastWarningAt)
    return { alert: expiryAlert(card, 'expires soon'), reviewAt: lastWarningAt };
  const when = now < expiresAt ? 'is about to expire' : 'has expired';
  return { alert: expiryAlert(card, when), reviewAt: null };
}

async function reviewCard(tx: Tx, now: Date, cardId: string): Promise<void> {
  const card = await lockCard(tx, cardId);
  if (!card?.reviewAt || card.reviewAt > now) return;
  const { alert, reviewAt } = review(card, now);
  await tx.updateTable('cards').set({ reviewAt }).where('id', '=', cardId).execute();
  if (alert) await recordAlerts(tx, now, [alert]);
}

export async function warnOfExpiry(deps: Deps<'db' | 'clock' | 'partners'>): Promise<void> {
  const { db, clock } = deps;
  const due = await db
    .selectFrom('cards')
    .selectAll()
    .where('reviewAt', '<=', clock.now())
    .orderBy('reviewAt')
    .limit(REVIEWED_AT_ONCE)
    .execute();
  const unknown = due.filter((card) => !card.expiresAt && isInUse(card));
  await Promise.all(unknown.map((card) => fetchSecrets(deps, card)));
  for (const { id } of due) await transactUnlessLocked(db, (tx) => reviewCard(tx, clock.now(), id));
}
