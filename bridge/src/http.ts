// How a partner answers, whether it is a bridge or the sandbox.
import { createHash, timingSafeEqual } from 'node:crypto';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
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
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const outage = (retryAfterSeconds?: number): Refusal =>
  new Refusal(503, 'unavailable', 'The partner is down.', retryAfterSeconds);
export const duplicateId = (): Refusal =>
  new Refusal(409, 'duplicate_id', 'That id was used before.');
export const noSuchOrder = (): Refusal => new Refusal(404, 'not_found', 'There is no such order.');

const digestOf = (text: string): Buffer => createHash('sha256').update(text).digest();

/** Takes as long wherever the two differ. */
export function matcherOf(secret: string): (given?: string) => boolean {
  const digest = digestOf(secret);
  return (given = '') => timingSafeEqual(digestOf(given), digest);
}

/** Gives the refusal that an Authorization header earns, if any. */
export function bearerCheck(...apiKeys: string[]): (authorization?: string) => Refusal | undefined {
  const matchers = apiKeys.map((key) => matcherOf(`Bearer ${key}`));
  return (authorization) =>
    matchers.some((matches) => matches(authorization))
      ? undefined
      : new Refusal(401, 'wrong_api_key', 'The API key is wrong.');
}

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export function createPartnerApp(): App {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const [issue] = error.validation ?? [];
    const field = issue?.instancePath.slice(1).replaceAll('/', '.');
    if (error instanceof Refusal && error.retryAfterSeconds !== undefined) {
      reply.header('retry-after', Math.ceil(error.retryAfterSeconds));
    }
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
