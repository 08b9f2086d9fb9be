import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { isUnlockedOffline, useSessionStore } from '../stores/session';

let isReachable = true;
// Starting a check cancels the one under way, so a run of failed calls must not keep restarting it.
let isRechecking = false;

function publish(reachable: boolean = isReachable): void {
  isReachable = reachable;
  // After an offline unlock nothing can be fetched until the server has seen the PIN.
  onlineManager.setOnline(isReachable && !isUnlockedOffline(useSessionStore.getState()));
}

NetInfo.configure({
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async ({ status }) => {
    isRechecking = false;
    // NetInfo hands on Android's own verdict, which is "unreachable" wherever Google is, and then
    // stays silent about a check that ends as the last one did.
    publish(status === 200);
    return isReachable;
  },
  reachabilityShortTimeout: 3_000,
  // The phone having internet is not enough: it is our server that must answer.
  useNativeReachability: false,
});

onlineManager.setEventListener(() => {
  const stopWatchingSession = useSessionStore.subscribe(() => publish());
  const stopWatchingNetwork = NetInfo.addEventListener(({ isInternetReachable }) =>
    // Null means that a check is under way.
    publish(isInternetReachable ?? isReachable),
  );
  return () => {
    stopWatchingSession();
    stopWatchingNetwork();
  };
});

export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectionChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

/** Asks `/health` now. If that goes unanswered, NetInfo keeps asking by itself. */
export function recheckConnection(): void {
  if (isRechecking) return;
  isRechecking = true;
  void NetInfo.refresh();
}
