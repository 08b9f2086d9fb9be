import { Code } from '@money-transfer/core/api/common';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { readOpenFlags } from './records';
import { render } from './render';

const FlagsQuery = z.object({ cursor: Code.optional() });

export function flagPages(scope: Api, { db }: Services): void {
  scope.get('/flags', { schema: { querystring: FlagsQuery } }, async ({ query }, reply) =>
    render(reply, 'flags', { page: await readOpenFlags(db, query.cursor) }),
  );
}
