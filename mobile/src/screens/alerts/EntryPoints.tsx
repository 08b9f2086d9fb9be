import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/basics/IconButton';
import { notify } from '../../components/feedback/notices';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { goTo } from '../../navigation/routes';
import { fetchLatestAlertAbout } from '../../services/alerts/alerts';
import { useAlertsStore } from '../../stores/alerts';

export const DENIED_HINT = 'Notifications are off. SMS alerts still go out.';

export function Bell(): ReactElement {
  const unreadCount = useAlertsStore((alerts) => alerts.unreadCount);
  const label = unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts';
  return <IconButton icon="bell" label={label} count={unreadCount} onPress={() => goTo('Inbox')} />;
}

export function NotificationsRow(): ReactElement {
  const isOff = useAlertsStore(
    ({ permission }) => permission === 'denied' || permission === 'unasked',
  );
  return (
    <ListRow
      icon={isOff ? 'bell-off' : 'bell'}
      title="Notifications"
      subtitle={isOff ? DENIED_HINT : undefined}
      onPress={() => goTo('AlertPreferences')}
    />
  );
}

/** Asks only when it is tapped, so that opening a receipt costs no more data. */
export function DeliveryRow({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { id, parentId, status } = transaction;
  if (status === 'pending') return null;

  // A refund shares its payment's alert.
  const open = (): Promise<void> =>
    fetchLatestAlertAbout(parentId ?? id).then(
      (alert) =>
        alert
          ? goTo('AlertTrail', { alert, fromReceipt: true })
          : notify.info('No alert was sent about this'),
      ({ message }: Error) => notify.error('The alert did not load', message),
    );
  return (
    <Panel ruled>
      <ListRow
        icon="bell"
        title="Alert delivery"
        subtitle="When and how we told you"
        onPress={open}
      />
    </Panel>
  );
}
