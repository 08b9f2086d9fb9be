import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { ok } from './client';
import { TRANSACTION_PIN } from './users';

export const cardOrder = (user, amountKobo, fields = {}) =>
  user.payment({
    type: 'card_create',
    amountKobo,
    expectedTotalKobo: amountKobo + DEFAULT_BUSINESS.fees.cardCreationKobo,
    ...fields,
  });

/** A funded card, with what its holder and a merchant can do to it. */
export async function createCard(world, user, amountKobo, fields = {}) {
  const creation = await ok(user.pay(cardOrder(user, amountKobo, fields)));
  return cardMadeBy(world, user, creation);
}

async function cardMadeBy(world, user, creation) {
  await world.idle();
  const id = creation.detail.cardId;
  const act = (action, body = {}) =>
    user.api.post(`/cards/${id}/${action}`, { pin: TRANSACTION_PIN, ...body });
  const secrets = await ok(act('reveal'));
  const merchantDoes =
    (action) =>
    (amountKobo = undefined, more = {}) =>
      world.control('card', { number: secrets.number, action, amountKobo, ...more });

  const card = {
    id,
    creation,
    secrets,
    act,
    read: () => ok(user.api.get(`/cards/${id}`)),
    money: () => card.read().then(({ balance, held }) => [balance, held]),
    list: async (name) => (await ok(user.api.get(`/cards/${id}/${name}`))).items,
    change: (change) => user.api.patch(`/cards/${id}`, { pin: TRANSACTION_PIN, ...change }),
    withdraw: (amountKobo, reference = randomUUID()) => act('withdraw', { amountKobo, reference }),
    /** Gives the new card. */
    replace: async () =>
      cardMadeBy(world, user, await ok(act('replace', { reference: randomUUID() }))),
    /** Authorises and captures, and gives the purchase as History has it. */
    async buy(amountKobo, more = {}) {
      const { authorisationId } = await card.authorise(amountKobo, more);
      await card.capture(amountKobo, { ...more, authorisationId });
      return { ...(await user.history('?type=card_spend'))[0], authorisationId };
    },
    async fund(amountKobo) {
      const reply = await user.pay(user.payment({ type: 'card_fund', amountKobo, cardId: id }));
      await world.idle();
      return reply;
    },
    authorise: merchantDoes('authorise'),
    challenge: merchantDoes('challenge'),
    raise: merchantDoes('raise'),
    capture: merchantDoes('capture'),
    void: merchantDoes('void'),
    expire: merchantDoes('expire'),
    refund: merchantDoes('refund'),
    closeByIssuer: merchantDoes('close'),
    /** Null when the purchase is approved. */
    reasonFor: async (amountKobo, more = {}) => (await card.authorise(amountKobo, more)).reason,
  };
  return card;
}

export const dispute = (user, purchase, reason = 'fraudulent') =>
  user.api.post(`/card-purchases/${purchase.id}/dispute`, { reason, note: 'Not mine.' });

/** What the ledger's entries add up to, for one owner's accounts. */
export async function enteredFor(world, ownerId) {
  const rows = await world.db
    .selectFrom('entries')
    .select(({ fn }) => ['account', fn.sum('amountKobo').as('kobo')])
    .where('ownerId', '=', ownerId)
    .groupBy('account')
    .execute();
  return {
    wallet: 0,
    card: 0,
    card_hold: 0,
    ...Object.fromEntries(rows.map((r) => [r.account, r.kobo])),
  };
}
