// The live connection to the server. It has its own credential, so it runs on behind the lock.
import type { FeedEvent } from '@money-transfer/core/alerts/api/alerts';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { useSessionStore } from '../../stores/session';
import { onConnectionChange } from '../client/connection';
import { failedWith, RequestFailure } from '../client/failure';
import { endSession } from '../auth/session';
import { feedApi } from '../client/publicApi';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;
/** The server sends a heartbeat every 25 seconds, so a line this quiet is dead. */
const DEAD_LINE_MS = 60_000;
const MAX_ACKNOWLEDGED = 100;

export async function acknowledge(alertIds: string[]): Promise<void> {
  const body = { alertIds: alertIds.slice(-MAX_ACKNOWLEDGED) };
  // If it is lost, the worst that follows is an SMS.
  await feedApi('POST /alerts/acknowledgements', { body }).catch(() => undefined);
}

async function listen(
  feedToken: string,
  after: number | undefined,
  line: AbortController,
  onEvent: (event: FeedEvent) => void,
): Promise<void> {
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => line.abort(), DEAD_LINE_MS);
  let watchdog = watch();
  try {
    const query = after === undefined ? '' : `?after=${after}`;
    const response = await fetch(`${SERVER_ADDRESS}/alerts/feed${query}`, {
      headers: { Authorization: `Bearer ${feedToken}`, Accept: 'text/event-stream' },
      signal: line.signal,
    });
    if (!response.ok || !response.body)
      throw new RequestFailure(response.status, await response.json());

    const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as FeedEvent) });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (
      let chunk = await reader.read();
      !chunk.done && !line.signal.aborted;
      chunk = await reader.read()
    ) {
      clearTimeout(watchdog);
      watchdog = watch();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    line.abort();
  }
}

/** Gives each event once and in order, from `position` on, whatever happens to the connection. */
export function followFeed(
  feedToken: string,
  position: number | undefined,
  onEvent: (event: FeedEvent) => void,
): () => void {
  let line: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;

  function hangUp(): void {
    clearTimeout(retry);
    line?.abort();
    line = undefined;
  }

  async function connect(): Promise<void> {
    hangUp();
    const own = (line = new AbortController());
    const failure: unknown = await listen(feedToken, position, own, (event) => {
      waitMs = FIRST_WAIT_MS;
      position = event.position;
      onEvent(event);
    }).catch((error: unknown) => error);

    if (line !== own || useSessionStore.getState().feedToken !== feedToken) return;
    if (failure instanceof RequestFailure && failedWith(failure, 'signed_out'))
      return endSession(failure.message);
    // The jitter keeps every phone from returning at once after an outage.
    retry = setTimeout(() => void connect(), waitMs * (0.5 + Math.random() / 2));
    waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
  }

  // A line that was open in the background, or on another network, may have died in silence.
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void connect(),
  );
  const stopWatchingNetwork = onConnectionChange((online) => online && void connect());
  void connect();

  return () => {
    appState.remove();
    stopWatchingNetwork();
    hangUp();
  };
}
