import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { notificationOf } from '@money-transfer/core/alerts/rules';
import { isInShopMode, isOnCounter } from '../../stores/shop';
import { acknowledge } from '../alerts/alertFeed';

const isSentByBank = ({ transaction }: Alert): boolean =>
  transaction?.type === 'credit' && !transaction.detail.cardId;

const soundsLikeMoneyIn = ({ category }: Alert): boolean =>
  category === 'money_in' || category === 'test';

/** The evening summary is a reminder, and a day's takings are not for customers to read. */
const discreetBodyOf = (alert: Alert): string =>
  notificationOf(alert, alert.category === 'reminder', true).body;

/**
 * The alerts that may still be shown as notifications. In shop mode none states the balance, and
 * while it is in view only the shop announces money in.
 */
export function leaveToShop(alerts: Alert[]): Alert[] {
  if (!isInShopMode()) return alerts;
  const discreet = alerts.map((alert) => ({ ...alert, body: discreetBodyOf(alert) }));
  if (!isOnCounter()) return discreet;
  const spoken = alerts.filter(isSentByBank).map(({ id }) => id);
  if (spoken.length > 0) void acknowledge(spoken);
  return discreet.filter((alert) => !soundsLikeMoneyIn(alert));
}
