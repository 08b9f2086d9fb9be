import type { Swap } from '@money-transfer/core/api/swaps';
import { formatPhone, nationalPhone } from '@money-transfer/core/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { Panel } from '../../components/Panel';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Valuables } from '../../components/Valuables';
import { swapSteps } from './swap-words';

export function SwapInstructions({ swap }: { swap: Swap }): ReactElement {
  const { receivingPhone } = swap;
  const number = {
    label: 'Receiving number',
    value: formatPhone(receivingPhone),
    copy: nationalPhone(receivingPhone),
  };
  return (
    <Panel>
      {swap.sample && (
        <Callout
          tone="waiting"
          title="Do not send real airtime"
          message="This is a demo, and the number is made up. Confirm the swap on the sandbox's page."
        />
      )}
      <Valuables rows={[number]} />
      {swapSteps(swap).map((step, index) => (
        <Stack key={step} row gap="sm" style={styles.step}>
          <Text weight={700} colour="brand" style={styles.number}>
            {index + 1}.
          </Text>
          <Text style={styles.words}>{step}</Text>
        </Stack>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
