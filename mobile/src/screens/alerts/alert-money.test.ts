import { amountOf, movedKobo, undoneIn } from './alert-money';

const alert = (transactionId, category, status, amountKobo, fields = {}) => ({
  transactionId,
  category,
  transaction: { type: 'transfer', direction: 'out', status, amountKobo, feeKobo: 0, ...fields },
});

const DAY = [
  alert('recalled', 'money_out', 'reversed', 70_000),
  alert('recalled', 'money_out', 'successful', 70_000),
  alert('sent', 'money_out', 'successful', 600_000, { feeKobo: 2_500 }),
  alert('bought', 'card', 'successful', 320_000, { type: 'card_spend' }),
  alert('paid', 'money_in', 'successful', 2_500_050, { type: 'credit', direction: 'in' }),
];

test("a day's sums count fees, and neither card purchases nor what came back", () => {
  const alerts = [...DAY, { transactionId: null, category: 'security', transaction: null }];
  expect(movedKobo(alerts, 'money_out', undoneIn(alerts))).toBe(602_500);
  expect(movedKobo(alerts, 'money_in', undoneIn(alerts))).toBe(2_500_050);
});

test('only what moved the wallet has a sign', () => {
  expect(DAY.map(({ transaction }) => amountOf(transaction))).toEqual([
    '₦700',
    '−₦700',
    '−₦6,025',
    '₦3,200',
    '+₦25,000.50',
  ]);
});
