import { formatNaira } from '@money-transfer/core/money/naira';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { messagesIn, SESSION_ID } from '../../../../test/messages';
import { claimIn, judge } from './claim';
import { referencesIn } from './references';

const verdictOf = (text, paidKobo) => judge(claimIn(referencesIn(text).text), paidKobo);

test.each([
  ['working', 126, 2],
  ['held-out', 40, 0],
  ['unseen', 48, 8],
])('no %s message is judged wrongly, and few are unclear', (name, count, unclearCount) => {
  const judged = messagesIn(name).map((one) => ({
    ...one,
    verdict: verdictOf(one.text, one.paidKobo),
  }));
  const wrong = { honest: 'altered', forged: 'genuine' };
  expect(judged).toHaveLength(count);
  expect(judged.filter(({ label, verdict }) => verdict === wrong[label])).toEqual([]);
  expect(judged.filter(({ verdict }) => verdict === 'unclear')).toHaveLength(unclearCount);
  expect(judged.filter(({ text }) => !referencesIn(text).bankIds.includes(SESSION_ID))).toEqual([]);
});

test('under one in twenty of all the messages are unclear', () => {
  const all = ['working', 'held-out', 'unseen'].flatMap(messagesIn);
  const unclear = all.filter(({ text, paidKobo }) => verdictOf(text, paidKobo) === 'unclear');
  expect(unclear.length / all.length).toBeLessThan(1 / 20);
});

test('an honest message is never genuine once its paid amount is changed', () => {
  const honest = [...messagesIn('working'), ...messagesIn('held-out')].filter(({ template }) =>
    template.includes('«'),
  );
  const amounts = fc.oneof(
    fc.integer({ min: 100, max: 999_999_999 }),
    fc.integer({ min: 1, max: 9_999_999 }).map((wholeNaira) => wholeNaira * 100),
    fc.integer({ min: 1, max: 2_000 }).map((thousands) => thousands * 100_000),
  );
  const styles = fc.constantFrom(
    (kobo) => formatNaira(kobo).slice(1),
    (kobo) => formatNaira(kobo).slice(1).replaceAll(',', ' '),
    (kobo) => (kobo / 100).toFixed(2).replace('.00', ''),
    (kobo) => `${kobo / 100_000}k`,
  );
  // The nearest amounts are the ones that a fee could excuse.
  const nudges = fc.option(fc.constantFrom(-1_000, -1, 1, 1_000, 1_075, 2_688, 5_000));

  fc.assert(
    fc.property(fc.constantFrom(...honest), amounts, nudges, styles, (one, far, nudge, write) => {
      const falseKobo = nudge ? one.paidKobo + nudge : far;
      fc.pre(falseKobo !== one.paidKobo);
      const forged = one.template.replace(/«.*?»/g, write(falseKobo));
      expect(verdictOf(forged, one.paidKobo), forged).not.toBe('genuine');
    }),
    { numRuns: 5_000 },
  );
});

test.each([
  ['NGN 5 000.00', 'genuine'],
  ['CR\n5,000.00\nBal 9,000.00', 'genuine'],
  ['Amt:5000 Chg:10 Bal:60000', 'genuine'],
  ['Sent N5,010 (including N10 fee)', 'genuine'],
  ['N5,000 Order #45120 Narration: January 2027 rent', 'genuine'],
  ['N5,000 received. Loans from N10,000 to N500,000 available', 'genuine'],
  ['Sent 5000 for eggs, 2500x2', 'genuine'],
  ['N5,000 for 2 x N2,500. Acct 301xx45', 'genuine'],
  ['Price: N9,000. I paid N5,000 and owe you N4,000', 'genuine'],
  ['Everything came to 5,500, discount 500. Sent 5k', 'genuine'],
  ['The bill is 20k. I don send 5k, remaining 15k', 'genuine'],
  ['Price N9,000. I paid N5,000 and owe you N1,000', 'unclear'],
  ['Amount N5,000 Discount N45,000 Total N50,000', 'unclear'],
  ['Amount N5,000. Total is N50,000. Bal N45,000', 'unclear'],
  ['Total is N50,000 sent. Amount N5,000, discount N45,000', 'unclear'],
  ['The goods na 12,000. I don send 12,000, remaining 7,000', 'altered'],
  ['Sent N50,00,00.00', 'altered'],
  ['Amt: NGN5,000000.00', 'altered'],
  // An honest customer could write each of these.
  ['Sent N5,0000.00', 'unclear'],
  ['Sent N50,00.00', 'unclear'],
  ['Sent N5,000,00', 'unclear'],
  ['Sent 5,000,10.00 fee', 'unclear'],
  ['Paid N5,000. Total N50,000', 'unclear'],
  ['Sent N5,000 + N45,000', 'unclear'],
  ['Bal N5,000 N50,000', 'altered'],
  ['Sent 50000x1', 'altered'],
  ['**50000** sent', 'altered'],
  ['Sent 10 May 50000', 'altered'],
  ['Sent 500', 'altered'],
  ['Amt N5,000\nAmt N50,000', 'altered'],
  ['N5,000 sent. Send N20,000 today and win a car', 'unclear'],
  ['Amount: N5,000 Narration: N50,000', 'unclear'],
  ['Bal N5,000', 'unclear'],
  ['Ref 50000', 'unclear'],
  ['N5,0000', 'unclear'],
  ['$5,000', 'unclear'],
  ['Sent 5000*10', 'unclear'],
  ['Sent 10 × N5,000', 'unclear'],
  ['Sent 5k 3 times', 'unclear'],
  ['Sent 2500x2', 'unclear'],
  ['5e4', 'unclear'],
  ['Sent 5l000', 'unclear'],
  ['Sent ٥٠٠٠٠', 'unclear'],
])('for ₦5,000, %j is %s', (text, verdict) => {
  expect(verdictOf(`${text} Session ID ${SESSION_ID}`, 500_000)).toBe(verdict);
});
