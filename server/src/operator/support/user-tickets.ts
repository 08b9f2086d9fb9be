// What a user does with tickets.
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import type { NewMessage, NewTicket, TicketThread } from '@money-transfer/core/support/api';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { notFound, referenceReused, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { appendMessage, countUserMessages, isResend } from './messages';
import { findTicket, findTransaction, readThread } from './threads';

const MAX_USER_MESSAGES = 100;

const limitTickets = rateLimit({ name: 'tickets', max: 10, windowMs: DAY_MS });
const limitMessages = rateLimit({ name: 'ticket-messages', max: 30, windowMs: 10 * MINUTE_MS });

/** The ticket that this request has opened, if it has. */
async function findByReference(
  db: Db,
  userId: string,
  sent: NewTicket,
): Promise<string | undefined> {
  const ticket = await db
    .selectFrom('tickets')
    .selectAll()
    .where('userId', '=', userId)
    .where('reference', '=', sent.reference)
    .executeTakeFirst();
  if (!ticket) return undefined;
  const isSame =
    ticket.subject === sent.subject &&
    ticket.transactionId === (sent.transactionId ?? null) &&
    (await isResend(db, ticket.id, sent));
  if (!isSame) throw referenceReused('ticket');
  return ticket.id;
}

async function insertTicket(
  deps: Deps<'db' | 'clock'>,
  userId: string,
  sent: NewTicket,
): Promise<string> {
  const { db, clock } = deps;
  const { reference, subject, transactionId } = sent;
  if (transactionId && (await findTransaction(db, transactionId))?.userId !== userId) {
    throw notFound('transaction');
  }
  await limitTickets(deps, userId);

  return transact(db, async (tx) => {
    const id = newId();
    const now = clock.now();
    const times = { createdAt: now, updatedAt: now };
    const inserted = await tx
      .insertInto('tickets')
      .values({ id, userId, reference, subject, transactionId, status: 'open', ...times })
      .onConflict((conflict) => conflict.columns(['userId', 'reference']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) await appendMessage(tx, now, id, sent);
    // A copy of this request may have won the race.
    return (await findByReference(tx, userId, sent)) ?? id;
  });
}

export async function openTicket(
  deps: Deps<'db' | 'clock'>,
  userId: string,
  sent: NewTicket,
): Promise<TicketThread> {
  const { db } = deps;
  const id = (await findByReference(db, userId, sent)) ?? (await insertTicket(deps, userId, sent));
  return readThread(db, { id, userId });
}

export async function addUserMessage(
  deps: Deps<'db' | 'clock'>,
  key: { id: string; userId: string },
  sent: NewMessage,
): Promise<TicketThread> {
  const { db, clock } = deps;
  await limitMessages(deps, key.userId);
  await transact(db, async (tx) => {
    const { id } = await findTicket(tx, key, { lock: true });
    if (await isResend(tx, id, sent)) return;
    if ((await countUserMessages(tx, id)) >= MAX_USER_MESSAGES) {
      throw refused('ticket_full', 'This ticket is full. Open a new one to carry on.');
    }
    await appendMessage(tx, clock.now(), id, sent);
  });
  return readThread(db, key);
}
