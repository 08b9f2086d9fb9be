import { formatNaira } from '@money-transfer/core/money/naira';
import { voucherRows } from '@money-transfer/core/money/receipt';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/basics/Button';
import { DetailRows } from '../../components/layout/DetailRows';
import { Seal } from '../../components/feedback/Seal';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { TransactionRows } from '../../components/money/TransactionRows';
import { CopyableCodes } from '../../components/money/CopyableCodes';
import { useOnline } from '../../hooks/common/useOnline';
import { usePaymentOutcome } from '../../hooks/pay/usePaymentOutcome';
import { Slot } from '../../navigation/feature';
import { goTo, type ScreenProps } from '../../navigation/routes';
import { haptics } from '../../platform/haptics';
import { draftTotalKobo } from '../../services/pay/payments';
import { forgetAttempt } from '../../services/pay/unansweredPayments';
import { showCheckout } from '../../stores/checkout';
import { SPACE } from '../../theme/metrics';
import { verdictOf } from './outcome-words';
import { Payee } from './Payee';
import { Timeline } from './Timeline';

export function Result({ route, navigation }: ScreenProps<'Result'>): ReactElement {
  const { attempt, accepted } = route.params;
  const online = useOnline();
  const outcome = usePaymentOutcome(attempt, accepted);
  const { transactions, notReceived } = outcome;
  const { kind, heading, sentence } = verdictOf(outcome);
  const single = transactions.length === 1 ? transactions[0] : undefined;

  useEffect(() => {
    if (kind === 'successful') haptics.success();
    else if (kind !== 'pending') haptics.error();
  }, [kind]);

  // Leaving a payment that never arrived gives it up. One of unknown fate is asked about again.
  useEffect(() => {
    if (notReceived)
      return navigation.addListener('beforeRemove', () => void forgetAttempt(attempt));
  }, [attempt, navigation, notReceived]);

  const footer = (
    <Stack row gap="md">
      {single && (
        <Button
          kind="secondary"
          label="View receipt"
          onPress={() => goTo('Receipt', { id: single.id, preview: single })}
          style={styles.half}
        />
      )}
      <Button
        kind={notReceived ? 'secondary' : 'primary'}
        label={notReceived ? 'Leave it' : 'Done'}
        onPress={() => navigation.goBack()}
        style={styles.half}
      />
      {notReceived && (
        <Button
          label="Try again"
          disabled={!online}
          onPress={() => showCheckout({ attempt, isRetry: true, options: { returnHere: true } })}
          style={styles.half}
        />
      )}
    </Stack>
  );

  return (
    <Page header={null} footer={footer}>
      <Stack gap="sm" aria-live="polite" style={styles.verdict}>
        <Seal kind={kind} />
        <Text role="heading" variant="heading" align="center">
          {heading}
        </Text>
        <Text variant="balance">{formatNaira(draftTotalKobo(attempt.draft))}</Text>
        {!!sentence && (
          <Text colour="muted" align="center">
            {sentence}
          </Text>
        )}
      </Stack>
      {transactions.length === 0 && <DetailRows rows={attempt.draft.rows} />}
      {transactions.length > 1 && <TransactionRows transactions={transactions} />}
      {single && <CopyableCodes rows={voucherRows(single)} />}
      {single && (
        <Panel ruled>
          <Payee payment={single} />
          <Timeline payment={single} />
        </Panel>
      )}
      {transactions.length > 0 && <Slot name="ResultSection" props={{ transactions }} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingTop: SPACE.lg },
  half: { flex: 1, alignSelf: 'stretch' },
});
