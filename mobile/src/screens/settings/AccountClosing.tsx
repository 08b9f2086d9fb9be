import { closingCost } from '@money-transfer/core/business/terms';
import { formatNaira } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { useClosingCheck } from '../../hooks/settings/useClosingCheck';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { closeAccount } from '../../services/settings/account';

export function AccountClosing(): ReactElement {
  const check = useClosingCheck();
  const online = useOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const canClose = check.data?.blockers.length === 0;

  const remainderKobo = check.data?.remainderKobo;

  const footer = remainderKobo ? (
    <Button
      label="Send what is left and close"
      kind="danger"
      disabled={!online}
      onPress={() => goTo('LastTransfer')}
    />
  ) : (
    <Button
      label="Close my account"
      kind="danger"
      disabled={!canClose || !online}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Page title="Close account" footer={footer}>
      <QueryState query={check}>
        {({ blockers, charges = { feeKobo: 0 } }) =>
          canClose ? (
            <Callout tone="positive" message="Your wallet is empty and nothing is pending." />
          ) : remainderKobo ? (
            <Callout
              message={`You have ${formatNaira(remainderKobo)} left. We send it to your bank, ${closingCost(charges)}, and close your account once it has arrived.`}
            />
          ) : (
            <Section title="Before you can close it">
              {blockers.map((blocker) => (
                <Callout key={blocker} tone="waiting" message={blocker} />
              ))}
            </Section>
          )
        }
      </QueryState>
      <Section title="What closing does">
        <Panel ruled>
          <ListRow
            icon="slash"
            title="Your account number stops working"
            subtitle="Tell anyone who sends you money."
          />
          <ListRow
            icon="file-text"
            title="You lose your history and receipts"
            subtitle="Save any that you need. We keep the records for our books."
          />
          <ListRow
            icon="log-out"
            title="Every phone is signed out"
            subtitle="You can sign up again later, with a new wallet."
          />
        </Panel>
      </Section>
      <TransactionPinSheet
        visible={isConfirming}
        title="Close your account?"
        message="This cannot be undone."
        onSubmit={closeAccount}
        onClose={() => {
          setIsConfirming(false);
          void check.refetch();
        }}
      />
    </Page>
  );
}
