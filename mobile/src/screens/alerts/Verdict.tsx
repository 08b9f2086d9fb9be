import type { CheckResult } from '@money-transfer/core/api/alerts';
import { formatNaira } from '@money-transfer/core/money';
import { formatPhone } from '@money-transfer/core/phone';
import { formatClock, formatMoment } from '@money-transfer/core/wat-format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailRows } from '../../components/DetailRows';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TransactionRows } from '../../components/TransactionRows';
import { goTo } from '../../navigation/routes';
import { verdictWords } from './verdict-words';

export function Verdict({ result }: { result: CheckResult }): ReactElement {
  const { transaction, similar, checkedAt } = result;
  return (
    <Stack gap="md">
      <View role="status">
        <EmptyState {...verdictWords(result)} />
      </View>
      {transaction && (
        <>
          <DetailRows
            rows={[
              { label: 'Real amount', value: formatNaira(transaction.amountKobo), strong: true },
              {
                label: transaction.direction === 'in' ? 'Sender' : 'Paid to',
                value: formatPhone(transaction.counterparty.name),
                isUserText: true,
              },
              { label: 'Time', value: formatMoment(transaction.createdAt) },
            ]}
          />
          <Button
            kind="quiet"
            compact
            label="View receipt"
            onPress={() => goTo('Receipt', { id: transaction.id, preview: transaction })}
          />
        </>
      )}
      {similar.length > 0 && <TransactionRows transactions={similar} />}
      <Text variant="caption" colour="muted" align="center">
        Checked live at {formatClock(checkedAt, { seconds: true })}
      </Text>
    </Stack>
  );
}
