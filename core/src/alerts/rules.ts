// What the server's push and the app's own notifications have in common.
import { SECOND_MS } from '../common/time';
import { FIGURE, HIDDEN_AMOUNT, withoutBalances } from '../money/hidden-balance';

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

/** A file that the app bundles. Undefined is the phone's usual sound. */
export const soundOf = (channel: AndroidChannel): string | undefined =>
  channel === 'money-in' ? 'money_in.wav' : undefined;

export interface NotificationContent {
  title: string;
  body: string;
  androidChannel: AndroidChannel;
  /** Empty for a summary of several alerts. */
  data: { alertId?: string };
}

const withoutAmounts = (text: string): string =>
  text.replace(new RegExp(FIGURE, 'g'), HIDDEN_AMOUNT);

/** An alert as the phone's lock screen may show it. */
export const notificationOf = (
  {
    id,
    title,
    body,
    category,
  }: { id: string; title: string; body: string; category: AlertCategory },
  hideAmounts: boolean,
  hideBalance = false,
): NotificationContent => ({
  title: hideAmounts ? withoutAmounts(title) : title,
  body: hideAmounts ? withoutAmounts(body) : hideBalance ? withoutBalances(body) : body,
  androidChannel: ANDROID_CHANNELS[category],
  data: { alertId: id },
});
