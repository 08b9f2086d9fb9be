import type { Wallet } from '@money-transfer/core/money/api/wallet';
import type { ReactElement } from 'react';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { DetailRows } from '../../components/layout/DetailRows';
import { EmptyState } from '../../components/feedback/EmptyState';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { CopyableCodes } from '../../components/money/CopyableCodes';
import { useOverview } from '../../hooks/home/useOverview';
import { shareText } from '../../platform/shareText';
import { IdentityForm } from './IdentityForm';

async function share({
  accountName,
  virtualAccountNumber,
  virtualBankName,
}: Wallet): Promise<void> {
  const outcome = await shareText([accountName, virtualAccountNumber, virtualBankName].join('\n'));
  if (outcome === 'copied') notify.success('Account details copied');
}

function AccountDetails({ wallet }: { wallet: Wallet }): ReactElement {
  const { virtualAccountNumber: number, virtualBankName: bank, accountName } = wallet;
  if (!number || !bank) {
    return (
      <EmptyState
        drawing="calabash"
        title="Preparing your account number"
        message="It will appear here as soon as the bank has issued it."
      />
    );
  }
  return (
    <>
      <Text colour="muted">
        Transfer to this account from any Nigerian bank. It is yours alone.
      </Text>
      <Stack gap="md">
        <CopyableCodes rows={[{ label: 'Account number', value: number, copy: number }]} />
        <DetailRows
          rows={[
            { label: 'Bank', value: bank },
            { label: 'Account name', value: accountName },
          ]}
        />
      </Stack>
      <Callout
        icon="bell"
        message="The money goes straight into your wallet, and we alert you when it arrives."
      />
    </>
  );
}

export function FundWallet(): ReactElement {
  const overview = useOverview();
  const wallet = overview.data?.wallet;
  if (wallet?.identityRequest) return <IdentityForm request={wallet.identityRequest} />;
  const footer = wallet?.virtualAccountNumber && (
    <>
      <BalanceLine />
      <Button icon="share-2" label="Share account details" onPress={() => share(wallet)} />
    </>
  );
  return (
    <Page title="Fund wallet" footer={footer} onRefresh={overview.refetch}>
      <QueryState query={overview}>{(data) => <AccountDetails wallet={data.wallet} />}</QueryState>
    </Page>
  );
}
