// What an agent does with tickets.
import type { NewMessage } from '@money-transfer/core/support/api';
import { recordAlerts } from '../../outbox/record';
import { transact } from '../../platform/db/contention';
import { Refusal } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { recordAudit } from '../audit/log';
import { actorOf, type Agent } from './agents';
import { appendMessage, countUserMessages, isResend, setStatus } from './messages';
import { findTicket } from './threads';

export interface Answer {
  ticketId: string;
  reply?: NewMessage;
  resolve: boolean;
  /** How many of the customer's messages the agent's page showed. */
  seenCount: number;
}

export const answerTicket = (
  { db, clock }: Deps<'db' | 'clock'>,
  agent: Agent,
  { ticketId, reply, resolve, seenCount }: Answer,
): Promise<void> =>
  transact(db, async (tx) => {
    const { userId } = await findTicket(tx, { id: ticketId }, { lock: true });
    if (reply && (await isResend(tx, ticketId, reply))) return;
    // Answering takes the ticket off the queue, and an unread message would leave with it.
    if ((await countUserMessages(tx, ticketId)) > seenCount) {
      const message = 'The customer has written again. Read their message, then try again.';
      throw new Refusal(409, 'ticket_moved_on', message);
    }

    const now = clock.now();
    const audit = (action: string): Promise<void> =>
      recordAudit(tx, now, { actor: actorOf(agent), action, subject: ticketId });
    if (reply) {
      await appendMessage(tx, now, ticketId, { ...reply, agentId: agent.id });
      await audit('ticket.reply');
    }
    if (resolve) {
      await setStatus(tx, now, ticketId, 'closed');
      await audit('ticket.resolve');
    }
    if (reply) {
      // The words stay in the app: an alert may be read on a lock screen.
      const words = { title: 'Support replied', body: 'Open your ticket to read the reply.' };
      const link = { to: 'ticket', ticketId } as const;
      await recordAlerts(tx, now, [{ userId, category: 'support', link, ...words }]);
    }
  });
