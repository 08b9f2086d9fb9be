import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import * as Notifications from 'expo-notifications';

const asRequest = ({ type, data }: Notifications.DevicePushToken): PushTokenRequest => ({
  token: String(data),
  kind: type === 'ios' ? 'apns' : 'fcm',
});

/** Apple's or Google's own token. No other service is contacted for it. */
export const readPushToken = async (): Promise<PushTokenRequest> =>
  asRequest(await Notifications.getDevicePushTokenAsync());

export function onPushTokenChange(handler: (token: PushTokenRequest) => void): () => void {
  const subscription = Notifications.addPushTokenListener((token) => handler(asRequest(token)));
  return () => subscription.remove();
}

export const revokePushToken = (): Promise<void> => Notifications.unregisterForNotificationsAsync();
