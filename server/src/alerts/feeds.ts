// The feeds open on this node. A notification only says whose turn it is: alerts are always read
// from the table by position, so a missed or repeated one costs nothing.
import type { ServerResponse } from 'node:http';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { batched } from '../platform/batched';
import { isOutage } from '../platform/db/outage';
import type { Deps } from '../platform/platform';
import { nextEvents, type FeedCursor } from './feed-events';
import type { InWave } from './waves';

const HEARTBEAT_MS = 25 * SECOND_MS;
const RETRY_MS = 2 * SECOND_MS;
const MAX_UNSENT_BYTES = 64 * 1024;
const MAX_FEEDS_PER_SESSION = 4;

type FeedDeps = Deps<'db' | 'log'> & { inWave: InWave };

export interface Feed extends FeedCursor {
  userId: string;
  response: ServerResponse;
  /** The user's records may have changed since its last event. */
  changed: boolean;
}

export interface Feeds {
  /** Resolves once it has tried to send the first event. */
  open(feed: Feed): Promise<void>;
  /** Sends a user's feeds what is new to them, or every feed if the user is not known. */
  refresh(userId: string | null, changed?: boolean): void;
  close(): void;
}

/** A client that has stopped reading is dropped. It loses nothing, since it resumes by position. */
function write({ response }: Feed, text: string, onSent?: () => void): void {
  if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
  else response.write(text, onSent);
}

// Batches run one at a time, so no two ever read from the same position of a feed.
const sendEvents = batched<Feed, void, FeedDeps>(async (deps, asked) => {
  const feeds = [...new Set(asked)];
  const events = await nextEvents(deps.db, feeds);
  feeds.forEach((feed, index) => {
    const event = events[index];
    if (!event) return void feed.response.destroy();
    feed.position = event.position;
    event.changed = feed.changed;
    feed.changed = false;
    const onSent = event.hasMore ? (): void => void catchUp(deps, feed) : undefined;
    write(feed, `id: ${event.position}\ndata: ${JSON.stringify(event)}\n\n`, onSent);
  });
});

const queued = new WeakSet<Feed>();

/** For what befalls every feed together. A feed with a new alert goes ahead of these. */
function catchUpInWave(deps: FeedDeps, feed: Feed): void {
  if (queued.has(feed)) return;
  queued.add(feed);
  void deps.inWave(() => {
    queued.delete(feed);
    return catchUp(deps, feed);
  });
}

const retrying = new WeakSet<Feed>();

function retryLater(deps: FeedDeps, feed: Feed): void {
  if (retrying.has(feed)) return;
  retrying.add(feed);
  setTimeout(() => {
    retrying.delete(feed);
    catchUpInWave(deps, feed);
  }, RETRY_MS).unref();
}

async function catchUp(deps: FeedDeps, feed: Feed): Promise<void> {
  if (feed.response.destroyed) return;
  await sendEvents(deps, feed).catch((err: unknown) => {
    // Dropped, every phone would come back at once, to a node that cannot answer.
    if (isOutage(err)) return retryLater(deps, feed);
    deps.log.warn({ err }, 'alert feed dropped');
    feed.response.destroy();
  });
}

export function createFeeds(deps: FeedDeps): Feeds {
  const byUser = new Map<string, Feed[]>();
  const all = (): Feed[] => [...byUser.values()].flat();
  let stalled = new Set<Feed>();
  let closed = false;

  const heartbeat = setInterval(() => {
    const waiting = all().filter(({ response }) => response.writableLength > 0);
    for (const feed of waiting) if (stalled.has(feed)) feed.response.destroy();
    stalled = new Set(waiting);
    for (const feed of all()) void deps.inWave(() => write(feed, ':\n\n'));
  }, HEARTBEAT_MS).unref();

  function forget(feed: Feed): void {
    const rest = byUser.get(feed.userId)?.filter((other) => other !== feed) ?? [];
    if (rest.length > 0) byUser.set(feed.userId, rest);
    else byUser.delete(feed.userId);
  }

  return {
    async open(feed) {
      const { userId, sessionId, response } = feed;
      if (closed || response.destroyed) return void response.destroy();
      const feeds = [...(byUser.get(userId) ?? []), feed];
      byUser.set(userId, feeds);
      response.once('close', () => forget(feed));
      // A phone that changes network leaves its old connections behind, unclosed.
      const own = feeds.filter((other) => other.sessionId === sessionId);
      for (const old of own.slice(0, -MAX_FEEDS_PER_SESSION)) old.response.destroy();

      response.writeHead(200, {
        'content-type': 'text/event-stream',
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
      });
      await catchUp(deps, feed);
    },
    refresh(userId, changed = false) {
      for (const feed of userId === null ? all() : (byUser.get(userId) ?? [])) {
        feed.changed ||= changed;
        if (userId === null) catchUpInWave(deps, feed);
        else void catchUp(deps, feed);
      }
    },
    close() {
      closed = true;
      clearInterval(heartbeat);
      for (const { response } of all()) response.destroy();
    },
  };
}
