import { Id, IdParams } from '@money-transfer/core/common/api';
import { readMessage, TICKET_STATUSES } from '@money-transfer/core/support/rules';
import { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import { newId } from '../../../platform/ids';
import type { Deps } from '../../../platform/platform';
import type { Agent } from '../agents';
import { answerTicket } from '../agent-tickets';
import { readThread } from '../threads';
import { auditView } from './audit';
import { readField, showFormAgain } from './forms';
import { readCustomer, readQueue } from './records';
import { render } from './render';

const QueueQuery = z.object({
  status: z.enum(TICKET_STATUSES).default('open'),
  after: Id.optional(),
});

const AnswerForm = z.object({
  intent: z.enum(['reply', 'resolve']),
  message: z.string(),
  reference: Id,
  seenCount: z
    .string()
    .regex(/^\d{1,4}$/)
    .transform(Number),
});

export function ticketPages(scope: Api, deps: Deps<'db' | 'clock'>): void {
  const { db } = deps;

  async function threadPage(agent: Agent, id: string, draft = ''): Promise<object> {
    await auditView(deps, agent, 'ticket.view', id);
    const ticket = await readThread(db, { id });
    return {
      ticket,
      customer: await readCustomer(db, ticket.userId),
      draft,
      reference: newId(),
      seenCount: ticket.messages.filter(({ author }) => author === 'user').length,
    };
  }

  scope.get('/', { schema: { querystring: QueueQuery } }, async ({ query }, reply) =>
    render(reply, 'queue', {
      statuses: TICKET_STATUSES,
      status: query.status,
      page: await readQueue(db, query.status, query.after),
    }),
  );

  scope.get('/tickets/:id', { schema: { params: IdParams } }, async ({ agent, params }, reply) =>
    render(reply, 'ticket', await threadPage(agent, params.id)),
  );

  scope.post(
    '/tickets/:id',
    { schema: { params: IdParams, body: AnswerForm } },
    async ({ agent, params: { id }, body }, reply) => {
      const { intent, message, reference, seenCount } = body;
      const resolve = intent === 'resolve';
      try {
        // Resolving sends whatever has been typed, and needs nothing typed.
        const words =
          resolve && message.trim() === ''
            ? undefined
            : { reference, message: readField('message', readMessage(message)) };
        await answerTicket(deps, agent, { ticketId: id, reply: words, resolve, seenCount });
        return reply.redirect(`/console/tickets/${id}#latest`, 303);
      } catch (error) {
        return showFormAgain(reply, error, 'ticket', await threadPage(agent, id, message));
      }
    },
  );
}
