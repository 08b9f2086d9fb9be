import type { AlertLink } from '@money-transfer/core/alerts/api/links';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { goTo, goToTab } from '../../navigation/routes';
import { markRead } from '../../services/alerts/inbox';

function follow(link: AlertLink): void {
  switch (link.to) {
    case 'card':
      return goTo('Card', { cardId: link.cardId });
    case 'fund_card':
      return goTo('FundCard', { cardId: link.cardId, targetKobo: link.targetKobo });
    case 'card_approval':
      return goTo('CardApproval', { approvalId: link.approvalId });
    case 'subscription':
      return goTo('Subscription', { id: link.subscriptionId });
    case 'replace_card':
      return goTo('ReplaceCard', { cardId: link.cardId });
    case 'dispute':
      return goTo('Dispute', { id: link.disputeId });
    case 'buy_again':
      return goTo('BuyAgain', { transactionId: link.transactionId });
    case 'routine':
      return goTo('Routine', { id: link.routineId, confirm: true });
    case 'swap':
      return goTo('SwapStatus', { swapId: link.swapId });
    case 'ticket':
      return goTo('Ticket', { ticketId: link.ticketId });
    case 'day':
      return goTo('TradingDay', { day: link.day });
    case 'assistant_links':
      return goTo('AssistantLinks');
    case 'fund_wallet':
      return goTo('FundWallet');
    case 'settings':
      return goToTab('Settings');
  }
}

/** Marks it read, and goes to its link, its receipt or, with neither, its own page. */
export function openAlert(alert: Alert): void {
  // Offline it simply stays unread.
  if (!alert.read) markRead(alert.id).catch(() => undefined);
  if (alert.link) follow(alert.link);
  else if (alert.transactionId) goTo('Receipt', { id: alert.transactionId });
  else goTo('AlertTrail', { alert });
}
