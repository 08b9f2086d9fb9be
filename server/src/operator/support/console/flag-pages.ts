import { PageQuery } from '@money-transfer/core/common/api';
import type { Api } from '../../../platform/http/api';
import type { Services } from '../../../app/services';
import { readOpenFlags } from './records';
import { render } from './render';

export function flagPages(scope: Api, { db }: Services): void {
  scope.get('/flags', { schema: { querystring: PageQuery } }, async ({ query }, reply) =>
    render(reply, 'flags', { page: await readOpenFlags(db, query.cursor) }),
  );
}
