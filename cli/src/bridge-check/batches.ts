import { randomUUID } from 'node:crypto';
import { BATCH_PATH, BatchLine, type BatchCall } from '@money-transfer/core/partners/batches';
import { wrongKey } from './access';
import { answerTo, isKeyRefusal, isSuccess, jsonIn, type Probe } from './probe';

export interface Expected extends BatchCall {
  what: string;
  isRight(status: number): boolean;
}

/** It names no recipient, so even a bridge that takes it can spend nothing. */
const emptyCall = (path: string): Expected => ({
  path,
  body: {},
  what: 'an empty request',
  isRight: (status) => status >= 400 && status !== 409,
});

/** Sends these among calls that cost nothing, and judges each by its own line. */
export async function tryBatch(
  { partner, ask, judge, skip }: Probe,
  more: Expected[] = [],
): Promise<void> {
  const unknownId: Expected = {
    path: `/orders/${randomUUID()}`,
    what: 'an id that we made up',
    isRight: (status) => status === 404,
  };
  const expected = [
    ...(partner === 'sms'
      ? [emptyCall('/messages'), emptyCall('/messages')]
      : [emptyCall('/orders'), unknownId]),
    ...more,
  ];
  const batch = { calls: expected.map(({ path, body }) => ({ path, body })) };
  const reply = await ask(BATCH_PATH, batch);
  if (!isSuccess(reply) && !reply.offersBatches) return skip('batches', 'It offers no batches.');
  if (!judge('batches', isSuccess(reply), `${answerTo(reply)}, though it offers batches.`)) return;

  const lines = reply.text
    .split('\n')
    .flatMap((line) => BatchLine.safeParse(jsonIn(line)).data ?? []);
  expected.forEach(({ what, isRight }, index) => {
    const statuses = lines.filter((line) => line.index === index).map(({ status }) => status);
    const isKept = statuses.length === 1 && statuses.every(isRight);
    judge('batches', isKept, `A batch answered ${statuses.join(' and ') || 'nothing'} to ${what}.`);
  });
  const stranger = await ask(BATCH_PATH, batch, wrongKey());
  judge('key', isKeyRefusal(stranger), `${answerTo(stranger)} with a wrong key.`);
}
