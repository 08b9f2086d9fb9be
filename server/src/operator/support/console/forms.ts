import type { Reading } from '@money-transfer/core/common/reading';
import type { FastifyReply } from 'fastify';
import { malformed, Refusal } from '../../../platform/http/refusal';
import { render } from './render';

export function readField<Value>(field: string, reading: Reading<Value>): Value {
  if (!reading.ok) throw malformed(reading.message, field);
  return reading.value;
}

/** Answers a refused form with the same page, what was typed and `it.problem`. */
export function showFormAgain(
  reply: FastifyReply,
  error: unknown,
  page: string,
  content: object,
): FastifyReply {
  if (!(error instanceof Refusal)) throw error;
  return render(reply.code(error.status), page, { ...content, problem: error.problem });
}
