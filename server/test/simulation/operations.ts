// What people, merchants and partners do. Each gives true when it took effect.
import { randomUUID } from 'node:crypto';
import { transferFeeKobo } from '@money-transfer/core/money/limits';
import { applyRate, naira } from '@money-transfer/core/money/naira';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { cardOrder } from '../cards';
import { TRANSACTION_PIN as pin } from '../users';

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
async function pay({ user, dice, run }, body, path = '/payments') {
  const copies = dice.chance(0.1) ? [body, body] : [body];
  const replies = await Promise.all(copies.map((copy) => attempt(user.raw.post(path, copy))));
  const payments = replies.flatMap((reply) => reply?.items ?? reply ?? []);
  for (const { id, type, amountKobo, feeKobo, reference } of payments) {
    // Money put on a card is still the user's.
    run.payments.set(id, {
      user,
      reference,
      costKobo: feeKobo + (type.startsWith('card') ? 0 : amountKobo),
    });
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
    async ({ user, dice, run }) => {
      if (user.swapping) return false;
      user.swapping = true;
      const airtimeKobo = naira(dice.between(1_000, 4_000));
      const request = {
        reference: randomUUID(),
        network: 'mtn',
        airtimeKobo,
        expectedPayoutKobo: applyRate(airtimeKobo, 8_000),
      };
      const swap = await attempt(user.raw.post('/swaps', request));
      if (swap) {
        user.outsideKobo += request.expectedPayoutKobo;
        const arrive = (amountKobo) =>
          run.world.control('swaps/airtime', {
            network: 'mtn',
            senderPhone: user.phone,
            amountKobo,
          });
        await Promise.all([
          arrive(naira(400)),
          attempt(user.raw.post(`/swaps/${swap.id}/sent`)),
          arrive(airtimeKobo - naira(400)),
        ]);
      }
      user.swapping = false;
      return swap;
    },
  ],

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
    onCard(async ({ card, dice, merchant }) => {
      const amountKobo = dice.between(1, naira(2_000));
      const { approved, authorisationId } = await merchant('authorise', { amountKobo });
      return approved && card.holds.push({ authorisationId, amountKobo });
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

  partnerReverses: [
    2,
    async ({ run, dice }) => {
      const transactionId = dice.pick(run.recent);
      if (!transactionId || (await run.world.orders(transactionId)).length === 0) return false;
      run.undecided.delete(transactionId);
      return run.world.control('notice', { transactionId, outcome: 'failed' });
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
