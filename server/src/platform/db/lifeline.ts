import type { Duplex } from 'node:stream';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { DatabaseUnavailable } from './outage';

const TICK_MS = 250;

interface Wait {
  deadlineMs: number;
  waitedMs: number;
  reject(cause: DatabaseUnavailable): void;
}

/** Connections that fail together. When one goes silent, the others are not worth waiting for. */
export interface Lifeline {
  /** Resolves, with the first cause, once the line is cut. */
  lost: Promise<DatabaseUnavailable>;
  /** The socket ends when the line is cut. */
  hold<Socket extends Duplex>(socket: Socket): Socket;
  /** Fails when the line is cut, and cuts it if the answer is late. */
  guard<Answer>(answer: Promise<Answer>, deadlineMs?: number): Promise<Answer>;
  cut(cause: DatabaseUnavailable): void;
}

export function createLifeline(): Lifeline {
  const sockets = new Set<Duplex>();
  const waits = new Set<Wait>();
  let cutBy: DatabaseUnavailable | undefined;
  let announce: (cause: DatabaseUnavailable) => void;
  const lost = new Promise<DatabaseUnavailable>((resolve) => (announce = resolve));

  // Ticks are counted, not time, so a pause of this process is not taken for the database's.
  const ticker = setInterval(() => {
    for (const wait of waits) {
      wait.waitedMs += TICK_MS;
      if (wait.waitedMs <= wait.deadlineMs) continue;
      const seconds = wait.deadlineMs / SECOND_MS;
      return cut(new DatabaseUnavailable(`The database gave no answer in ${seconds} s.`));
    }
  }, TICK_MS);

  function cut(cause: DatabaseUnavailable): void {
    cutBy ??= cause;
    clearInterval(ticker);
    announce(cutBy);
    for (const wait of waits) wait.reject(cutBy);
    waits.clear();
    for (const socket of sockets) socket.destroy();
  }

  return {
    lost,
    cut,
    hold(socket) {
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
    guard: (answer, deadlineMs = Infinity) =>
      new Promise((resolve, reject) => {
        const wait = { deadlineMs, waitedMs: 0, reject };
        if (cutBy) reject(cutBy);
        else waits.add(wait);
        answer.then(resolve, reject).finally(() => waits.delete(wait));
      }),
  };
}
