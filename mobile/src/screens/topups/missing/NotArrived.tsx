import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatPhone } from '@money-transfer/core/people/phone';
import { purchaseIn } from '@money-transfer/core/top-ups/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { DetailRows } from '../../../components/layout/DetailRows';
import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/layout/Section';
import { TransactionRows } from '../../../components/money/TransactionRows';
import { useOnline } from '../../../hooks/common/useOnline';
import { useRecheck } from '../../../hooks/topups/useRecheck';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import { ANSWERS, balanceCode, networkName, nextStep, ticketWords } from './words';

const TITLE = "It didn't arrive";

export function NotArrivedButton({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement | null {
  if (!purchaseIn(transaction) || transaction.status !== 'successful') return null;
  return (
    <Button
      kind="secondary"
      compact
      icon="help-circle"
      label={TITLE}
      onPress={() => goTo('NotArrived', { topUp: transaction })}
    />
  );
}

function Answer({ query }: { query: ReturnType<typeof useRecheck> }): ReactElement {
  const online = useOnline();
  const { data, error, isFetching, refetch } = query;
  if (isFetching) return <Callout icon="clock" message="We are asking the network again…" />;
  const askAgain = online ? { label: 'Ask again', onPress: refetch } : undefined;
  if (error || !data) {
    const message = error?.message ?? 'We will ask as soon as you are back online.';
    return <Callout tone="waiting" title="We could not ask" message={message} action={askAgain} />;
  }
  return (
    <Callout
      {...ANSWERS[data.answer]}
      message={nextStep(data)}
      action={data.answer === 'unanswered' ? askAgain : undefined}
    />
  );
}

/** Asks the biller again at once. The rest is of use without an answer, and so does not wait for one. */
export function NotArrived({ route, navigation }: ScreenProps<'NotArrived'>): ReactElement {
  const query = useRecheck(route.params.topUp.id);
  const { data: recheck } = query;
  const topUp = recheck?.transaction ?? route.params.topUp;
  const partnerRef = recheck?.partnerRef ?? topUp.partnerRef;
  const isRefunded = recheck?.answer === 'reversed';
  const code = balanceCode(topUp);

  const footer = (
    <Button
      kind={isRefunded ? 'secondary' : 'primary'}
      label={isRefunded ? 'Ask support anyway' : 'Still missing? Tell support'}
      disabled={query.isFetching}
      onPress={() =>
        navigation.replace('NewTicket', { about: topUp, words: ticketWords(topUp, recheck) })
      }
    />
  );
  return (
    <Page title={TITLE} footer={footer}>
      <TransactionRows transactions={[topUp]} />
      <Answer query={query} />
      {!isRefunded && (
        <Section title="Check the balance">
          <Text>
            On {formatPhone(topUp.counterparty.name)}, dial <Text weight={700}>{code}</Text>.
            {topUp.type === 'airtime' &&
              ' Borrowed airtime is paid back first, so it may show less.'}{' '}
            To ask {networkName(topUp)}, call 300 from that phone.
          </Text>
          <DetailRows
            rows={[
              { label: 'Balance code', value: code, copy: code },
              ...(partnerRef
                ? [{ label: "Network's reference", value: partnerRef, copy: partnerRef }]
                : []),
            ]}
          />
        </Section>
      )}
    </Page>
  );
}
