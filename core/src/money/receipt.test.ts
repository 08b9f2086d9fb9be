import { describe, expect, it } from 'vitest';
import type { Transaction } from './api/transactions';
import {
  receiptCaution,
  receiptRows,
  signedAmount,
  transactionTitle,
  voucherRows,
} from './receipt';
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

describe('a failed transfer and its refund', () => {
  const payment = transaction({ amountKobo: 600_000, feeKobo: 2_500, status: 'reversed' });
  const refund = transaction({
    type: 'reversal',
    direction: 'in',
    amountKobo: 602_500,
    feeKobo: 0,
    detail: { refundOf: 'transfer', refundedFeeKobo: 2_500 },
  });

  it('cancel out in a list', () => {
    expect([payment, refund].map(signedAmount)).toEqual(['−₦6,025.00', '+₦6,025.00']);
  });

  it('use none of the words of a proof of payment', () => {
    for (const record of [payment, refund]) {
      expect(fieldsOf(receiptRows(record, 'Ada')).join()).not.toMatch(/Successful|Recipient|Paid/);
      expect(receiptCaution(record)).toContain('did not go through');
    }
    expect(receiptCaution(transaction({}))).toBeUndefined();
  });

  it('show the fee that came back', () => {
    expect(fieldsOf(receiptRows(refund))).toEqual(
      expect.arrayContaining([
        ['Amount refunded', '₦6,000.00'],
        ['Fee refunded', '₦25.00'],
        ['Total refunded', '₦6,025.00'],
        ['Status', 'Refunded'],
      ]),
    );
  });
});

it('says of a false credit, and of its correction, that the money was taken back', () => {
  const credit = transaction({ type: 'credit', direction: 'in', detail: { recoveryId: 'r' } });
  const recovery = transaction({ type: 'recovery', feeKobo: 0, detail: { recoveryOf: 'credit' } });
  expect([credit, recovery].map(signedAmount)).toEqual(['+₦2,000.00', '−₦2,000.00']);
  expect(receiptCaution(credit)).toContain('taken back');
  expect(receiptCaution(recovery)).toContain('correction');
  expect(fieldsOf(receiptRows(recovery, 'Ada')).join()).not.toMatch(/Recipient|Paid/);
});

it('gives no sign to what left the wallet alone', () => {
  const unmoved = { feeKobo: 0, balanceAfterKobo: null };
  const purchase = transaction({ ...unmoved, type: 'card_spend' });
  const swap = transaction({ ...unmoved, type: 'swap', direction: 'in', status: 'pending' });
  expect([purchase, swap].map(signedAmount)).toEqual(['₦2,000.00', '₦2,000.00']);
});

it.each([
  ['2026-12-31T23:00:00Z', '1 Jan 2027, 12:00 am'],
  ['2027-06-15T11:05:00Z', '15 Jun 2027, 12:05 pm'],
  ['2027-06-15T22:59:59Z', '15 Jun 2027, 11:59 pm'],
])('shows %s in West Africa Time', (moment, shown) => {
  expect(formatMoment(moment)).toBe(shown);
});
