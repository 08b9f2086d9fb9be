import {
  notificationOf,
  type AlertCategory,
  type NotificationContent,
} from '@money-transfer/core/alerts/rules';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { AppState } from 'react-native';
import { showNotification } from '../../platform/notifications';
import { useSessionStore } from '../../stores/session';
import { useAppearanceStore } from '../../theme/appearance';
import { acknowledge } from './alertFeed';
import type { AlertBatch } from './alertBatches';
import { claimCreditSound, soundCredit } from './creditSound';

const BURST_SIZE = 3;

/** What the app shows by itself when the system will not. A summary has no `alert`. */
export interface Banner {
  title: string;
  body: string;
  alert?: Alert;
}

export const isMoneyIn = ({ category, transaction }: Alert): boolean =>
  category === 'money_in' && transaction?.status === 'successful';

const isUnlocked = (): boolean => useSessionStore.getState().phase === 'unlocked';

const COUNTED: [AlertCategory[], one: string, many: string][] = [
  [['security'], 'security alert', 'security alerts'],
  [['money_in'], 'payment in', 'payments in'],
  [['money_out'], 'payment out', 'payments out'],
  [['card'], 'card alert', 'card alerts'],
  [['reminder', 'support', 'test'], 'other update', 'other updates'],
];

function summaryOf(alerts: Alert[]): NotificationContent {
  const parts = COUNTED.flatMap(([categories, one, many]) => {
    const { length } = alerts.filter(({ category }) => categories.includes(category));
    return length === 0 ? [] : [`${length} ${length === 1 ? one : many}`];
  });
  const channels = alerts.map((alert) => notificationOf(alert, true).androidChannel);
  return {
    title: `${alerts.length} new alerts`,
    body: `${parts.join(', ')}.`,
    androidChannel:
      (['security', 'money-in', 'money-out'] as const).find((id) => channels.includes(id)) ??
      'updates',
    data: {},
  };
}

/** Shows a few alerts one by one and a burst as a summary. Only what was shown is acknowledged. */
export async function announce(
  { alerts, hideAmounts }: AlertBatch,
  showBanner: (banner: Banner) => void,
): Promise<void> {
  const unread = alerts.filter(({ read }) => !read);
  const announcements =
    unread.length >= BURST_SIZE
      ? [{ covers: unread, content: summaryOf(unread), alert: undefined }]
      : unread.map((alert) => ({
          covers: [alert],
          content: notificationOf(alert, hideAmounts, useAppearanceStore.getState().balanceHidden),
          alert,
        }));

  for (const { covers, content, alert } of announcements) {
    const creditId = covers.findLast(isMoneyIn)?.transactionId;
    // In view, money in has the app's own banner, which no other app's notification can imitate.
    const isOwn = !!creditId && isUnlocked() && AppState.currentState === 'active';
    const hasSound = (): boolean => !creditId || claimCreditSound(creditId);
    if (isOwn || !(await showNotification(content, hasSound).catch(() => false))) {
      if (!isUnlocked()) continue;
      const { title, body } = alert ?? content;
      showBanner({ title, body, alert });
      if (creditId) soundCredit(creditId);
    }
    void acknowledge(covers.map(({ id }) => id));
  }
}
