import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { BATCH_HEADER } from '@money-transfer/core/partners/batches';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { retryAfterMs } from '@money-transfer/server/platform/partners/retry-after';
import type { z } from 'zod';
import type { Findings } from './rules';

export interface Reply {
  /** Such as `GET /banks`. */
  call: string;
  /** 0 when no answer came. */
  status: number;
  /** Undefined when it is not JSON. */
  body: unknown;
  text: string;
  offersBatches: boolean;
}

export interface Probe extends Findings {
  partner: PartnerName;
  /** A POST when it has a body. With a key of null, it sends none. */
  ask(path: string, body?: object, key?: string | null): Promise<Reply>;
  /** Judges that the call was answered, and in this shape. */
  read<Body>(reply: Reply, schema: z.ZodType<Body>): Body | undefined;
}

/** As long as a node waits. */
const TIMEOUT_MS = 20 * SECOND_MS;
const MAX_THROTTLED_TRIES = 5;

export const isSuccess = ({ status }: Reply): boolean => status >= 200 && status < 300;
export const isKeyRefusal = ({ status }: Reply): boolean => status === 401 || status === 403;

export const answerTo = ({ call, status }: Reply): string =>
  status === 0 ? `${call} got no answer` : `${call} answered ${status}`;

export function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createProbe(
  partner: PartnerName,
  access: { url: string; apiKey: string },
  findings: Findings,
): Probe {
  async function ask(
    path: string,
    body?: object,
    key: string | null = access.apiKey,
  ): Promise<Reply> {
    const method = body ? 'POST' : 'GET';
    const call = `${method} ${path.replace(/\?.*/, '').replace(/[\da-f-]{36}/, '{id}')}`;
    for (let tries = 1; ; tries++) {
      const response = await fetch(access.url + path, {
        method,
        headers: {
          'content-type': 'application/json',
          ...(key && { authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify(body),
        // A node follows none.
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => undefined);
      const text = (await response?.text().catch(() => undefined)) ?? '';
      const offersBatches = Number(response?.headers.get(BATCH_HEADER)) > 1;
      const reply = {
        call,
        status: response?.status ?? 0,
        body: jsonIn(text),
        text,
        offersBatches,
      };
      if (response?.status !== 429 || tries === MAX_THROTTLED_TRIES) return reply;
      const waitMs = retryAfterMs(Object.fromEntries(response.headers), Date.now()) ?? SECOND_MS;
      await sleep(Math.min(waitMs, TIMEOUT_MS));
    }
  }

  return {
    ...findings,
    partner,
    ask,
    read(reply, schema) {
      if (!findings.judge('answers', isSuccess(reply), `${answerTo(reply)}.`)) return undefined;
      const { data, error } = schema.safeParse(reply.body);
      // Fields are named and values are not, since one may be a token or a card's number.
      const [issue] = error?.issues ?? [];
      const fault =
        reply.body === undefined
          ? 'is not JSON'
          : `has a bad ${issue?.path.join('.') || 'body'}: ${issue?.message}`;
      findings.judge('schemas', !error, `The reply to ${reply.call} ${fault.replace(/\.$/, '')}.`);
      return data;
    },
  };
}
