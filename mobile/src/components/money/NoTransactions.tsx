import { identityNames } from '@money-transfer/core/people/identity';
import type { ReactElement } from 'react';
import { useOverview } from '../../hooks/home/useOverview';
import { goTo } from '../../navigation/routes';
import { EmptyState } from '../feedback/EmptyState';

export function NoTransactions(): ReactElement {
  const wallet = useOverview().data?.wallet;
  if (wallet?.identityRequest) {
    const names = identityNames(wallet.identityRequest.kinds);
    return (
      <EmptyState
        drawing="calabash"
        title="Fund your wallet to get started"
        message={`First, the bank needs your ${names} to give you an account number.`}
        action={{ label: `Give your ${names}`, onPress: () => goTo('FundWallet') }}
      />
    );
  }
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
