import type { Page } from '@money-transfer/core/common/api';
import { PARTNERS } from '@money-transfer/core/partners/common';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Thrown from a route, it answers `{ code, message }` with this status. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const outage = (): Refusal => new Refusal(503, 'unavailable', 'The partner is down.');

export const listOf = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const BODY_LIMIT_BYTES = 64 * 1024;
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
const PARTNER_ROUTE = new RegExp(`^/(${PARTNERS.join('|')})/`);

/** The controls need no password, so no other site in the same browser may reach them. */
function refusalOf({ headers, routeOptions }: FastifyRequest, apiKey: string): Refusal | undefined {
  const { host = '', origin = `http://${host}`, authorization } = headers;
  if (!LOOPBACK_HOST.test(host) || origin !== `http://${host}`) {
    return new Refusal(403, 'foreign_request', 'The sandbox answers only this computer.');
  }
  if (PARTNER_ROUTE.test(routeOptions.url ?? '') && authorization !== `Bearer ${apiKey}`) {
    return new Refusal(401, 'wrong_api_key', 'The API key is wrong.');
  }
  return undefined;
}

export function createApp(apiKey: string): App {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.addHook('onRequest', (request, _reply, done) => done(refusalOf(request, apiKey)));
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const [issue] = error.validation ?? [];
    const field = issue?.instancePath.slice(1).replaceAll('/', '.');
    return reply
      .code(error.statusCode ?? 500)
      .send(
        issue
          ? { code: 'malformed', message: issue.message, field }
          : { code: error.code, message: error.message },
      );
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
