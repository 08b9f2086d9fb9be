import type { Overview } from '@money-transfer/core/api/overview';
import { formatPhone } from '@money-transfer/core/phone';
import { formatDay } from '@money-transfer/core/wat-format';
import type { ReactElement } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useOverview } from '../../hooks/useOverview';

export function Profile(): ReactElement {
  return (
    <Page title="Profile">
      <QueryState query={useOverview()}>{(overview) => <Details {...overview} />}</QueryState>
    </Page>
  );
}

function Details({ user, wallet }: Overview): ReactElement {
  const { virtualAccountNumber: accountNumber, virtualBankName: bankName } = wallet;
  return (
    <>
      <Panel ruled>
        <DetailRow label="First name" value={user.firstName} systemFont />
        <DetailRow label="Last name" value={user.lastName} systemFont />
        <DetailRow label="Phone" value={formatPhone(user.phone)} />
        <DetailRow label="Email" value={user.email} systemFont />
        {accountNumber && (
          <DetailRow label="Account number" value={accountNumber} copy={accountNumber} />
        )}
        {bankName && <DetailRow label="Bank" value={bankName} />}
        <DetailRow label="Joined" value={formatDay(user.createdAt)} />
      </Panel>
      <Text variant="caption" colour="muted">
        The bank holds your account number under these details, so they cannot be edited here.
      </Text>
    </>
  );
}
