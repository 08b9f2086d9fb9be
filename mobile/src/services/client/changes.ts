// A lost reply is unknown, never failed. Each change carries a key, under which the server stores
// its reply, so a call ends as it really ended however long that takes to find out.
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { ReplyOf, RouteName } from '@money-transfer/core/routes';
import { v4 as uuid } from 'uuid';
import { useChangesStore } from '../../stores/changes';
import { useSessionStore } from '../../stores/session';
import { refreshUserData } from './cache';
import { changeName, isChange, outlivesRestart } from './change-kinds';
import { isOnline } from './connection';
import { failedWith, RequestFailure, wentUnanswered } from './failure';
import { exchange, type AnyCall } from './transport';
import {
  dropChange,
  hasOwnerLeft,
  isTooOld,
  readStoredChanges,
  storeChange,
  type SentChange,
} from './unansweredChanges';

const FIRST_WAIT_MS = 200;
const LONGEST_WAIT_MS = 3 * SECOND_MS;
const ASK_TIMEOUT_MS = 10 * SECOND_MS;
/** After this the user is told that there is no answer yet. */
const OVERDUE_MS = 5 * SECOND_MS;
/** Nothing is sent later than this, when the user may no longer want it. */
const RESEND_WITHIN_MS = 20 * SECOND_MS;
const MAX_RESENDS = 2;

/** For a change that is known not to have been made. */
const notMade = (code: string, message: string): RequestFailure =>
  new RequestFailure(409, { code, message });

const unconfirmed = (): RequestFailure =>
  new RequestFailure(500, {
    code: 'unconfirmed',
    message: 'We could not confirm this, and it may have gone through. Check before you try again.',
  });

const underWay = new Set<SentChange>();

const isOverdue = (change: SentChange): boolean =>
  useChangesStore.getState().overdue.some(({ key }) => key === change.key);

/** Our own failure may have come after the commit. A partner's comes before it. */
const isUnknown = (error: unknown): boolean =>
  wentUnanswered(error) && !failedWith(error, 'partner_unavailable');

const pause = (durationMs: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

function replay<Reply>(status: number, body: unknown): Reply {
  if (status < 300) return body as Reply;
  const failure = new RequestFailure(status, body);
  throw isUnknown(failure) ? unconfirmed() : failure;
}

/** Only asks. The server cancels a request that it has not seen, so "not received" is final. */
async function findOut<Reply>(change: SentChange): Promise<Reply> {
  for (let waitMs = FIRST_WAIT_MS; ; waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS)) {
    await pause(waitMs);
    if (!isOnline() && !hasOwnerLeft(change)) continue;
    if (hasOwnerLeft(change) || isTooOld(change)) throw unconfirmed();

    const call = { body: { idempotencyKey: change.key }, timeoutMs: ASK_TIMEOUT_MS };
    const outcome = await exchange('POST /requests/outcome', call).catch((error: unknown) => {
      if (wentUnanswered(error) || failedWith(error, 'too_fast')) return undefined;
      throw unconfirmed();
    });
    if (hasOwnerLeft(change) || outcome?.state === 'unknown') throw unconfirmed();
    if (outcome?.state === 'answered') return replay(outcome.status, outcome.body);
    if (outcome?.state === 'not_received') {
      throw notMade('not_received', 'It did not reach us, so nothing has changed. Try again.');
    }
  }
}

async function deliver<Reply>(change: SentChange, send: () => Promise<Reply>): Promise<Reply> {
  await storeChange(change);
  for (let resends = 0; resends <= MAX_RESENDS; resends += 1) {
    try {
      return await send();
    } catch (error) {
      if (!isUnknown(error) && resends === 0) throw error;
      // A resend may be refused before its key is read, which says nothing of the first send.
      if (!isUnknown(error)) break;
    }
    await pause(FIRST_WAIT_MS);
    const isLate = Date.now() - change.sentAtMs > RESEND_WITHIN_MS;
    if (isLate || !isOnline() || hasOwnerLeft(change)) break;
  }
  return findOut(change);
}

function finish(change: SentChange, failure?: RequestFailure): void {
  const { route } = change;
  const wasOverdue = isOverdue(change);
  const isNews = wasOverdue && !hasOwnerLeft(change);
  underWay.delete(change);
  dropChange(change);
  useChangesStore.setState(({ overdue, unshown }) => ({
    overdue: overdue.filter(({ key }) => key !== change.key),
    unshown: isNews ? [...unshown, { route, name: changeName(route), failure }] : unshown,
  }));
  // After the caller has shown the reply, which may be old by now.
  if (wasOverdue || isUnknown(failure)) setTimeout(() => refreshUserData());
}

/** Tells the user when `outcome` is overdue, and then how it ended, whatever screen they are on. */
async function follow<Reply>(
  change: SentChange,
  overdueInMs: number,
  outcome: () => Promise<Reply>,
): Promise<Reply> {
  const markOverdue = (): void =>
    useChangesStore.setState(({ overdue }) => ({
      overdue: [...overdue, { key: change.key, name: changeName(change.route) }],
    }));
  underWay.add(change);
  const timer = setTimeout(markOverdue, overdueInMs);
  try {
    const reply = await outcome().finally(() => clearTimeout(timer));
    finish(change);
    return reply;
  } catch (error) {
    finish(change, error instanceof RequestFailure ? error : unconfirmed());
    throw error;
  }
}

/** A second try could double the first, or be undone by it. A quick double tap is let through. */
function mustWait(route: RouteName, { params }: AnyCall): boolean {
  return [...underWay].some(
    (earlier) =>
      earlier.route === route &&
      JSON.stringify(earlier.params) === JSON.stringify(params) &&
      !hasOwnerLeft(earlier) &&
      (isOverdue(earlier) || outlivesRestart(route)),
  );
}

/** Calls any route through `send`. A change ends only when its outcome is known or cannot be. */
export async function untilKnown<Name extends RouteName>(
  route: Name,
  call: AnyCall,
  send: (call: AnyCall) => Promise<ReplyOf<Name>>,
): Promise<ReplyOf<Name>> {
  if (!isChange(route)) return send(call);
  if (mustWait(route, call)) {
    const message = `We are still waiting to hear of your last ${changeName(route)}, so we sent nothing new.`;
    throw notMade('still_waiting', message);
  }
  if (!isOnline())
    throw notMade('offline', 'You are offline, so nothing was sent. Connect, and try again.');

  const { phone } = useSessionStore.getState();
  const change = { key: uuid(), route, params: call.params, phone, sentAtMs: Date.now() };
  return follow(change, OVERDUE_MS, () =>
    deliver(change, () => send({ ...call, idempotencyKey: change.key })),
  );
}

/** Picks up what the app was waiting to hear when it was last closed. */
export async function resumeChanges(): Promise<void> {
  for (const change of await readStoredChanges()) {
    if ([...underWay].some(({ key }) => key === change.key)) continue;
    follow(change, 0, () => findOut(change)).catch(() => undefined);
  }
}
