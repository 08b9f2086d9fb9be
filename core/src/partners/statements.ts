import { z } from 'zod';
import { Moment } from '../common/api';

/** `GET /statement` on the bank, biller and issuer: what they took or changed from `from` up to `to`. */
export const StatementQuery = z.object({ from: Moment, to: Moment, cursor: z.string().optional() });

export const MAX_STATEMENT_LINES = 1_000;

/** Each line has the shape of the notice that tells, or should have told, of its latest state. */
export const Statement = z.object({
  items: z.array(z.looseObject({ type: z.string() })).max(MAX_STATEMENT_LINES),
  nextCursor: z.string().nullable(),
});
