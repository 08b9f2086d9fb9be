import type { CheckResult } from '@money-transfer/core/alerts/api/alerts';
import { formatNaira } from '@money-transfer/core/money/naira';
import { formatPhone } from '@money-transfer/core/people/phone';
import { formatClock, formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/basics/Button';
import { DetailRows } from '../../components/layout/DetailRows';
import { Seal } from '../../components/feedback/Seal';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { TransactionRows } from '../../components/money/TransactionRows';
import { goTo } from '../../navigation/routes';
import { verdictWords } from './verdict-words';

export function Verdict({ result }: { result: CheckResult }): ReactElement {
  const { transaction, similar, checkedAt } = result;
  const { seal, title, message } = verdictWords(result);
  return (
    <Stack gap="md">
      <Stack gap="xs" role="status" style={styles.verdict}>
        <Seal kind={seal} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text colour="muted" align="center">
          {message}
        </Text>
      </Stack>
      {transaction && (
        <>
          <DetailRows
            rows={[
              { label: 'Real amount', value: formatNaira(transaction.amountKobo), strong: true },
              {
                label: transaction.direction === 'in' ? 'Sender' : 'Paid to',
                value: formatPhone(transaction.counterparty.name),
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

const styles = StyleSheet.create({ verdict: { alignItems: 'center' } });
