import { closingCost } from '@money-transfer/core/business/terms';
import { readAccountNumber } from '@money-transfer/core/common/fields';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { Callout } from '../../components/feedback/Callout';
import { notify } from '../../components/feedback/notices';
import { QueryState } from '../../components/feedback/QueryState';
import { FormField } from '../../components/forms/FormField';
import { NameCheck } from '../../components/forms/NameCheck';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/common/useOnline';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { usePayment } from '../../hooks/pay/usePayment';
import { useAccountLookup, useBanks } from '../../hooks/send/useTransfers';
import { useClosingCheck } from '../../hooks/settings/useClosingCheck';
import type { ScreenProps } from '../../navigation/routes';
import { ACCOUNT_NUMBER_FIELD, BankPicker, recipientRows } from '../send/BankPicker';

/** Sends what is left to a bank. The server closes the account once that has arrived. */
export function LastTransfer({ navigation }: ScreenProps<'LastTransfer'>): ReactElement {
  const online = useOnline();
  const check = useClosingCheck();
  const banks = useBanks();
  const [bankCode, setBankCode] = useState<string>();
  const { control } = useReaderForm({ accountNumber: readAccountNumber });
  const number = readAccountNumber(useWatch({ control, name: 'accountNumber' }));
  const account = bankCode && number.ok ? { bankCode, accountNumber: number.value } : undefined;
  const lookup = useAccountLookup(account);
  const amountKobo = check.data?.remainderKobo;
  const { charges = { feeKobo: 0 } } = check.data ?? {};

  const pay = usePayment({
    onRefused: ({ field, message }) => {
      notify.warning('Check and continue again', message);
      void (field === 'amountKobo' ? check : lookup).refetch();
    },
  });

  function confirm(): void {
    // Something has come in the way, and the screen before says what.
    if (!amountKobo) return navigation.goBack();
    if (!account || !lookup.isSuccess) return;
    const { lookupId } = lookup.data;
    pay({
      purchase: { type: 'transfer', amountKobo, lookupId, closesAccount: true },
      amountKobo: amountKobo - charges.feeKobo,
      ...charges,
      rows: recipientRows(lookup.data, account, banks.data),
      warnings: ['Your account closes once this has arrived. That cannot be undone.'],
    });
  }

  const footer = (
    <Button label="Continue" disabled={!online || !lookup.isSuccess} onPress={confirm} />
  );
  return (
    <Page title="Your bank account" footer={footer}>
      <Text colour="muted">
        We send what is left here, {closingCost(charges)}. If it does not arrive, it comes back and
        your account stays open.
      </Text>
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
            {account && (
              <NameCheck lookup={lookup}>
                {({ accountName }) => <Callout tone="positive" message={accountName} />}
              </NameCheck>
            )}
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
