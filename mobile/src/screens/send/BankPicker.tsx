import type { Bank, BankLookup, BankLookupQuery } from '@money-transfer/core/transfers/api';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { searchBanks } from '@money-transfer/core/transfers/bank-search';
import type { ReactElement } from 'react';
import { PickerField } from '../../components/forms/PickerField';

export const ACCOUNT_NUMBER_FIELD = {
  label: 'Account number',
  placeholder: '10 digits',
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: 24,
} as const;

/** How Confirm names a transfer's recipient. */
export function recipientRows(
  { accountName }: BankLookup,
  { bankCode, accountNumber }: BankLookupQuery,
  banks: Bank[] = [],
): ReceiptRow[] {
  const bank = banks.find(({ code }) => code === bankCode);
  return [
    { label: 'Recipient', value: accountName },
    { label: 'Account', value: [accountNumber, bank?.name].filter(Boolean).join(' · ') },
  ];
}

interface BankPickerProps {
  banks: Bank[];
  value: string | undefined;
  onChange: (bankCode: string) => void;
  /** A whole account number has been typed, so only the bank is missing. */
  isAwaited: boolean;
}

export function BankPicker({ banks, isAwaited, ...choice }: BankPickerProps): ReactElement {
  return (
    <PickerField
      label="Bank"
      placeholder="Choose a bank"
      search={{ label: 'Search banks', find: searchBanks }}
      choices={banks.map(({ code, name }) => ({ value: code, label: name }))}
      error={
        isAwaited && !choice.value ? 'Choose the bank, so that we can check the name.' : undefined
      }
      {...choice}
    />
  );
}
