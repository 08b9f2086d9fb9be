import type { AlertLink } from '@money-transfer/core/api/alert-links';
import type { Alert } from '@money-transfer/core/api/alerts';
import { CommonActions } from '@react-navigation/native';
import { goTo, goToTab, navigationRef } from '../../navigation/routes';
import { markRead } from '../../services/alerts';

const SCREENS = {
  card: 'Card',
  fund_card: 'FundCard',
  buy_again: 'BuyAgain',
  swap: 'SwapStatus',
  ticket: 'Ticket',
  fund_wallet: 'FundWallet',
};

function follow({ to, ...params }: AlertLink): void {
  if (to === 'settings') return goToTab('Settings');
  navigationRef.dispatch(CommonActions.navigate(SCREENS[to], params));
}

/** Marks it read, and goes to its link, its receipt or, with neither, its own page. */
export function openAlert(alert: Alert): void {
  // Offline it simply stays unread.
  if (!alert.read) markRead(alert.id).catch(() => undefined);
  if (alert.link) follow(alert.link);
  else if (alert.transactionId) goTo('Receipt', { id: alert.transactionId });
  else goTo('AlertTrail', { alert });
}
