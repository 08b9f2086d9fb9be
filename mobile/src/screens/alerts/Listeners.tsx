import { transactionTitle } from '@money-transfer/core/money/receipt';
import { useEffect } from 'react';
import { notify } from '../../components/feedback/notices';
import { partyOf } from '../../components/money/party';
import { useOnline } from '../../hooks/common/useOnline';
import { useIsBalanceHidden } from '../../hooks/home/useHiddenBalance';
import { goTo, navigationRef, type Routes } from '../../navigation/routes';
import { clearNotifications, onNotificationTap, setBadge } from '../../platform/notifications';
import { isMoneyIn, type Banner } from '../../services/alerts/alertAnnouncer';
import { alertChannel } from '../../services/alerts/alertChannel';
import { refreshPermission } from '../../services/alerts/alertPermission';
import { fetchAlert } from '../../services/alerts/alerts';
import { refreshUserData } from '../../services/client/cache';
import { isOnline } from '../../services/client/connection';
import { untilUnlockAnswered } from '../../services/auth/lock';
import { onSignOut } from '../../services/auth/session';
import { useAlertsStore } from '../../stores/alerts';
import { useSessionStore } from '../../stores/session';
import { amountOf } from './alert-money';
import { openAlert } from './open-alert';

const REGISTER_RETRY_MS = 15_000;

const openInbox = (): void => goTo('Inbox');

/** A Result tells its payment's outcome itself, and a banner would only cover it. */
function isOnScreen(transactionId: string | null | undefined): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route?.name !== 'Result') return false;
  return !!(route.params as Routes['Result']).accepted?.some(({ id }) => id === transactionId);
}

function showBanner({ title, body, alert }: Banner): void {
  if (isOnScreen(alert?.transactionId)) return;
  const onPress = (): void => (alert ? openAlert(alert) : openInbox());
  const credit = alert && isMoneyIn(alert) && alert.transaction;
  if (credit) {
    const sender = partyOf(credit).mark;
    notify.moneyIn({ title: amountOf(credit), message: transactionTitle(credit), sender, onPress });
  } else {
    (alert?.category === 'security' ? notify.warning : notify.info)(title, body, onPress);
  }
}

async function refreshAfterAlert(): Promise<void> {
  // The balance in an unlock's reply may have been read before this news.
  await untilUnlockAnswered();
  // Behind the lock nothing can be fetched, and unlocking refreshes everything.
  if (useSessionStore.getState().phase === 'unlocked') refreshUserData();
}

onSignOut(() => {
  useAlertsStore.setState({ unreadCount: 0, tapped: null });
  void Promise.allSettled([clearNotifications(), alertChannel.release()]);
});

/** Runs from sign-in to sign-out, also behind the lock. */
export function AlertListener(): null {
  const feedToken = useSessionStore((session) => session.feedToken);

  useEffect(
    () =>
      alertChannel.onAlert((arrival) => {
        if (arrival.kind === 'banner') showBanner(arrival);
        else void refreshAfterAlert();
      }),
    [feedToken],
  );
  useEffect(
    () => onNotificationTap((alertId) => useAlertsStore.setState({ tapped: { alertId } })),
    [],
  );
  // Only on a change: the count starts at 0 before it has loaded.
  useEffect(
    () =>
      useAlertsStore.subscribe(({ unreadCount }, before) => {
        if (unreadCount !== before.unreadCount) void setBadge(unreadCount);
      }),
    [],
  );
  return null;
}

/** What has to wait for the lock to lift: the token, and a notification that was tapped. */
export function UnlockedAlertWork(): null {
  const online = useOnline();
  const balanceHidden = useIsBalanceHidden();
  const permission = useAlertsStore((alerts) => alerts.permission);
  const tapped = useAlertsStore((alerts) => alerts.tapped);

  // Coming back from the system's settings always passes through the lock, and so through here.
  useEffect(() => void refreshPermission(), []);

  useEffect(() => {
    if (!online || !permission) return;
    const register = (): void =>
      void alertChannel.registerToken().then(
        () => clearInterval(retry),
        () => undefined,
      );
    const retry = setInterval(register, REGISTER_RETRY_MS);
    register();
    return () => clearInterval(retry);
  }, [online, permission, balanceHidden]);

  useEffect(() => {
    if (!tapped) return;
    useAlertsStore.setState({ tapped: null });
    if (tapped.alertId && isOnline()) fetchAlert(tapped.alertId).then(openAlert, openInbox);
    else openInbox();
  }, [tapped]);
  return null;
}
