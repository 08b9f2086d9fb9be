import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { isUnlockedOffline, useSessionStore } from '../stores/session';

NetInfo.configure({
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.status === 200,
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

/** Asks `/health` now rather than at its next turn. */
export const recheckConnection = (): void => void NetInfo.refresh();
