import type { NotificationContent } from '@money-transfer/core/alerts/rules';
import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';

/** The preview poses as a phone with push, so that the sandbox's gateway shows each alert too. */
export const LOCAL_TOKEN_KIND: PushTokenRequest['kind'] = 'fcm';

/** A page cannot open the browser's settings. */
export const openNotificationSettings: (() => Promise<void>) | undefined = undefined;

// A browser never lets a framed page ask, and some have no notifications. There the app's own
// banner is the notification, and agreeing to the explainer is the permission.
const browserCanAsk = window.top === window && 'Notification' in window;
const AGREED_KEY = 'device.banners-agreed';

const taps = new EventTarget();
const shown = new Set<Notification>();

export async function readPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  if (!browserCanAsk)
    return { granted: localStorage.getItem(AGREED_KEY) !== null, canAskAgain: true };
  return {
    granted: Notification.permission === 'granted',
    canAskAgain: Notification.permission === 'default',
  };
}

export async function requestPermission(): Promise<void> {
  if (browserCanAsk) await Notification.requestPermission();
  else localStorage.setItem(AGREED_KEY, 'true');
}

/** False when the user would not see it. A page in view draws its own banner instead. */
export async function showNotification({
  title,
  body,
  data,
}: NotificationContent): Promise<boolean> {
  if (!browserCanAsk || Notification.permission !== 'granted') return false;
  if (document.visibilityState === 'visible') return false;
  const notification = new Notification(title, { body, tag: data.alertId ?? 'summary' });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.dispatchEvent(new CustomEvent('tap', { detail: data }));
  };
  return true;
}

/** No push ever reaches a browser. */
export const showInFront = (): (() => void) => () => undefined;

export function onNotificationTap(handler: (alertId: string | undefined) => void): () => void {
  const report = (event: Event): void =>
    handler((event as CustomEvent<NotificationContent['data']>).detail.alertId);
  taps.addEventListener('tap', report);
  return () => taps.removeEventListener('tap', report);
}

/** The tab's title is the nearest thing to an icon's badge. */
export async function setBadge(count: number): Promise<void> {
  document.title = (count > 0 ? `(${count}) ` : '') + document.title.replace(/^\(\d+\) /, '');
}

export async function dismissRead(alertIds: string[], unreadCount: number): Promise<void> {
  for (const notification of shown) {
    if (unreadCount === 0 || alertIds.includes(notification.tag)) notification.close();
  }
}

export async function clearNotifications(): Promise<void> {
  for (const notification of shown) notification.close();
  await setBadge(0);
}
