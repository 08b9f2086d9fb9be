// `POST /batch`, for a bridge and for the sandbox. Each call goes to the code that serves it alone.
import { setImmediate as endOfTurn } from 'node:timers/promises';
import { Id } from '@money-transfer/core/common/api';
import {
  BATCH_HEADER,
  BATCH_PATH,
  BatchRequest,
  MAX_BATCH_CALLS,
  type BatchCall,
  type BatchLine,
} from '@money-transfer/core/partners/batches';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import { Refusal, type App } from './http';

const BODY_LIMIT_BYTES = 256 * 1024;

/** Gives the reply's body, or throws its refusal. For undefined, the reply has no line. */
export type BatchAnswer = (call: BatchCall) => unknown;

export const offerBatches = (reply: FastifyReply): void =>
  void reply.raw.setHeader(BATCH_HEADER, MAX_BATCH_CALLS);

function checked<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refusal(400, 'malformed', error.issues[0]?.message ?? 'It cannot be read.');
  return data;
}

const notInBatches = (): Refusal => new Refusal(400, 'malformed', 'A batch cannot hold that call.');

export const answerOrders =
  <Order>(
    schema: z.ZodType<Order>,
    desk: { take(order: Order): unknown; report(id: string): unknown },
  ): BatchAnswer =>
  ({ path, body }) => {
    if (path === '/orders') return desk.take(checked(schema, body));
    if (path.startsWith('/orders/')) return desk.report(checked(Id, path.slice('/orders/'.length)));
    throw notInBatches();
  };

export const answerTexts =
  <Sms>(schema: z.ZodType<Sms>, send: (sms: Sms) => unknown): BatchAnswer =>
  ({ path, body }) => {
    if (path === '/messages') return send(checked(schema, body));
    throw notInBatches();
  };

async function lineOf(
  answer: BatchAnswer,
  call: BatchCall,
  index: number,
): Promise<BatchLine | undefined> {
  try {
    const body = await answer(call);
    return body === undefined ? undefined : { index, status: 200, body };
  } catch (error) {
    if (!(error instanceof Refusal)) return { index, status: 500 };
    const { statusCode: status, code, message, retryAfterSeconds } = error;
    return { index, status, body: { code, message }, retryAfterSeconds };
  }
}

export function serveBatches(app: App, answer: BatchAnswer, prefix = ''): void {
  const options = { bodyLimit: BODY_LIMIT_BYTES, schema: { body: BatchRequest } };
  app.post(prefix + BATCH_PATH, options, async ({ body: { calls } }, reply) => {
    const { raw } = reply.hijack();
    raw.writeHead(200, { 'content-type': 'application/x-ndjson', 'x-accel-buffering': 'no' });
    let unwritten = '';
    let writing: Promise<void> | undefined;

    /** Calls that end together are written together. */
    async function write(): Promise<void> {
      await endOfTurn();
      if (unwritten) raw.write(unwritten);
      [unwritten, writing] = ['', undefined];
    }

    await Promise.all(
      calls.map(async (call, index) => {
        const line = await lineOf(answer, call, index);
        if (!line) return;
        unwritten += `${JSON.stringify(line)}\n`;
        writing ??= write();
      }),
    );
    raw.end(unwritten);
    unwritten = '';
  });
}
