// What cardholders, merchants and the issuer do.
import { randomUUID } from 'node:crypto';
import { HOLD_DAYS } from '@money-transfer/core/cards/rules';
import { DAY_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { cardOrder } from '../cards';
import { TRANSACTION_PIN as pin } from '../users';
import { attempt, pay } from './requests';

const addCard = ({ user, run }, { detail }, holds = []) =>
  user.cards.push({ id: detail.cardId, holds, isAfterBackup: !!run.sinceBackup });

/** Gives the operation one of the user's cards once the issuer has made it, and seldom an old number. */
const onCard = (work) => async (step) => {
  const isLate = step.dice.chance(0.15);
  const card = step.dice.pick(step.user.cards.filter((one) => isLate || !one.isReplaced).slice(-3));
  if (!card) return false;
  const act = (action, body = {}) =>
    attempt(step.user.raw.post(`/cards/${card.id}/${action}`, { pin, ...body }));
  card.number ??= (await act('reveal'))?.number;
  const merchant = (action, fields) =>
    step.run.world.control('card', { number: card.number, action, merchant: 'Shop', ...fields });
  return card.number && work({ ...step, card, act, merchant });
};

/** Whatever the order of its win and its refund, a purchase comes back once at most. */
function update(dispute, change) {
  const returned = ({ isWon, amountKobo, refundedKobo = 0 }) => (isWon ? amountKobo : refundedKobo);
  const beforeKobo = returned(dispute);
  dispute.user.outsideKobo += returned(Object.assign(dispute, change)) - beforeKobo;
}

export const CARD_OPERATIONS = {
  newCard: [
    2,
    async (step) => {
      const creation = await pay(
        step,
        cardOrder(step.user, naira(step.dice.between(1_000, 9_000))),
      );
      return creation && addCard(step, creation);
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
      if (approved && (run.silentHolds.length < 3 || dice.chance(0.1)))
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

  checkCard: [
    2,
    onCard(async ({ merchant }) => (await merchant('authorise', { amountKobo: 0 })).approved),
  ],
  challenge: [
    2,
    onCard(async ({ user, dice, merchant }) => {
      const { challengeId } = await merchant('challenge', { amountKobo: naira(500) });
      const [waiting] = (await attempt(user.raw.get('/card-approvals'))).items;
      const answer = dice.chance(0.7) ? { approve: true, pin } : { approve: false };
      return (
        challengeId && waiting && attempt(user.raw.post(`/card-approvals/${waiting.id}`, answer))
      );
    }),
  ],
  raiseHold: [
    3,
    onCard(async ({ card, dice, merchant }) => {
      const { approved, authorisationId } = await merchant('authorise', { amountKobo: naira(50) });
      if (!approved) return false;
      const hold = { authorisationId, amountKobo: dice.between(naira(51), naira(900)) };
      const raise = await merchant('raise', hold);
      card.holds.push(hold);
      return raise.approved;
    }),
  ],
  replaceCard: [
    2,
    onCard(async (step) => {
      const { card } = step;
      const order = await pay(step, { pin, reference: randomUUID() }, `/cards/${card.id}/replace`);
      if (!order) return false;
      card.isReplaced = true;
      // Their merchants know only the old number.
      const holds = card.holds.splice(0).map((hold) => ({ number: card.number, ...hold }));
      return addCard(step, order, holds);
    }),
  ],
  dispute: [
    3,
    onCard(async ({ run, user, card, dice, merchant }) => {
      const [clearingId, authorisationId] = [randomUUID(), randomUUID()];
      const sale = { authorisationId, merchant: 'Kemi Gadgets', number: card.number };
      const amountKobo = dice.between(2, naira(200));
      user.outsideKobo -= amountKobo;
      await merchant('capture', { ...sale, amountKobo, clearingId });
      const { items } = await attempt(user.raw.get('/transactions?type=card_spend'));
      // Its notice may have been lost.
      const purchase = items.find(({ partnerRef }) => partnerRef === clearingId);
      const path = `/card-purchases/${purchase?.id}/dispute`;
      const opened = purchase && (await attempt(user.raw.post(path, { reason: 'fraudulent' })));
      if (opened?.status !== 'submitted') return false;
      return run.disputes.push({ user, card, sale, clearingId, amountKobo });
    }),
  ],
  issuerDecides: [
    2,
    ({ run, dice }) => {
      // One that was lost may be won on appeal.
      const dispute = dice.pick(run.disputes.filter(({ isWon }) => !isWon));
      if (!dispute) return false;
      const { clearingId, decision: earlier } = dispute;
      const isWon = !!earlier || dice.chance(0.7);
      update(dispute, { isWon });
      const verdict = { clearingId, status: isWon ? 'won' : 'lost' };
      dispute.decision = Promise.resolve(earlier).then(() =>
        run.world.control('disputes/decide', verdict),
      );
      return dispute.decision;
    },
  ],
  refundDisputed: [
    2,
    ({ run, dice }) => {
      // The refund of a card that a restore forgot is the operator's to assign, and names no purchase.
      const dispute = dice.pick(
        run.disputes.filter(
          ({ card, refundedKobo }) => !refundedKobo && !(run.sinceBackup && card.isAfterBackup),
        ),
      );
      if (!dispute) return false;
      const amountKobo = dice.chance(0.5)
        ? dispute.amountKobo
        : dice.between(1, dispute.amountKobo);
      update(dispute, { refundedKobo: amountKobo });
      return run.world.control('card', { ...dispute.sale, action: 'refund', amountKobo });
    },
  ],
};
