import type { PartnerName } from '@money-transfer/core/partners/common';
import { Webhook } from 'standardwebhooks';
import { Agent, request } from 'undici';

export interface Notice {
  /** Stays the same over retries and repeats. */
  id: string;
  partner: PartnerName;
  body: object;
}

export interface Answer {
  status: number;
  text: string;
}

export interface Courier {
  /** Several servers take turns. */
  connect(serverUrls: string[]): void;
  /** One signed attempt. Undefined when no answer came in time. */
  post(notice: Notice, timeoutMs: number, path?: string): Promise<Answer | undefined>;
  close(): Promise<void>;
}

const CONNECTIONS_PER_SERVER = 128;

export function createCourier(noticeSecret: string): Courier {
  const signer = new Webhook(noticeSecret);
  const dispatcher = new Agent({ connections: CONNECTIONS_PER_SERVER });
  let servers: string[] = [];
  let turn = 0;

  return {
    connect(serverUrls) {
      servers = serverUrls;
    },
    async post({ id, partner, body }, timeoutMs, path = `/notices/${partner}`) {
      const server = servers[turn++ % servers.length];
      if (!server) return undefined;
      // The receiver checks a signature's age against real time, whatever clock the books keep.
      const signedAt = new Date();
      const payload = JSON.stringify(body);
      const headers = {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
        'webhook-signature': signer.sign(id, signedAt, payload),
      };
      try {
        const reply = await request(server + path, {
          dispatcher,
          method: 'POST',
          headers,
          body: payload,
          headersTimeout: timeoutMs,
          bodyTimeout: timeoutMs,
        });
        return { status: reply.statusCode, text: await reply.body.text() };
      } catch {
        return undefined;
      }
    },
    close: () => dispatcher.destroy(),
  };
}
