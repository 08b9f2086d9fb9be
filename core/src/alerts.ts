// What the server's push and the app's own notifications have in common.
import type { Alert } from './api/alerts';
import { SECOND_MS } from './time';

export const ALERT_CATEGORIES = [
  'money_in',
  'money_out',
  'card',
  'security',
  'reminder',
  'support',
  'test',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

/** How long a phone has to confirm an alert before an SMS goes out. */
export const SILENCE_MS = 30 * SECOND_MS;

export const CHECKED_TEXT_MAX_LENGTH = 1_000;

export type AndroidChannel = 'money-in' | 'money-out' | 'security' | 'updates';

const ANDROID_CHANNELS: Record<AlertCategory, AndroidChannel> = {
  money_in: 'money-in',
  money_out: 'money-out',
  card: 'money-out',
  security: 'security',
  reminder: 'updates',
  support: 'updates',
  // A test is worth most on the channel that people wait on.
  test: 'money-in',
};

export interface NotificationContent {
  title: string;
  body: string;
  androidChannel: AndroidChannel;
  /** Empty for a summary of several alerts. */
  data: { alertId?: string };
}

const withoutAmounts = (text: string): string => text.replace(/-?₦\d+(?:[,.]\d+)*/g, '₦•••');

/** An alert as the phone's lock screen may show it. */
export const notificationOf = (
  { id, title, body, category }: Pick<Alert, 'id' | 'title' | 'body' | 'category'>,
  hideAmounts: boolean,
): NotificationContent => ({
  title: hideAmounts ? withoutAmounts(title) : title,
  body: hideAmounts ? withoutAmounts(body) : body,
  androidChannel: ANDROID_CHANNELS[category],
  data: { alertId: id },
});
