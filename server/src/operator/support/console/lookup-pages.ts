import { IdParams, PageQuery } from '@money-transfer/core/common/api';
import { z } from 'zod';
import { alertTrails } from '../../../alerts/trail';
import { listTransactions } from '../../../money/wallet/history';
import type { Api } from '../../../platform/http/api';
import { notFound } from '../../../platform/http/refusal';
import type { Deps } from '../../../platform/platform';
import { findDispute, presentDispute } from '../../../products/cards/disputes/store';
import { findTransaction, listTickets } from '../threads';
import { auditView } from './audit';
import { readField, showFormAgain } from './forms';
import { findMatches, soleCustomer } from './matches';
import { readCustomer } from './records';
import { render } from './render';
import { readSearch } from './search';

const HISTORY_PAGE_SIZE = 25;

const LookupQuery = z.object({ q: z.string().optional() });

export function lookupPages(scope: Api, deps: Deps<'db' | 'clock'>): void {
  const { db } = deps;

  scope.get('/lookup', { schema: { querystring: LookupQuery } }, async (request, reply) => {
    const { agent, query } = request;
    if (query.q === undefined) return render(reply, 'lookup', { q: '' });
    try {
      const search = readField('q', readSearch(query.q));
      await auditView(deps, agent, `lookup.${search.kind}`, search.subject);
      const found = await findMatches(db, search);
      const customerId = soleCustomer(search, found);
      if (customerId) return reply.redirect(`/console/customers/${customerId}`, 303);
      return render(reply, 'lookup', { ...query, found });
    } catch (error) {
      return showFormAgain(reply, error, 'lookup', query);
    }
  });

  scope.get(
    '/customers/:id',
    { schema: { params: IdParams, querystring: PageQuery } },
    async ({ agent, params: { id }, query }, reply) => {
      await auditView(deps, agent, 'customer.view', id);
      const [customer, { items: tickets }, page] = await Promise.all([
        readCustomer(db, id),
        listTickets(db, id),
        listTransactions(db, id, { ...query, limit: HISTORY_PAGE_SIZE }),
      ]);
      return render(reply, 'customer', { customer, tickets, page });
    },
  );

  scope.get(
    '/transactions/:id',
    { schema: { params: IdParams } },
    async ({ agent, params: { id } }, reply) => {
      await auditView(deps, agent, 'transaction.view', id);
      const transaction = await findTransaction(db, id);
      if (!transaction) throw notFound('transaction');
      const { disputeId } = transaction.detail;
      const dispute = await findDispute(db, disputeId ? { id: disputeId } : { transactionId: id });
      return render(reply, 'transaction', {
        transaction,
        dispute: dispute && presentDispute(dispute),
        customer: await readCustomer(db, transaction.userId),
        // A refund shares its payment's alert.
        alerts: await alertTrails(
          db,
          (transaction.type === 'reversal' && transaction.parentId) || id,
        ),
      });
    },
  );
}
