import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isContention } from '../db/contention';
import { isOutage } from '../db/outage';
import { busy, malformed, Refusal } from './refusal';

export const BODY_LIMIT_BYTES = 32 * 1024;

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{ instancePath = '', message = '' } = {}] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || undefined;
    // Our own messages are whole sentences. zod's need the field's name to make sense.
    return malformed(message.endsWith('.') ? message : `${field ?? 'Request'}: ${message}.`, field);
  }
  if (error.statusCode === 413)
    return new Refusal(413, 'too_large', 'That request is too large. Send less at a time.');
  if (error.statusCode === 415) return malformed('Send the request as JSON.');
  if (error.statusCode && error.statusCode < 500)
    return malformed('We could not read that request.');
  if (error.statusCode === 503 || isOutage(error) || isContention(error)) return busy();
  return undefined;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    reply.code(500).send({
      code: 'server_error',
      message: 'Something went wrong on our side. Check whether it went through, then try again.',
    });
    return;
  }
  const { retryAfterSeconds } = refusal.problem;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(refusal.status).send(refusal.problem);
}
