import type { ReactElement } from 'react';
import { useOverview } from '../../hooks/home/useOverview';
import { goTo } from '../../navigation/routes';
import { EmptyState } from '../feedback/EmptyState';

export function NoTransactions(): ReactElement {
  const wallet = useOverview().data?.wallet;
  return (
    <EmptyState
      drawing="calabash"
      title="Fund your wallet to get started"
      message={
        wallet?.virtualAccountNumber
          ? `Send money from any bank to ${wallet.virtualAccountNumber} at ${wallet.virtualBankName}.`
          : 'Your account number will be ready in a moment.'
      }
      action={{ label: 'See account details', onPress: () => goTo('FundWallet') }}
    />
  );
}
