import { Readable } from 'node:stream';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { rateLimit } from '../../platform/rate-limits';
import { asCsv } from './csv';
import { findPeriod, openStatement, printableStatement } from './statement';

const limitUser = rateLimit({ name: 'statements', max: 60, windowMs: 10 * MINUTE_MS });

export const statements: Feature = {
  routes(api, deps) {
    const { db } = deps;

    serve(api, 'GET /statement', async ({ session: { userId }, query }, reply) => {
      await limitUser(deps, userId);
      const statement = await openStatement(db, await findPeriod(db, userId, query));
      const name = `statement-${query.from}-to-${query.to}.csv`;
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${name}"`);
      return Readable.from(asCsv(query, statement), { objectMode: false });
    });

    serve(api, 'GET /statement/printable', async ({ session: { userId }, query }) => {
      await limitUser(deps, userId);
      return printableStatement(db, userId, query);
    });
  },
};
