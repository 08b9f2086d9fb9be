import { PageQuery } from '@money-transfer/core/common/api';
import type { Api } from '../../../platform/http/api';
import type { Deps } from '../../../platform/platform';
import { readOpenFlags } from './records';
import { render } from './render';

export function flagPages(scope: Api, { db }: Deps<'db'>): void {
  scope.get('/flags', { schema: { querystring: PageQuery } }, async ({ query }, reply) =>
    render(reply, 'flags', { page: await readOpenFlags(db, query.cursor) }),
  );
}
