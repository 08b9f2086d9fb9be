// Long polling, which the oldest browsers can do. Every answer shows that the line is alive, and
// every read checks the credential again.
import { hash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { WATCH_HOLD_MS } from '@money-transfer/core/stall/rules';
import type { FastifyReply } from 'fastify';
import { CHANGES_CHANNEL } from '../../outbox/changes';
import { ALERTS_CHANNEL } from '../../outbox/tables';
import type { Api } from '../../platform/http/api';
import type { Deps } from '../../platform/platform';

interface Watched<View> {
  userId: string;
  seen: string | undefined;
  /** Throws once the caller may no longer see it. */
  read: () => Promise<View>;
  /** The part of the view that its version stands for. */
  identify?: (view: View) => unknown;
}

/** Answers when the view is not the one that was seen, or without it when the hold is over. */
export type Watch = <View>(
  reply: FastifyReply,
  watched: Watched<View>,
) => Promise<{ version: string; now: string; view: View | null }>;

const versionOf = (content: unknown): string =>
  hash('sha256', JSON.stringify(content), 'base64url').slice(0, 16);

export async function startWatching(api: Api, deps: Deps<'listen' | 'clock'>): Promise<Watch> {
  const news = new EventEmitter().setMaxListeners(0);
  let isClosing = false;
  function tell(userId: string | null): void {
    for (const name of userId === null ? news.eventNames() : [userId]) news.emit(name);
  }
  await deps.listen(ALERTS_CHANNEL, tell);
  await deps.listen(CHANGES_CHANNEL, tell);
  api.addHook('preClose', async () => {
    isClosing = true;
    tell(null);
  });

  return async (reply, { userId, seen, read, identify = (view) => view }) => {
    let isOver = false;
    let onWake = (): void => undefined;
    const wake = (): void => onWake();
    function end(): void {
      isOver = true;
      wake();
    }
    const timer = setTimeout(end, WATCH_HOLD_MS);
    reply.raw.once('close', end);
    news.on(userId, wake);
    try {
      for (;;) {
        // Made before the read, so that news which comes during it is not missed.
        const woken = new Promise<void>((resolve) => (onWake = resolve));
        const view = await read();
        const version = versionOf(identify(view));
        if (version === seen && !isOver && !isClosing) await woken;
        if (version !== seen || isOver || isClosing) {
          if (isClosing) reply.header('connection', 'close');
          const now = deps.clock.now().toISOString();
          return { version, now, view: version === seen ? null : view };
        }
      }
    } finally {
      clearTimeout(timer);
      news.off(userId, wake);
    }
  };
}
