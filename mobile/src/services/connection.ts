import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { isUnlockedOffline, useSessionStore } from '../stores/session';

// Starting a check cancels the one under way, so a run of failed calls must not keep restarting it.
let isRechecking = false;

NetInfo.configure({
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => {
    isRechecking = false;
    return response.status === 200;
  },
  reachabilityShortTimeout: 3_000,
  // The phone having internet is not enough: it is our server that must answer.
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) => {
  let isReachable = true;
  // After an offline unlock nothing can be fetched until the server has seen the PIN.
  const publish = (): void =>
    setOnline(isReachable && !isUnlockedOffline(useSessionStore.getState()));

  const stopWatchingSession = useSessionStore.subscribe(publish);
  const stopWatchingNetwork = NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a check is under way.
    isReachable = isInternetReachable ?? isReachable;
    publish();
  });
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
