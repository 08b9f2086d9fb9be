// Whether our server can be reached. On a weak signal many calls are lost while others get through,
// so one lost call only starts a timer, and any answer stops it.
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { isUnlockedOffline, useSessionStore } from '../../stores/session';

const RECHECK_MS = 2_000;
const CHECK_TIMEOUT_MS = 10_000;
/** Long enough for three or four checks. */
const OFFLINE_AFTER_MS = 8_000;

let hasNetwork = true;
let isReachable = true;
let offlineTimer: ReturnType<typeof setTimeout> | undefined;

function publish(): void {
  // After an offline unlock nothing can be fetched until the server has seen the PIN.
  onlineManager.setOnline(isReachable && !isUnlockedOffline(useSessionStore.getState()));
}

function settle(reachable: boolean): void {
  clearTimeout(offlineTimer);
  offlineTimer = undefined;
  isReachable = reachable;
  publish();
}

function startOfflineTimer(): void {
  if (isReachable) offlineTimer ??= setTimeout(() => settle(false), OFFLINE_AFTER_MS);
}

/** The server answered. That may be old news, if the phone has lost its network since. */
export const noteAnswer = (): void => settle(hasNetwork);

/** A call went unanswered, so `/health` is asked. NetInfo keeps asking until it answers. */
export function noteNoAnswer(): void {
  // Starting a check cancels the one under way, so a run of lost calls must not keep restarting it.
  if (offlineTimer !== undefined || !isReachable) return;
  startOfflineTimer();
  void NetInfo.refresh();
}

NetInfo.configure({
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  // NetInfo's listeners get Android's own verdict, which is "unreachable" wherever Google is, and
  // hear nothing of a check that ends as the last one did.
  reachabilityTest: async ({ status }) => {
    if (status === 200) noteAnswer();
    return status === 200;
  },
  reachabilityShortTimeout: RECHECK_MS,
  reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
  // The phone having internet is not enough: it is our server that must answer.
  useNativeReachability: false,
});

onlineManager.setEventListener(() => {
  const stopWatchingSession = useSessionStore.subscribe(publish);
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) settle(false);
    else if (isInternetReachable === false) startOfflineTimer();
  });
  return () => {
    stopWatchingSession();
    stopWatchingNetwork();
  };
});

export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectionChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);
