import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { Drawing } from '../../components/basics/Drawing';
import { notify } from '../../components/feedback/notices';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { openNotificationSettings } from '../../platform/notifications';
import {
  askPermission,
  dismissExplainer,
  wasExplainerDismissed,
} from '../../services/alerts/alertPermission';
import { useAlertsStore } from '../../stores/alerts';
import { SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { DENIED_HINT } from './EntryPoints';

async function turnOn(): Promise<void> {
  if ((await askPermission()) === 'granted') notify.success('Notifications are on');
  else notify.info(DENIED_HINT);
}

/** The system asks only once, so the reason comes first. */
function Explainer({ onDismiss }: { onDismiss?: () => void }): ReactElement {
  const { cramped } = useRoom();
  return (
    <Panel>
      <Stack gap="xs">
        <Stack row gap="sm">
          {!cramped && <Drawing name="drum" size={48} />}
          <Text role="heading" aria-level={2} variant="button" style={styles.fill}>
            Know the moment money moves
          </Text>
        </Stack>
        <Text colour="muted">
          Allow notifications to hear of each payment, refund and new sign-in. No adverts. Until
          then, alerts come by SMS.
        </Text>
      </Stack>
      <Stack row gap="sm" style={styles.buttons}>
        {onDismiss && <Button kind="quiet" compact label="Keep SMS" onPress={onDismiss} />}
        <Button compact label="Allow notifications" onPress={turnOn} style={styles.main} />
      </Stack>
    </Panel>
  );
}

export function HomeExplainer(): ReactElement | null {
  const permission = useAlertsStore((alerts) => alerts.permission);
  const [dismissed, setDismissed] = useState(true);
  useEffect(() => void wasExplainerDismissed().then(setDismissed), []);

  if (permission !== 'unasked' || dismissed) return null;
  return (
    <Explainer
      onDismiss={() => {
        setDismissed(true);
        void dismissExplainer();
      }}
    />
  );
}

/** What stands between this phone and its notifications, if anything does. */
export function PermissionAdvice(): ReactElement | null {
  const permission = useAlertsStore((alerts) => alerts.permission);
  if (permission === 'unasked') return <Explainer />;
  if (permission !== 'denied') return null;
  const place = openNotificationSettings
    ? 'your phone’s settings'
    : 'your browser’s settings for this site';
  return (
    <Callout
      tone="waiting"
      icon="bell-off"
      title="Notifications are blocked"
      message={`SMS alerts still go out, and your inbox still fills. To get notifications, allow them in ${place}.`}
      action={
        openNotificationSettings && {
          label: 'Open phone settings',
          onPress: openNotificationSettings,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { flexWrap: 'wrap-reverse', justifyContent: 'center' },
  main: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
