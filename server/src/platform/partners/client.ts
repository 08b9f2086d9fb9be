import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@money-transfer/core/common/time';
import {
  PARTNERS,
  type PartnerAccess,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import type { Logger } from 'pino';
import { Agent, request } from 'undici';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

/**
 * `unknown` covers every timeout, dropped connection and unreadable reply: it is never a no.
 * `unsent` is a call that surely never reached the partner. It says nothing of earlier calls.
 */
export type PartnerReply<Body> =
  | { outcome: 'answered'; body: Body }
  | { outcome: 'not_found' | 'duplicate' | 'unknown' | 'unsent' };

/** The partner said nothing, so the call is worth making again. */
export const isUnanswered = ({ outcome }: PartnerReply<unknown>): boolean =>
  outcome === 'unknown' || outcome === 'unsent';

/** Judged by the system call, since a code such as EHOSTUNREACH can also end an open connection. */
function neverConnected(error: unknown): boolean {
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return error.errors.every(neverConnected);
  const { syscall, code } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || syscall === 'getaddrinfo' || code === 'UND_ERR_CONNECT_TIMEOUT';
}

export interface PartnerCall<Body> {
  partner: PartnerName;
  path: string;
  /** Sent as a POST. Without it, the call is a GET. */
  body?: unknown;
  expect: z.ZodType<Body>;
  timeoutMs?: number;
}

export interface PartnerClient {
  timeoutMs: number;
  /** The secrets with which a partner may sign its notices. */
  noticeSecretsOf(partner: PartnerName): string[];
  /** Calls that got no usable reply since this node started. */
  failures: ReadonlyMap<PartnerName, number>;
  /** Never throws, and is never called inside a database transaction. */
  call<Body>(call: PartnerCall<Body>): Promise<PartnerReply<Body>>;
  hangUp(): Promise<void>;
}

export interface PartnerSettings {
  partners: Record<PartnerName, PartnerAccess>;
  partnerTimeoutMs?: number;
}

export function createPartnerClient(settings: PartnerSettings, log: Logger): PartnerClient {
  const timeoutMs = settings.partnerTimeoutMs ?? DEFAULT_TIMEOUT_MS;
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const failures = new Map(PARTNERS.map((partner) => [partner, 0]));

  async function exchange<Body>(
    { partner, path, body, expect }: PartnerCall<Body>,
    signal: EventEmitter,
  ): Promise<PartnerReply<Body>> {
    const { url, apiKey } = settings.partners[partner];
    const response = await request(url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      dispatcher,
      signal,
    });
    if (response.statusCode < 300) {
      return { outcome: 'answered', body: expect.parse(await response.body.json()) };
    }
    await response.body.dump();
    if (response.statusCode === 404) return { outcome: 'not_found' };
    if (response.statusCode === 409) return { outcome: 'duplicate' };
    throw Object.assign(new Error('Unexpected status'), { code: `HTTP_${response.statusCode}` });
  }

  return {
    timeoutMs,
    noticeSecretsOf: (partner) => settings.partners[partner].noticeSecrets,
    failures,
    async call(call) {
      // undici takes an emitter as its signal, and one costs far less than an AbortController.
      const deadline = new EventEmitter();
      const timer = setTimeout(() => deadline.emit('abort'), call.timeoutMs ?? timeoutMs);
      try {
        return await exchange(call, deadline);
      } catch (error) {
        // Only the kind of error: its message may quote a reply that holds a token or card number.
        const { name, code } = error as NodeJS.ErrnoException;
        log.warn({ partner: call.partner, error: name, code }, 'no usable reply from a partner');
        failures.set(call.partner, (failures.get(call.partner) ?? 0) + 1);
        return { outcome: neverConnected(error) ? 'unsent' : 'unknown' };
      } finally {
        clearTimeout(timer);
      }
    },
    hangUp: () => dispatcher.destroy(),
  };
}
