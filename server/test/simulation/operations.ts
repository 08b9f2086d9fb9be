// What people, merchants and partners do. Each gives true when it took effect.
import { randomUUID } from 'node:crypto';
import { HOLD_DAYS } from '@money-transfer/core/cards/rules';
import { DAY_MS } from '@money-transfer/core/common/time';
import { transferFeeKobo } from '@money-transfer/core/money/limits';
import { applyRate, naira } from '@money-transfer/core/money/naira';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { cardOrder } from '../cards';
import { postNotice } from '../notices';
import { TRANSACTION_PIN as pin } from '../users';
import { recallCredit } from './operator';

const RECENT_PAYMENTS = 50;

/** A refusal is an ordinary answer. Our own fault never is. */
async function attempt(pending) {
  const { status, body } = await pending;
  if (status === 200) return body;
  if ([404, 409, 422, 429].includes(status) || body.code === 'partner_unavailable')
    return undefined;
  throw new Error(`Unexpected ${status}: ${JSON.stringify(body)}`);
}

/** Some requests go twice at once, as from a phone that retried too soon. */
export async function pay({ user, dice, run }, body, path = '/payments') {
  run.sinceBackup?.push({ user, body, path });
  const copies = dice.chance(0.1) ? [body, body] : [body];
  const replies = await Promise.all(copies.map((copy) => attempt(user.raw.post(path, copy))));
  const payments = replies.flatMap((reply) => reply?.items ?? reply ?? []);
  for (const { id, type, amountKobo, feeKobo, reference } of payments) {
    // Money put on a card is still the user's.
    const costKobo = type.startsWith('card') ? 0 : amountKobo;
    // A resend after a restore finds the payment as the operator recovered it.
    if (type !== 'recovery') run.payments.set(id, { user, type, reference, costKobo, feeKobo });
    run.recent = [...run.recent.slice(1 - RECENT_PAYMENTS), id];
  }
  return payments[0];
}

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

/** Gives the operation one of the user's cards, once the issuer has made it. */
const onCard = (work) => async (step) => {
  const card = step.dice.pick(step.user.cards.slice(-3));
  if (!card) return false;
  const act = (action, body = {}) =>
    attempt(step.user.raw.post(`/cards/${card.id}/${action}`, { pin, ...body }));
  card.number ??= (await act('reveal'))?.number;
  const merchant = (action, fields) =>
    step.run.world.control('card', { number: card.number, action, merchant: 'Shop', ...fields });
  return card.number && work({ ...step, card, act, merchant });
};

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
      const expectedTotalKobo = amountKobo + transferFeeKobo(amountKobo);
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

  newCard: [
    2,
    async (step) => {
      const creation = await pay(
        step,
        cardOrder(step.user, naira(step.dice.between(1_000, 9_000))),
      );
      return creation && step.user.cards.push({ id: creation.detail.cardId, holds: [] });
    },
  ],
  fundCard: [
    4,
    onCard((step) =>
      pay(
        step,
        step.user.payment({
          type: 'card_fund',
          cardId: step.card.id,
          amountKobo: step.dice.between(1, naira(9_000)),
        }),
      ),
    ),
  ],
  authorise: [
    10,
    onCard(async ({ run, user, card, dice, merchant }) => {
      const amountKobo = dice.between(1, naira(2_000));
      const { approved, authorisationId } = await merchant('authorise', { amountKobo });
      const hold = { authorisationId, amountKobo };
      // Some merchants are silent for longer than a hold lasts.
      if (approved && (run.silentHolds.length === 0 || dice.chance(0.1)))
        return run.silentHolds.push({ ...hold, user, at: run.world.clock.now() });
      return approved && card.holds.push(hold);
    }),
  ],
  capture: [
    7,
    onCard(async ({ user, card, dice, merchant }) => {
      const hold = card.holds.shift() ?? { amountKobo: naira(50) };
      const amountKobo = dice.between(1, Math.ceil(hold.amountKobo * 1.1));
      user.outsideKobo -= amountKobo;
      return merchant('capture', { ...hold, amountKobo });
    }),
  ],
  captureAfterExpiry: [
    4,
    ({ run }) => {
      const [oldest] = run.silentHolds;
      if (!oldest || run.world.clock.now() - oldest.at <= HOLD_DAYS * DAY_MS) return false;
      const { user, authorisationId, amountKobo } = run.silentHolds.shift();
      user.outsideKobo -= amountKobo;
      return run.world.control('card', { action: 'capture', authorisationId, amountKobo });
    },
  ],
  voidHold: [
    2,
    onCard(
      ({ card, dice, merchant }) =>
        card.holds.length > 0 && merchant(dice.pick(['void', 'expire']), card.holds.pop()),
    ),
  ],
  cardRefund: [
    2,
    onCard(({ user, dice, merchant }) => {
      const amountKobo = dice.between(1, naira(500));
      user.outsideKobo += amountKobo;
      return merchant('refund', { amountKobo });
    }),
  ],
  withdraw: [
    2,
    onCard(({ act, dice }) =>
      act('withdraw', { reference: randomUUID(), amountKobo: dice.between(1, naira(900)) }),
    ),
  ],
  freeze: [1, onCard(({ act }) => act('freeze'))],
  unfreeze: [2, onCard(({ act }) => act('unfreeze'))],
  terminate: [1, onCard(({ act }) => act('terminate'))],
  issuerCloses: [1, onCard(({ merchant }) => merchant('close'))],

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
