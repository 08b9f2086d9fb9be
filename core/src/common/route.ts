import type { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone. Its body may still have to carry a proof, such as a refresh token.
 * - `feed`: the bearer of a feed token, which survives the lock.
 * - `unlocked`: the bearer of an unlocked device's access token.
 */
export type Access = 'public' | 'feed' | 'unlocked';

export interface Route {
  access: Access;
  summary: string;
  description?: string;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** The reply is a stream of server-sent events, and `reply` describes each. */
  stream?: true;
  /** The reply is a file of this media type, and not JSON. A refusal is JSON all the same. */
  download?: 'text/csv';
  /**
   * Takes no `Idempotency-Key`, so its reply is never stored. For a route other than GET that is
   * harmless to repeat, has its own reference, or answers with card details or a voucher.
   */
  keyless?: true;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Routes by method and path, as in `'GET /cards/:id'`. */
export type RouteTable = Record<`${Method} /${string}`, Route>;
