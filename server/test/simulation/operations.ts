// What people, merchants and partners do. Each gives true when it took effect.
import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS, transferCharges } from '@money-transfer/core/business/terms';
import { applyRate, naira } from '@money-transfer/core/money/naira';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { postNotice } from '../notices';
import { TRANSACTION_PIN as pin } from '../users';
import { CARD_OPERATIONS } from './cards';
import { recallCredit } from './operator';
import { attempt, pay } from './requests';

async function payAfterLookup(step, query, bodyFor) {
  const found = await attempt(step.user.raw.get(`/lookups/${query}`));
  return found && pay(step, { ...(await bodyFor()), lookupId: found.lookupId });
}

const buy = ({ user }, product, fields = {}) =>
  user.payment({
    type: product.category,
    productId: product.id,
    expectedTotalKobo: product.priceKobo,
    ...fields,
  });

const cheap = ({ run, dice }, category) =>
  dice.pick(
    run.products.filter(
      (product) => product.category === category && product.priceKobo <= naira(20_000),
    ),
  );

const airtime = ({ user, dice }) =>
  user.airtime(naira(dice.between(50, 2_000)), { network: dice.pick(NETWORKS) });

const swapOf = (airtimeKobo) => ({
  reference: randomUUID(),
  network: 'mtn',
  airtimeKobo,
  expectedPayoutKobo: applyRate(airtimeKobo, 8_000),
});

/** Airtime carries no reference, so a user runs one swap at a time. */
const onSwap = (work) => async (step) => {
  const { user, dice } = step;
  if (user.swapping) return false;
  user.swapping = true;
  const swap = await attempt(user.raw.post('/swaps', swapOf(naira(dice.between(1_000, 4_000)))));
  if (swap) await work({ ...step, swap });
  user.swapping = false;
  return swap;
};

async function recentOrder({ run, dice }) {
  const transactionId = dice.pick(run.recent);
  return transactionId && (await run.world.orders(transactionId))[0];
}

export const OPERATIONS = {
  credit: [
    12,
    async ({ user, dice }) => {
      const [amountKobo, sessionId] = [dice.between(1, naira(40_000)), randomUUID()];
      user.outsideKobo += amountKobo;
      await user.credit(amountKobo, { sessionId });
      return true;
    },
  ],
  airtime: [22, (step) => pay(step, airtime(step))],
  data: [10, (step) => pay(step, buy(step, cheap(step, 'data'), { phone: step.user.phone }))],
  severalTopUps: [
    3,
    (step) => {
      const lines = Array.from({ length: step.dice.between(2, 4) }, () => airtime(step));
      const expectedTotalKobo = lines.reduce((sum, line) => sum + line.amountKobo, 0);
      return pay(step, { pin, lines, expectedTotalKobo }, '/payments/batch');
    },
  ],
  transfer: [
    6,
    (step) => {
      const amountKobo = step.dice.between(naira(100), naira(9_000));
      const expectedTotalKobo = amountKobo + transferCharges(DEFAULT_BUSINESS, amountKobo).feeKobo;
      return payAfterLookup(step, 'bank?bankCode=000013&accountNumber=0123456789', () =>
        step.user.payment({ type: 'transfer', amountKobo, expectedTotalKobo }),
      );
    },
  ],
  cable: [
    2,
    (step) => {
      const product = cheap(step, 'cable');
      return payAfterLookup(
        step,
        `cable?provider=${product.provider}&smartcardNumber=7012345678`,
        () => buy(step, product),
      );
    },
  ],
  electricity: [
    3,
    (step) =>
      payAfterLookup(step, 'meter?provider=ikeja&meterType=prepaid&meterNumber=45012345678', () =>
        step.user.payment({
          type: 'electricity',
          amountKobo: naira(step.dice.between(1_000, 3_000)),
        }),
      ),
  ],
  giftCard: [2, (step) => pay(step, buy(step, cheap(step, 'giftcard')))],
  swap: [
    2,
    onSwap(({ user, run, swap: { id, airtimeKobo, payoutKobo } }) => {
      user.outsideKobo += payoutKobo;
      const arrive = (amountKobo) =>
        run.world.control('swaps/airtime', { network: 'mtn', senderPhone: user.phone, amountKobo });
      return Promise.all([
        arrive(naira(400)),
        attempt(user.raw.post(`/swaps/${id}/sent`)),
        arrive(airtimeKobo - naira(400)),
      ]);
    }),
  ],
  swapRejected: [
    1,
    onSwap(({ run, swap }) =>
      // We would not acknowledge it while the biller answers no query.
      run.world.control('swaps/reject', {
        swapId: swap.id,
        reason: 'Barred.',
        notify: run.query !== 'down',
      }),
    ),
  ],
  catalogueChanges: [0.5, ({ run }) => run.world.control('bundles/filler', { count: 0 })],

  ...CARD_OPERATIONS,

  partnerReverses: [
    2,
    async (step) => {
      const { run } = step;
      const { id, type } = (await recentOrder(step)) ?? {};
      // A card that is made, spent on and reversed, all after the backup, would leave no trace of its holder.
      if (!id || (run.sinceBackup && type === 'card_create')) return false;
      run.undecided.delete(id);
      return run.world.control('notice', { transactionId: id, outcome: 'failed' });
    },
  ],
  falseFailure: [
    1,
    async (step) => {
      const { id, partner, code, amountKobo } = (await recentOrder(step)) ?? {};
      if (code !== 'delivered') return false;
      const report = { id, amountKobo, code: 'provider_down' };
      step.run.falseFailures.add(id);
      return attempt(postNotice(step.run.world, partner, { type: 'order', report }));
    },
  ],
  bankRecalls: [
    1,
    async ({ run, user }) => {
      // Our own decisions are on no statement, so a restore would forget this one.
      if (run.sinceBackup) return false;
      const [credit] = (await attempt(user.raw.get('/transactions?type=credit&limit=1'))).items;
      if (!credit?.partnerRef || run.recalled.has(credit.partnerRef)) return false;
      run.recalled.add(credit.partnerRef);
      user.outsideKobo -= credit.amountKobo;
      return recallCredit(run.world, credit.id);
    },
  ],
  ticket: [
    1,
    ({ user }) =>
      attempt(
        user.raw.post('/tickets', {
          reference: randomUUID(),
          subject: 'Help',
          message: 'Where is it?',
        }),
      ),
  ],
};
