import { Code } from '@money-transfer/core/common/api';
import { PARTNERS } from '@money-transfer/core/partners/common';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import type { Api } from '../../platform/http/api';
import { nestingProblem } from '../../platform/http/nesting';
import { malformed, Refusal } from '../../platform/http/refusal';
import type { MoneyDeps, MoneyFeature } from '../deps';
import { noticeExpiry, storeNotice } from './notice-store';
import { findHandler, receive } from './receive';
import { migrations } from './tables';

function readSigned(verifiers: Webhook[], bytes: Buffer, headers: object): unknown {
  for (const verifier of verifiers) {
    try {
      return verifier.verify(bytes, headers as Record<string, string>);
    } catch (error) {
      if (!(error instanceof WebhookVerificationError)) throw malformed('The notice is not JSON.');
    }
  }
  throw new Refusal(401, 'bad_signature', 'The notice is unsigned, stale or altered.');
}

function readAs<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body);
  if (error) throw malformed(z.prettifyError(error));
  return data;
}

// A partner speaks for every user from a few addresses, and a refused authorisation is a decline.
const NOTICES_PER_ADDRESS_A_MINUTE = 1_000_000;

const AnyNotice = z.object({ type: Code });

function receiveNotices(api: Api, deps: MoneyDeps): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  for (const partner of PARTNERS) {
    if (!deps.eventHandlers.some(({ from }) => from.includes(partner))) continue;
    const verifiers = deps.partners.noticeSecretsOf(partner).map((s) => new Webhook(s));

    api.post<{ Body: Buffer | undefined }>(
      `/notices/${partner}`,
      { schema: { hide: true }, config: { rateLimit: { max: NOTICES_PER_ADDRESS_A_MINUTE } } },
      async ({ body = Buffer.alloc(0), headers }) => {
        const signed = readSigned(verifiers, body, headers);
        const tooDeep = nestingProblem(signed);
        if (tooDeep) throw tooDeep;
        const { type } = readAs(AnyNotice, signed);
        const handler = findHandler(deps, partner, type);
        if (!handler) throw malformed('We take no notice of that type from this partner.', 'type');

        const event = readAs(handler.schema, signed);
        const id = readAs(Code, headers['webhook-id']);
        const [{ reply = {} }] = await Promise.all([
          receive(deps, { partner, source: 'notice', event }),
          storeNotice(deps, { partner, id, event }),
        ]);
        return reply;
      },
    );
  }
}

export const notices: MoneyFeature = {
  migrations,
  openRoutes: receiveNotices,
  jobs: [noticeExpiry],
};
