import { DISPUTE_STATUSES } from '@money-transfer/core/cards/disputes/rules';
import { PageQuery } from '@money-transfer/core/common/api';
import { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import type { Deps } from '../../../platform/platform';
import { listDisputes } from '../../../products/cards/disputes/store';
import { render } from './render';

const querystring = PageQuery.extend({ status: z.enum(DISPUTE_STATUSES).optional() });

export function disputePages(scope: Api, { db }: Deps<'db'>): void {
  scope.get(
    '/disputes',
    { schema: { querystring } },
    async ({ query: { status, cursor } }, reply) =>
      render(reply, 'disputes', {
        status,
        page: await listDisputes(db, status ? { status } : {}, cursor),
      }),
  );
}
