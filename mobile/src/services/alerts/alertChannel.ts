import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { BUILD_SETTINGS } from '../../platform/buildSettings';
import { LOCAL_TOKEN_KIND, showInFront } from '../../platform/notifications';
import { onPushTokenChange, readPushToken, revokePushToken } from '../../platform/pushToken';
import { useAlertsStore } from '../../stores/alerts';
import { isOnCounter } from '../../stores/shop';
import { useAppearanceStore } from '../../theme/appearance';
import { announce, type Banner } from './alertAnnouncer';
import { acknowledge } from './alertFeed';
import { followAlerts } from './alertBatches';
import { refreshPermission } from './alertPermission';
import { removePushToken, savePushToken } from './alerts';
import { DEVICE_KEY_PREFIX } from '../auth/vault';

const REMEMBERED_PUSHES = 20;
const LOCAL_TOKEN_KEY = `${DEVICE_KEY_PREFIX}alert-token`;

/** `news` means that screens are out of date. `banner` is an alert that only the app can show. */
export type AlertEvent = { kind: 'news' } | ({ kind: 'banner' } & Banner);

export interface AlertChannel {
  /** Tells the server how to reach this phone or, without permission, that it must send SMS. */
  registerToken(): Promise<void>;
  /** Shows each alert once, and tells `handler`, until the returned function is called. */
  onAlert(handler: (arrival: AlertEvent) => void): () => void;
  /** Runs at sign-out, which the server may not have heard of yet. */
  release(): Promise<void>;
}

/** The server words a push, so it has to know that this phone hides its balance. */
const saveToken = (token: PushTokenRequest): Promise<unknown> =>
  savePushToken({ ...token, hideBalance: useAppearanceStore.getState().balanceHidden });

async function register(readToken: () => Promise<PushTokenRequest>): Promise<void> {
  const allowed = (await refreshPermission()) === 'granted';
  // A phone without Google's services gives no token, and is better off with SMS at once.
  const token = allowed ? await readToken().catch(() => undefined) : undefined;
  await (token ? saveToken(token) : removePushToken());
}

/** One for the phone, whoever signs in, so that registering it takes it from the last user. */
async function readLocalToken(): Promise<PushTokenRequest> {
  const token = (await AsyncStorage.getItem(LOCAL_TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(LOCAL_TOKEN_KEY, token);
  return { token, kind: LOCAL_TOKEN_KIND };
}

const stopAll =
  (...stops: (() => void)[]) =>
  (): void =>
    stops.forEach((stop) => stop());

/** The live feed, shown as local notifications. It needs no outside service. */
export const localChannel: AlertChannel = {
  registerToken: () => register(readLocalToken),
  onAlert: (handler) =>
    stopAll(
      showInFront(() => false),
      followAlerts((news) => {
        handler({ kind: 'news' });
        void announce(news, (banner) => handler({ kind: 'banner', ...banner }));
      }),
    ),
  release: async () => undefined,
};

/** The operator's push gateway, beside the feed. Whichever brings an alert first shows it. */
export const gatewayChannel: AlertChannel = {
  registerToken: () => register(readPushToken),

  onAlert(handler) {
    const shownIds = new Set<string>();
    const isFirstSight = (alertId: string): boolean =>
      !shownIds.has(alertId) && !!shownIds.add(alertId);

    return stopAll(
      // Behind the lock this is refused, and the next unlock registers the token instead.
      onPushTokenChange((token) => void saveToken(token).catch(() => undefined)),
      showInFront((alertId) => {
        useAlertsStore.setState(({ pushedIds }) => ({
          pushedIds: [alertId, ...pushedIds].slice(0, REMEMBERED_PUSHES),
        }));
        // On a counter it is left to the feed, which knows money in from the rest.
        if (isOnCounter() || !isFirstSight(alertId)) return false;
        handler({ kind: 'news' });
        void acknowledge([alertId]);
        return true;
      }),
      followAlerts((news) => {
        handler({ kind: 'news' });
        // While the app is away, the system shows pushes without asking it.
        if (AppState.currentState === 'background') return;
        const alerts = news.alerts.filter(({ id, delivery: { push } }) => {
          const wasPushed = push?.outcome === 'delivered' || push?.outcome === 'accepted';
          return !wasPushed && isFirstSight(id);
        });
        void announce({ ...news, alerts }, (banner) => handler({ kind: 'banner', ...banner }));
      }),
    );
  },

  release: revokePushToken,
};

export const alertChannel: AlertChannel =
  BUILD_SETTINGS.alertChannel === 'gateway' && Platform.OS !== 'web'
    ? gatewayChannel
    : localChannel;
