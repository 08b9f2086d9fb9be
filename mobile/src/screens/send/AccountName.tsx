import type { BankLookup, BankLookupQuery } from '@money-transfer/core/transfers/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { NameCheck } from '../../components/forms/NameCheck';
import { failureNotice, notify } from '../../components/feedback/notices';
import { useBeneficiaries, useBeneficiaryChange } from '../../hooks/send/useTransfers';
import { saveBeneficiary } from '../../services/send/transfers';

interface AccountNameProps {
  account: BankLookupQuery;
  lookup: UseQueryResult<BankLookup>;
}

/** What the bank says of the typed account, with an offer to save it. */
export function AccountName({ account, lookup }: AccountNameProps): ReactElement {
  const saved = useBeneficiaries().data;
  const saving = useBeneficiaryChange(saveBeneficiary);

  const isSaved = saved?.some(
    ({ bankCode, accountNumber }) =>
      bankCode === account.bankCode && accountNumber === account.accountNumber,
  );
  const save = (lookupId: string): void =>
    saving.mutate(lookupId, {
      onSuccess: () => notify.success('Beneficiary saved'),
      onError: (failure) => {
        failureNotice('Not saved')(failure);
        if (failure.problem.code === 'lookup_expired') void lookup.refetch();
      },
    });
  return (
    <NameCheck lookup={lookup}>
      {({ lookupId, accountName }) => (
        <Callout
          tone="positive"
          message={accountName}
          action={
            isSaved
              ? undefined
              : {
                  label: saving.isPending ? 'Saving…' : 'Save as beneficiary',
                  onPress: () => save(lookupId),
                }
          }
        />
      )}
    </NameCheck>
  );
}
