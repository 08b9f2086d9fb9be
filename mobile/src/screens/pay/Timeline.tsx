import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { formatClock } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/basics/Icon';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { didFail } from './outcome-words';

interface Step {
  label: string;
  icon: IconName;
  done: boolean;
  at?: string;
}

const done = (label: string, at: string, icon: IconName = 'check-circle'): Step => ({
  label,
  icon,
  at,
  done: true,
});

function stepsOf(payment: Transaction): Step[] {
  const { counterparty, status, createdAt, sentAt, nextCheckAt, updatedAt } = payment;
  const { network, bankName, providerName } = counterparty;
  const partner = (network && NETWORK_NAMES[network]) ?? bankName ?? providerName ?? 'our partner';

  const steps = [done('Debited from your wallet', createdAt)];
  if (sentAt) steps.push(done(`Sent to ${partner}`, sentAt));
  if (status === 'successful') return [...steps, done('Delivered', updatedAt)];
  if (didFail(payment)) return [...steps, done('Refunded to your wallet', updatedAt, 'rotate-ccw')];

  steps.push({
    label: `${sentAt ? 'Waiting for' : 'Sending to'} ${partner}`,
    icon: 'circle',
    done: false,
  });
  if (nextCheckAt) steps.push({ label: 'Next check', icon: 'clock', done: false, at: nextCheckAt });
  return steps;
}

export function Timeline({ payment }: { payment: Transaction }): ReactElement {
  const styles = useStyles();
  const { cramped } = useRoom();
  return (
    <Panel bare role="list" aria-label="Progress" style={styles.panel}>
      {stepsOf(payment).map((step, index) => (
        <View key={step.label} role="listitem">
          {index > 0 && <View style={styles.link} />}
          <Stack row gap="md">
            <Icon name={step.icon} size={18} colour={step.done ? 'positive' : 'muted'} />
            <Stack row={!cramped} gap="xs" style={styles.words}>
              <Text
                variant="label"
                colour={step.done ? 'text' : 'muted'}
                style={!cramped && styles.words}
              >
                {step.label}
              </Text>
              {!!step.at && (
                <Text variant="caption" colour="muted">
                  {formatClock(step.at, { seconds: true })}
                </Text>
              )}
            </Stack>
          </Stack>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { gap: 0 },
  link: {
    width: 2,
    height: SPACE.md,
    marginLeft: SPACE.sm,
    marginVertical: 2,
    backgroundColor: colours.rule,
  },
  words: { flex: 1 },
}));
