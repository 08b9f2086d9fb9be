import {
  NARRATION_MAX_LENGTH,
  readAccountNumber,
  readNarration,
} from '@money-transfer/core/common/fields';
import { amountRule, chargeLines, transferCharges } from '@money-transfer/core/business/terms';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { amountReader } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { FormField } from '../../components/forms/FormField';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/common/useOnline';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { useAccountLookup, useBanks } from '../../hooks/send/useTransfers';
import { AccountName } from './AccountName';
import { ACCOUNT_NUMBER_FIELD, BankPicker, recipientRows } from './BankPicker';
import { Beneficiaries } from './Beneficiaries';
import { useBusiness } from '../../stores/business';

export function Send(): ReactElement {
  const online = useOnline();
  const banks = useBanks();
  const [bankCode, setBankCode] = useState<string>();
  const business = useBusiness();
  const readers = {
    accountNumber: readAccountNumber,
    amountKobo: amountReader(amountRule(business, 'transfer')),
    narration: readNarration,
  };
  const { control, handleSubmit, reset, setError, setValue } = useReaderForm(readers);
  const typed = useWatch({ control });
  const number = readers.accountNumber(typed.accountNumber ?? '');
  const amount = readers.amountKobo(typed.amountKobo ?? '');
  const account = bankCode && number.ok ? { bankCode, accountNumber: number.value } : undefined;
  const lookup = useAccountLookup(account);

  const pay = usePayment({
    onSent: () => {
      reset();
      setBankCode(undefined);
    },
    onRefused: ({ field, message }) => {
      if (field === 'amountKobo' || field === 'narration') return setError(field, { message });
      notify.warning('Check the name and continue again', message);
      void lookup.refetch();
    },
  });

  const confirm = handleSubmit(({ amountKobo, narration }) => {
    if (!account || !lookup.isSuccess) return;
    pay({
      purchase: {
        type: 'transfer',
        amountKobo,
        lookupId: lookup.data.lookupId,
        narration: narration || undefined,
      },
      amountKobo,
      ...transferCharges(business, amountKobo),
      rows: [
        ...recipientRows(lookup.data, account, banks.data),
        ...(narration ? [{ label: 'Narration', value: narration }] : []),
      ],
    });
  });

  const footer = (
    <>
      <BalanceLine />
      <Button label="Continue" disabled={!online || !lookup.isSuccess} onPress={confirm} />
    </>
  );

  return (
    <Page title="Send to bank" footer={footer}>
      <Beneficiaries
        onChoose={(beneficiary) => {
          setBankCode(beneficiary.bankCode);
          setValue('accountNumber', beneficiary.accountNumber, { shouldValidate: true });
        }}
      />
      <QueryState query={banks}>
        {(list) => (
          <Stack>
            <BankPicker
              banks={list}
              value={bankCode}
              onChange={setBankCode}
              isAwaited={number.ok}
            />
            <FormField control={control} name="accountNumber" {...ACCOUNT_NUMBER_FIELD} />
            {account && <AccountName account={account} lookup={lookup} />}
            <AmountField
              control={control}
              name="amountKobo"
              hint={
                amount.ok
                  ? chargeLines(transferCharges(business, amount.value))
                      .map(([label, kobo]) => `${label}: ${formatNairaShort(kobo)}`)
                      .join(' · ')
                  : undefined
              }
            />
            <FormField
              control={control}
              name="narration"
              label="Narration (optional)"
              placeholder="What is it for?"
              maxLength={2 * NARRATION_MAX_LENGTH}
            />
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
