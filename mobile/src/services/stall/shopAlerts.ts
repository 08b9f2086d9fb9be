import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { withoutBalances } from '@money-transfer/core/money/hidden-balance';
import { isInShopMode, isOnCounter } from '../../stores/shop';
import { acknowledge } from '../alerts/alertFeed';

const isSentByBank = ({ transaction }: Alert): boolean =>
  transaction?.type === 'credit' && !transaction.detail.cardId;

const soundsLikeMoneyIn = ({ category }: Alert): boolean =>
  category === 'money_in' || category === 'test';

/**
 * The alerts that may still be shown as notifications. In shop mode none states the balance, and
 * while it is in view only the shop announces money in.
 */
export function leaveToShop(alerts: Alert[]): Alert[] {
  if (!isInShopMode()) return alerts;
  const discreet = alerts.map((alert) => ({ ...alert, body: withoutBalances(alert.body) }));
  if (!isOnCounter()) return discreet;
  const spoken = alerts.filter(isSentByBank).map(({ id }) => id);
  if (spoken.length > 0) void acknowledge(spoken);
  return discreet.filter((alert) => !soundsLikeMoneyIn(alert));
}
