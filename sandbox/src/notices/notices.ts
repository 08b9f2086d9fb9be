import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Answer, Courier, Notice } from '@money-transfer/bridge/notices/courier';
import {
  ATTEMPT_TIMEOUT_MS,
  isAcknowledgement,
  untilAnswered,
} from '@money-transfer/bridge/notices/retries';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { Refusal } from '../http';
import type { Store } from '../store/store';
import type { Timers } from '@money-transfer/bridge/timers';

/** The delay of each copy to send, in ms: `[]` drops a notice, and `[0, 50]` repeats it. */
export type NoticeInterceptor = (notice: Notice) => number[];

export interface Notices {
  /** Saves a notice and retries it, over restarts too, until the server acknowledges it. */
  post(partner: PartnerName, body: object): void;
  /** For controls: like `post`, but waits for the acknowledgement and throws without one. */
  deliver(partner: PartnerName, body: object): Promise<void>;
  /** One signed question, never retried. Gives the server's JSON, or undefined without a 2xx. */
  ask(partner: PartnerName, body: object, timeoutMs: number, path?: string): Promise<unknown>;
  /** Resolves when no notice is waiting to be acknowledged. */
  drained(): Promise<void>;
}

const CONTROL_PATIENCE_MS = 25 * SECOND_MS;

interface Parts {
  courier: Courier;
  store: Store;
  timers: Timers;
  intercept?: NoticeInterceptor;
}

export function startNotices({ courier, store, timers, intercept = () => [0] }: Parts): Notices {
  const outbox = store.map<Notice>('outbox');
  const answers = new EventEmitter().setMaxListeners(0);
  let waitingCount = 0;

  async function carry(key: string, notice: Notice): Promise<void> {
    const answer = await untilAnswered(timers, async () =>
      (await store.saved()) ? courier.post(notice, ATTEMPT_TIMEOUT_MS) : undefined,
    );
    outbox.delete(key);
    answers.emit(notice.id, answer);
    if (--waitingCount === 0) answers.emit('drained');
  }

  function send(key: string, delayMs: number): void {
    const notice = outbox.get(key);
    if (!notice) return;
    waitingCount++;
    const start = (): void => void carry(key, notice);
    if (delayMs > 0) timers.after(delayMs, start);
    else start();
  }

  /** Gives the notice's id, unless it was dropped. */
  function post(partner: PartnerName, body: object): string | undefined {
    const notice = { id: randomUUID(), partner, body };
    const delaysMs = intercept(notice);
    delaysMs.forEach((delayMs, copy) => {
      outbox.set(`${notice.id}/${copy}`, notice);
      send(`${notice.id}/${copy}`, delayMs);
    });
    return delaysMs.length > 0 ? notice.id : undefined;
  }

  for (const key of outbox.keys()) send(key, 0);

  return {
    post,
    async deliver(partner, body) {
      const id = post(partner, body);
      if (!id) return;
      const signal = AbortSignal.timeout(CONTROL_PATIENCE_MS);
      const [answer] = (await once(answers, id, { signal }).catch(() => [])) as [Answer?];
      if (!answer) {
        throw new Refusal(504, 'unacknowledged', 'The server has not answered. We keep trying.');
      }
      if (!isAcknowledgement(answer)) {
        throw new Refusal(502, 'notice_refused', `The server refused the notice: ${answer.text}`);
      }
    },
    async ask(partner, body, timeoutMs, path) {
      const notice = { id: randomUUID(), partner, body };
      if (intercept(notice).length === 0) return undefined;
      const answer = await courier.post(notice, timeoutMs, path);
      return answer && isAcknowledgement(answer) ? (JSON.parse(answer.text) as unknown) : undefined;
    },
    async drained() {
      if (waitingCount > 0) await once(answers, 'drained');
    },
  };
}
