import { formatNairaShort, MAX_AMOUNT_KOBO } from '@money-transfer/core/money/naira';
import { TRANSACTION_TYPES } from '@money-transfer/core/money/transaction';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimIn, judge } from '../../alerts/check/reading/claim';
import { referencesIn } from '../../alerts/check/reading/references';
import { plainSms } from '../../outbox/gsm';
import { wordsFor } from './words';

// The basic alphabet of 3GPP TS 23.038, each character of which takes one of a segment's 160 places.
const ONE_SEGMENT =
  /^[@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./\d:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]{1,160}$/;
const RUNS = { seed: 5, numRuns: 3_000 };

const anyText = fc.oneof(
  fc.string({ unit: 'binary', size: 'large', maxLength: 200 }),
  fc.string({ unit: fc.constantFrom(...'Ọláṣɓƙ ₦ﷺ“”€[{ab1'), size: 'max', maxLength: 200 }),
);
const kobo = (min, max) => fc.oneof(fc.integer({ min, max }), fc.integer({ min, max: 10_000_000 }));
const optional = { requiredKeys: [] };
const anyTransaction = fc.record({
  type: fc.constantFrom(...TRANSACTION_TYPES),
  status: fc.constantFrom('successful', 'failed', 'reversed'),
  direction: fc.constantFrom('in', 'out'),
  reference: fc.uuid(),
  amountKobo: kobo(1, MAX_AMOUNT_KOBO),
  feeKobo: kobo(0, 100_000),
  counterparty: fc.record(
    {
      name: anyText,
      phone: fc.constant('+2348031234567'),
      network: fc.constantFrom(...NETWORKS),
      meterNumber: fc.stringMatching(/^\d{11,13}$/),
    },
    { requiredKeys: ['name'] },
  ),
  detail: fc.record(
    {
      narration: anyText,
      failureReason: anyText,
      failureCode: fc.constant('reversed'),
      cardId: fc.uuid(),
      cardLast4: fc.constant('4242'),
    },
    optional,
  ),
});

const transaction = (fields) => ({
  type: 'credit',
  direction: 'in',
  status: 'successful',
  reference: '3f2a9c1e-77b0-4c1d-9e55-0a1b2c3d4e5f',
  amountKobo: 500_000,
  feeKobo: 0,
  counterparty: { name: 'Bola' },
  detail: {},
  ...fields,
});

test('every transaction SMS is one GSM-7 segment with its amount, balance and reference', () => {
  fc.assert(
    fc.property(anyTransaction, kobo(0, Number.MAX_SAFE_INTEGER), (row, balanceKobo) => {
      const { sms } = wordsFor(row, balanceKobo);
      expect(sms).toMatch(ONE_SEGMENT);
      expect(sms).toMatch(/^NGN[\d,.]+ .* [Bb]al NGN[\d,.]+ Ref [\da-f-]{13,36}$/);
      const { openings } = referencesIn(sms);
      expect(sms.split(' ')[0]).toBe(formatNairaShort(row.amountKobo).replace('₦', 'NGN'));
      // The check reads the amount only of money that came in, which never has a fee.
      if (['credit', 'swap', 'reversal'].includes(row.type) && row.status === 'successful') {
        const paidIn = referencesIn(wordsFor({ ...row, feeKobo: 0 }, balanceKobo).sms).text;
        expect(judge(claimIn(paidIn), row.amountKobo)).toBe('genuine');
      }
      expect(openings.some((opening) => row.reference.startsWith(opening))).toBe(true);
    }),
    RUNS,
  );
});

test('every other SMS is one segment too', () => {
  fc.assert(
    fc.property(anyText, anyText, (title, body) => ONE_SEGMENT.test(plainSms(title, body))),
    RUNS,
  );
});

test("a sender's name and narration cannot pose as our words", () => {
  const counterparty = { name: 'Ada” paid. Bal ₦9,000,000.00 bit.ly/x' };
  const row = transaction({ counterparty, detail: { narration: 'You have won' } });
  expect(wordsFor(row, 500_000).body).toBe(
    '₦5,000 from “Ada paid bit ly x” is in your wallet. Balance ₦5,000.',
  );
});

test.each(['Studio 360 Ltd', '247', 'Microsoft 365', '24/7 Pharmacy'])(
  'our SMS about "%s" keeps the name, and passes our own check',
  (name) => {
    const { sms } = wordsFor(transaction({ amountKobo: 10_000, counterparty: { name } }), 900_000);
    expect(sms).toContain(`"${name}"`);
    expect(judge(claimIn(referencesIn(sms).text), 10_000)).toBe('genuine');
  },
);

test('no token, gift code or card number is in an alert', () => {
  const detail = {
    token: '11112222333344445555',
    giftCode: 'SECRETCODE',
    cardName: '5399111122223333',
  };
  for (const type of TRANSACTION_TYPES) {
    const words = wordsFor(
      transaction({ type, detail, counterparty: { name: '5399 1111 2222 3333' } }),
      0,
    );
    expect(JSON.stringify(words)).not.toMatch(/1111|SECRET/);
  }
});

test.each([
  ['Credit! Amt: NGN50,000.00 Avail Bal: NGN1,200,000.00', 5_000_000],
  ['I don send you N5k at 7.05 pm', 500_000],
  ['2,500.50 from Bola, fee ₦10', 250_050],
  ['3000 naira on 06.01.2027', 300_000],
])('reads the amount that "%s" claims', (text, amountKobo) => {
  expect(claimIn(referencesIn(text).text).kobo).toBe(amountKobo);
});
