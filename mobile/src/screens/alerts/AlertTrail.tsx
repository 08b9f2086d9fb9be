import { trailOf } from '@money-transfer/core/alerts/trail';
import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Icon } from '../../components/basics/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useFollowedAlert } from '../../hooks/alerts/useFollowedAlert';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { goTo, goToTab, type ScreenProps } from '../../navigation/routes';
import { AlertMark } from './AlertRow';

function Trail({ alert }: { alert: Alert }): ReactElement {
  return (
    <Panel ruled role="list" aria-label="Delivery">
      {trailOf(alert).map(({ label, note, at, wentWell }) => (
        <View key={label} role="listitem">
          <ListRow
            title={label}
            subtitle={note}
            leading={
              <Icon
                name={wentWell ? 'check-circle' : 'minus-circle'}
                size={18}
                colour={wentWell ? 'positive' : 'muted'}
              />
            }
            value={
              <Text variant="caption" colour="muted" align="right">
                {formatDay(at) !== formatDay(alert.createdAt) && `${formatDay(at)}\n`}
                {formatClock(at, { seconds: true })}
              </Text>
            }
          />
        </View>
      ))}
    </Panel>
  );
}

function nextStep({ transactionId, category }: Alert): ReactElement | undefined {
  if (transactionId)
    return <Button label="View receipt" onPress={() => goTo('Receipt', { id: transactionId })} />;
  if (category === 'security')
    return <Button label="Review security settings" onPress={() => goToTab('Settings')} />;
  return undefined;
}

export function AlertTrail({ route }: ScreenProps<'AlertTrail'>): ReactElement {
  const alert = useFollowedAlert(route.params.alert);
  const book = useSavedNumbers();
  return (
    <Page title="Alert" footer={!route.params.fromReceipt && nextStep(alert)}>
      <Panel>
        <Stack row gap="md">
          <AlertMark alert={alert} book={book} />
          <Text variant="button" style={styles.title}>
            {alert.title}
          </Text>
        </Stack>
        <Text>{alert.body}</Text>
      </Panel>
      <Section title={`Delivery on ${formatDay(alert.createdAt)}`}>
        <Trail alert={alert} />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
