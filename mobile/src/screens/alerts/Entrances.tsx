import type { ReactElement } from 'react';
import { IconButton } from '../../components/basics/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { goTo } from '../../navigation/routes';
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
