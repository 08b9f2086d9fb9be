import type { Overview } from '@money-transfer/core/money/api/overview';
import { formatPhone } from '@money-transfer/core/people/phone';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { DetailRow } from '../../components/layout/DetailRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Text } from '../../components/basics/Text';
import { useOverview } from '../../hooks/home/useOverview';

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
        <DetailRow label="First name" value={user.firstName} />
        <DetailRow label="Last name" value={user.lastName} />
        <DetailRow label="Phone" value={formatPhone(user.phone)} />
        <DetailRow label="Email" value={user.email} />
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
