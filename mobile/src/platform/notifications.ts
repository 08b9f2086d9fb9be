import {
  soundOf,
  type AndroidChannel,
  type NotificationContent,
} from '@money-transfer/core/alerts/rules';
import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { leaveForSystemPrompt } from './systemPrompt';

/** Tells the server that this device shows the feed's alerts itself. */
export const LOCAL_TOKEN_KIND: PushTokenRequest['kind'] = 'local';

export const openNotificationSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();

const CHANNELS: Record<AndroidChannel, { name: string; description: string }> = {
  'money-in': { name: 'Money in', description: 'Money that reaches your wallet' },
  'money-out': { name: 'Money out', description: 'Payments, refunds and card activity' },
  security: { name: 'Security', description: 'New devices, changed PINs and locks' },
  updates: { name: 'Reminders and support', description: 'Low balance, reminders and replies' },
};

/** Android shows neither its permission prompt nor a notification until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { AndroidImportance, AndroidNotificationVisibility } = Notifications;
  for (const [id, words] of Object.entries(CHANNELS)) {
    const sound = soundOf(id as AndroidChannel);
    await Notifications.setNotificationChannelAsync(id, {
      ...words,
      // A `sound` that is present and empty would silence the channel.
      ...(sound && { sound }),
      importance: id === 'updates' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    });
  }
}

export async function readPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  await createChannels();
  return Notifications.getPermissionsAsync();
}

export async function requestPermission(): Promise<void> {
  await createChannels();
  await leaveForSystemPrompt(() => Notifications.requestPermissionsAsync());
}

async function isMuted(channelId: AndroidChannel): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** False when the user would not see it. `hasSound` is asked only of one that is shown. */
export async function showNotification(
  { androidChannel, ...content }: NotificationContent,
  hasSound: () => boolean,
): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted || (await isMuted(androidChannel))) return false;
  await Notifications.scheduleNotificationAsync({
    // A second notification under one identifier replaces the first.
    identifier: content.data.alertId ?? 'summary',
    content: { ...content, sound: hasSound() && (soundOf(androidChannel) ?? true) },
    trigger: Platform.OS === 'android' ? { channelId: androidChannel } : null,
  });
  return true;
}

function alertIdOf({ request }: Notifications.Notification): string | undefined {
  const { content, trigger } = request;
  // On iOS a push's `data` is only what Expo's own service puts under `body`.
  const payload = trigger !== null && 'payload' in trigger ? trigger.payload : undefined;
  const alertId = content.data?.alertId ?? payload?.alertId;
  return typeof alertId === 'string' ? alertId : undefined;
}

const isPush = ({ request: { trigger } }: Notifications.Notification): boolean =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

/** Has notifications appear while the app is in front. A push appears only if `admitPush` agrees. */
export function showInFront(admitPush: (alertId: string) => boolean): () => void {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const alertId = alertIdOf(notification);
      const show = !isPush(notification) || alertId === undefined || admitPush(alertId);
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Also reports the tap that started the app. A summary has no alert id. */
export function onNotificationTap(handler: (alertId: string | undefined) => void): () => void {
  function report({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handler(alertIdOf(notification));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  return () => subscription.remove();
}

/** Android's launchers badge the icon from the tray, and setting a count of 0 there empties it. */
export async function setBadge(count: number): Promise<void> {
  if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
}

/** Takes these alerts out of the tray, and the summary of a burst once nothing is left unread. */
export async function dismissRead(alertIds: string[], unreadCount: number): Promise<void> {
  const readIds = unreadCount === 0 ? [...alertIds, 'summary'] : alertIds;
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    // A push has the identifier that Apple or Google gave it.
    const { identifier } = notification.request;
    if (readIds.includes(alertIdOf(notification) ?? identifier)) {
      await Notifications.dismissNotificationAsync(identifier);
    }
  }
}

export async function clearNotifications(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), setBadge(0)]);
}
