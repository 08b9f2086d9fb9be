// One request to a partner, and what its reply or its failure means.
import type { Clock } from '@money-transfer/core/common/time';
import type { PartnerAccess } from '@money-transfer/core/partners/common';
import { neverConnected } from '@money-transfer/core/partners/connection';
import type { Dispatcher } from 'undici';
import type { z } from 'zod';
import { fetchWhole } from './fetch-whole';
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
}

const utf8 = new TextDecoder();

/** Never throws. */
export async function exchange<Body>(
  { access, dispatcher, clock }: Line,
  { path, body, expect }: Request<Body>,
  timeoutMs: number,
): Promise<Exchanged<Body>> {
  try {
    const { origin, pathname, search } = new URL(access.url + path);
    const request = {
      origin,
      path: pathname + search,
      method: body === undefined ? 'GET' : 'POST',
      headers: { authorization: `Bearer ${access.apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const { statusCode, headers, bytes } = await fetchWhole(dispatcher, request, timeoutMs);
    if (statusCode < 300) {
      return { reply: { outcome: 'answered', body: expect.parse(JSON.parse(utf8.decode(bytes))) } };
    }
    if (statusCode === 404) return { reply: { outcome: 'not_found' } };
    if (statusCode === 409) return { reply: { outcome: 'duplicate' } };
    return {
      reply: { outcome: statusCode === 429 ? 'throttled' : 'unknown' },
      retryAfterMs: retryAfterMs(headers, clock.now().getTime()),
      fault: { error: 'Error', code: `HTTP_${statusCode}` },
    };
  } catch (error) {
    const { name, code } = error as NodeJS.ErrnoException;
    const outcome = neverConnected(error) ? 'unsent' : 'unknown';
    return { reply: { outcome }, fault: { error: name, code } };
  }
}
