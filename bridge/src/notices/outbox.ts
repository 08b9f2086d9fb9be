import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { Kit } from '../kit';
import type { StatementBook } from '../statement';
import type { Courier } from './courier';
import { lineKeyOf, type CheckedNotice } from './kinds';
import { ATTEMPT_TIMEOUT_MS, isAcknowledgement, isFinal, untilAnswered } from './retries';

/** Lists a notice on the statement, and sends it unless told not to. */
export type Post = (notice: CheckedNotice, send?: 'always' | 'if_new' | 'never') => void;

export interface Outbox {
  /** A change whose notices are saved in its commit, and leave after it. */
  change<Result>(work: (post: Post) => Result): Promise<Result>;
}

/** The rest wait on the disk. It leaves connections free for card authorisations. */
const MAX_NOTICES_IN_HAND = 64;

export function openOutbox(
  { partner, store, timers, log, inBackground }: Kit,
  statement: StatementBook,
  courier: Courier | undefined,
): Outbox {
  const waiting = store.table<CheckedNotice>('outbox');
  const inTurn = pLimit(MAX_NOTICES_IN_HAND);

  async function deliver(id: string): Promise<void> {
    const body = waiting.get(id);
    if (!body || !courier) return;
    const about = { notice: id, type: body.type };
    const answer = await untilAnswered(timers, async (isFirst) => {
      const reply = await courier.post({ id, partner, body }, ATTEMPT_TIMEOUT_MS);
      const status = reply?.status;
      if (isFirst && !isFinal(reply))
        log.warn({ ...about, status }, 'a notice was not taken, and will be sent again');
      return reply;
    });
    if (!isAcknowledgement(answer))
      log.error({ ...about, answer }, 'the wallet refused a notice for good');
    await store.change(() => waiting.remove(id));
  }

  const send = (id: string): void => inBackground('sending a notice', () => inTurn(deliver, id));
  waiting.keys().forEach(send);

  return {
    async change(work) {
      const ids: string[] = [];
      const result = await store.change(() =>
        work((notice, sending = 'always') => {
          const key = lineKeyOf(notice);
          const isNew = key === undefined || statement.record(key, notice);
          if (!courier || sending === 'never' || (sending === 'if_new' && !isNew)) return;
          const id = randomUUID();
          waiting.put(id, notice);
          ids.push(id);
        }),
      );
      ids.forEach(send);
      return result;
    },
  };
}
