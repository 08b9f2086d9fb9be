import type { Swap } from '@money-transfer/core/swaps/api';
import { formatPhone, nationalPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/feedback/Callout';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { CopyableCodes } from '../../components/money/CopyableCodes';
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
      <CopyableCodes rows={[number]} />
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
