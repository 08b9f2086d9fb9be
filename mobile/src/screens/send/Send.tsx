import {
  NARRATION_MAX_LENGTH,
  readAccountNumber,
  readNarration,
} from '@money-transfer/core/common/fields';
import { amountRule, chargeLines, transferCharges } from '@money-transfer/core/business/terms';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { searchBanks } from '@money-transfer/core/transfers/bank-search';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { amountReader } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { FormField } from '../../components/forms/FormField';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { PickerField } from '../../components/forms/PickerField';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/common/useOnline';
import { usePayment } from '../../hooks/pay/usePayment';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { useAccountLookup, useBanks } from '../../hooks/send/useTransfers';
import { AccountName } from './AccountName';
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

  const confirm = handleSubmit(({ accountNumber, amountKobo, narration }) => {
    if (!lookup.isSuccess) return;
    const bank = banks.data?.find(({ code }) => code === bankCode);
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
        { label: 'Recipient', value: lookup.data.accountName },
        { label: 'Account', value: [accountNumber, bank?.name].filter(Boolean).join(' · ') },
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
            <PickerField
              label="Bank"
              placeholder="Choose a bank"
              search={{ label: 'Search banks', find: searchBanks }}
              choices={list.map(({ code, name }) => ({ value: code, label: name }))}
              value={bankCode}
              onChange={setBankCode}
              error={
                number.ok && !bankCode
                  ? 'Choose the bank, so that we can check the name.'
                  : undefined
              }
            />
            <FormField
              control={control}
              name="accountNumber"
              label="Account number"
              placeholder="10 digits"
              inputMode="numeric"
              autoComplete="off"
              maxLength={24}
            />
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
