// One request to a partner, and what its reply or its failure means.
import type { Clock } from '@money-transfer/core/common/time';
import { BATCH_HEADER, MAX_BATCH_CALLS } from '@money-transfer/core/partners/batches';
import type { PartnerAccess } from '@money-transfer/core/partners/common';
import { neverConnected } from '@money-transfer/core/partners/connection';
import type { Dispatcher } from 'undici';
import type { z } from 'zod';
import { fetchWhole, type WholeReply } from './fetch-whole';
import { retryAfterMs } from './retry-after';

/**
 * `unknown` covers every timeout, dropped connection and unreadable reply: it is never a no.
 * `throttled` is a 429, which is no surer. `unsent` is a call that surely never reached the
 * partner. It says nothing of earlier calls.
 */
export type PartnerReply<Body> =
  | { outcome: 'answered'; body: Body }
  | { outcome: 'not_found' | 'duplicate' | 'unknown' | 'throttled' | 'unsent' };

export interface Request<Body> {
  path: string;
  /** Sent as a POST. Without it, the call is a GET. */
  body?: unknown;
  expect: z.ZodType<Body>;
}

export interface Exchanged<Body> {
  reply: PartnerReply<Body>;
  retryAfterMs?: number;
  /** Only the kind of error: its message may quote a reply that holds a token or card number. */
  fault?: { error: string; code?: string };
}

export interface Line {
  access: PartnerAccess;
  dispatcher: Dispatcher;
  clock: Clock;
  /** The most calls that its last successful reply said a batch may hold. */
  maxBatchCalls: number;
}

const utf8 = new TextDecoder();

export async function send(
  line: Line,
  { path, body }: Omit<Request<unknown>, 'expect'>,
  timeoutMs: number,
  onBytes?: (chunk: Buffer) => void,
): Promise<WholeReply> {
  const { access, dispatcher } = line;
  const { origin, pathname, search } = new URL(access.url + path);
  const request = {
    origin,
    path: pathname + search,
    method: body === undefined ? 'GET' : 'POST',
    headers: { authorization: `Bearer ${access.apiKey}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const reply = await fetchWhole(dispatcher, request, timeoutMs, onBytes);
  if (reply.statusCode < 300)
    line.maxBatchCalls = Math.min(Number(reply.headers[BATCH_HEADER]) || 0, MAX_BATCH_CALLS);
  return reply;
}

/** For a status that is no success. */
export function refusedWith(statusCode: number, waitMs?: number): Exchanged<never> {
  if (statusCode === 404) return { reply: { outcome: 'not_found' } };
  if (statusCode === 409) return { reply: { outcome: 'duplicate' } };
  return {
    reply: { outcome: statusCode === 429 ? 'throttled' : 'unknown' },
    retryAfterMs: waitMs,
    fault: { error: 'Error', code: `HTTP_${statusCode}` },
  };
}

export function failedWith(error: unknown): Exchanged<never> {
  const { name, code } = error as NodeJS.ErrnoException;
  const outcome = neverConnected(error) ? 'unsent' : 'unknown';
  return { reply: { outcome }, fault: { error: name, code } };
}

/** Never throws. */
export async function exchange<Body>(
  line: Line,
  request: Request<Body>,
  timeoutMs: number,
): Promise<Exchanged<Body>> {
  try {
    const { statusCode, headers, bytes } = await send(line, request, timeoutMs);
    if (statusCode >= 300)
      return refusedWith(statusCode, retryAfterMs(headers, line.clock.now().getTime()));
    return {
      reply: { outcome: 'answered', body: request.expect.parse(JSON.parse(utf8.decode(bytes))) },
    };
  } catch (error) {
    return failedWith(error);
  }
}
