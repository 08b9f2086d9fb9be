import { describe, expect, it } from 'vitest';
import type { Transaction } from './api/transactions';
import { receiptRows, transactionTitle, voucherRows } from './receipt';
import { formatMoment } from '../common/wat-format';

const transaction = (fields: Partial<Transaction>): Transaction => ({
  id: 'id',
  userId: 'user',
  reference: 'ref-1',
  type: 'transfer',
  amountKobo: 200_000,
  feeKobo: 1_000,
  direction: 'out',
  status: 'successful',
  counterparty: { name: 'Ṣadé Ọláwálé', bankName: 'Access Bank', accountNumber: '0123456789' },
  detail: {},
  partnerRef: null,
  balanceAfterKobo: 299_000,
  parentId: null,
  sentAt: null,
  createdAt: '2027-01-05T23:30:00Z',
  updatedAt: '2027-01-05T23:30:00Z',
  ...fields,
});

const fieldsOf = (rows: { label: string; value: string }[]) =>
  rows.map(({ label, value }) => [label, value]);

describe('a receipt', () => {
  it('lists the fields that a transaction has, and nothing private', () => {
    const rows = receiptRows(
      transaction({ detail: { narration: 'Rent', giftCode: 'SECRET', token: '1234' } }),
    );
    expect(fieldsOf(rows)).toEqual([
      ['Type', 'Bank transfer'],
      ['Recipient', 'Ṣadé Ọláwálé'],
      ['Bank', 'Access Bank'],
      ['Account number', '0123456789'],
      ['Narration', 'Rent'],
      ['Amount', '₦2,000.00'],
      ['Fee', '₦10.00'],
      ['Total', '₦2,010.00'],
      ['Status', 'Successful'],
      ['Date', '6 Jan 2027, 12:30 am WAT'],
      ['Reference', 'ref-1'],
    ]);
  });

  it('groups tokens in fours, key changes first, and copies their bare digits', () => {
    const detail = { token: '1111-2222-3333-4444-5555', keyChangeTokens: ['00001111', '22223333'] };
    expect(voucherRows(transaction({ detail }))).toEqual([
      { label: 'Key change token 1', value: '0000 1111', copy: '00001111' },
      { label: 'Key change token 2', value: '2222 3333', copy: '22223333' },
      { label: 'Token', value: '1111 2222 3333 4444 5555', copy: '11112222333344445555' },
    ]);
  });

  it('titles a refund after the payment that it returns', () => {
    const refund = transaction({
      type: 'reversal',
      counterparty: { name: '+2348031234567' },
      detail: { refundOf: 'airtime' },
    });
    expect(transactionTitle(refund)).toBe('Refund: Airtime for 0803 123 4567');
  });
});

it.each([
  ['2026-12-31T23:00:00Z', '1 Jan 2027, 12:00 am'],
  ['2027-06-15T11:05:00Z', '15 Jun 2027, 12:05 pm'],
  ['2027-06-15T22:59:59Z', '15 Jun 2027, 11:59 pm'],
])('shows %s in West Africa Time', (moment, shown) => {
  expect(formatMoment(moment)).toBe(shown);
});
