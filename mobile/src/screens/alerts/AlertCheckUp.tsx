import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { useMutation } from '@tanstack/react-query';
import { manufacturer } from 'expo-device';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Icon } from '../../components/basics/Icon';
import { Callout } from '../../components/feedback/Callout';
import { FilterChips } from '../../components/forms/FilterChips';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useFollowedAlert } from '../../hooks/alerts/useFollowedAlert';
import { useOnline } from '../../hooks/common/useOnline';
import { openNotificationSettings } from '../../platform/notifications';
import { sendTestAlert } from '../../services/alerts/alerts';
import { useAlertsStore } from '../../stores/alerts';
import { diagnose } from './check-up-ways';
import { makeOf, PHONE_MAKES } from './phone-makes';
import { PermissionAdvice } from './Permission';

const MARKS = {
  arrived: { name: 'check-circle', colour: 'positive' },
  awaited: { name: 'clock', colour: 'waiting' },
  failed: { name: 'minus-circle', colour: 'muted' },
} as const;

function TestResult({ sent }: { sent: Alert }): ReactElement {
  const wasPushSeen = useAlertsStore(({ pushedIds }) => pushedIds.includes(sent.id));
  const { verdict, ways } = diagnose(useFollowedAlert(sent), wasPushSeen);
  return (
    <Stack gap="md" aria-live="polite">
      <Callout {...verdict} />
      <Panel ruled role="list" aria-label="Ways">
        {ways.map(({ name, state, note }) => (
          <View key={name} role="listitem">
            <ListRow title={name} subtitle={note} leading={<Icon size={18} {...MARKS[state]} />} />
          </View>
        ))}
      </Panel>
    </Stack>
  );
}

function BatteryAdvice(): ReactElement {
  const [make, setMake] = useState(makeOf(manufacturer).value);
  const steps = PHONE_MAKES.find(({ value }) => value === make)?.steps ?? [];
  return (
    <Section title="If alerts come late">
      <Text colour="muted">
        Many phones stop apps to save battery. Menu names differ a little between models.
      </Text>
      <FilterChips label="Your phone" choices={PHONE_MAKES} value={make} onChange={setMake} />
      <Panel role="list" aria-label="Steps">
        {steps.map((step, index) => (
          <Stack key={step} role="listitem" row gap="md" style={styles.step}>
            <Text weight={700} colour="brand" style={styles.number}>
              {index + 1}
            </Text>
            <Text style={styles.fill}>{step}</Text>
          </Stack>
        ))}
      </Panel>
      {openNotificationSettings && (
        <Button
          kind="secondary"
          compact
          label="Open this app’s settings"
          onPress={openNotificationSettings}
        />
      )}
    </Section>
  );
}

export function AlertCheckUp(): ReactElement {
  const online = useOnline();
  const { mutate, data: sent, isPending, error } = useMutation({ mutationFn: sendTestAlert });
  return (
    <Page
      title="Alert check-up"
      footer={
        <Button
          label="Send a test alert"
          busy={isPending}
          disabled={!online}
          onPress={() => mutate()}
        />
      }
    >
      {error && <Callout tone="negative" title="No test was sent" message={error.message} />}
      {sent ? (
        <TestResult key={sent.id} sent={sent} />
      ) : (
        <Text colour="muted">
          A test goes every way that a real alert can, and shows whether you would be reached with
          the app closed.
        </Text>
      )}
      <PermissionAdvice />
      <BatteryAdvice />
    </Page>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { minWidth: 12 },
  fill: { flex: 1 },
});
