import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { naira } from '@money-transfer/core/money/naira';
import { ok } from '../client';
import { postNotice } from '../notices';
import { makeLink } from '../stall';
import { TRANSACTION_PIN } from '../users';

const LOOKUPS = {
  transfer: 'bank?bankCode=000013&accountNumber=0123456789',
  cable: 'cable?provider=gotv&smartcardNumber=7012345678',
  electricity: 'meter?provider=ikeja&meterType=prepaid&meterNumber=04123456789',
};

export const AMOUNT_KOBO = naira(1_000);

/** Makes each thing when it is first asked for. */
function once(make) {
  const made = new Map();
  return (key = undefined) => made.get(key) ?? made.set(key, make(key)).get(key);
}

/** A user who has one record of every kind. `records` gives their ids, by the route that serves them. */
export async function newOwner(world) {
  const user = await world.createUser({ balanceKobo: naira(500_000) });
  const get = (path) => ok(user.api.get(path));
  const post = (path, body) => ok(user.api.post(path, { reference: randomUUID(), ...body }));

  async function bought(body) {
    const { id } = await ok(user.pay(body));
    await world.idle();
    return user.transaction(id);
  }

  const product = once(async (category) => {
    const provider = { cable: '&provider=gotv', data: '&provider=mtn' }[category] ?? '';
    const { items } = await get(`/products?category=${category}${provider}`);
    return items.toSorted((a, b) => a.priceKobo - b.priceKobo)[0];
  });
  const lookupId = once(async (type) => (await get(`/lookups/${LOOKUPS[type]}`)).lookupId);
  const payment = once(() => bought(user.airtime(AMOUNT_KOBO)));
  const swapPayoutKobo = once(async () => {
    const { items } = await get('/swaps/rates');
    return (AMOUNT_KOBO * items.find(({ network }) => network === 'mtn').rateBasisPoints) / 10_000;
  });
  const card = once(async () => {
    const fields = { type: 'card_create', amountKobo: 5 * AMOUNT_KOBO };
    const expectedTotalKobo = fields.amountKobo + DEFAULT_BUSINESS.fees.cardCreationKobo;
    const { detail } = await bought(user.payment({ ...fields, expectedTotalKobo }));
    return world.db
      .selectFrom('cards')
      .selectAll()
      .where('id', '=', detail.cardId)
      .executeTakeFirstOrThrow();
  });

  const cardPurchase = once(async () => {
    const { number } = await post(`/cards/${(await card()).id}/reveal`, { pin: TRANSACTION_PIN });
    await world.control('card', { action: 'capture', number, amountKobo: AMOUNT_KOBO });
    return (await get('/transactions?type=card_spend')).items[0];
  });

  const assistantLink = once(() => makeLink(user));

  const makers = {
    'assistant-links': assistantLink,
    transactions: payment,
    cards: card,
    'card-approvals': async () => {
      const { id: cardId } = await card();
      const challenge = { type: 'card_challenge', challengeId: randomUUID(), cardId };
      const sale = { merchant: 'Shop', amountKobo: AMOUNT_KOBO, code: '123456' };
      const expiresAt = '2100-01-01T00:00:00Z';
      await ok(postNotice(world, 'issuer', { ...challenge, ...sale, expiresAt }));
      return (await get('/card-approvals')).items[0];
    },
    subscriptions: async () => {
      const sale = { cardId: (await card()).id, merchant: 'Films', recurring: true };
      const charge = { type: 'card_clearing', kind: 'capture', id: randomUUID(), amountKobo: 100 };
      await ok(postNotice(world, 'issuer', { ...sale, ...charge, occurredAt: world.clock.now() }));
      const plan = (await get('/subscriptions')).items.find(({ merchant }) => merchant === 'Films');
      await ok(user.api.patch(`/subscriptions/${plan.id}`, { priceGuard: true }));
      const rise = {
        type: 'card_authorisation',
        authorisationId: randomUUID(),
        codeCheck: 'absent',
      };
      await ok(postNotice(world, 'issuer', { ...sale, ...rise, amountKobo: AMOUNT_KOBO }));
      return plan;
    },
    'card-purchases': cardPurchase,
    disputes: async () =>
      post(`/card-purchases/${(await cardPurchase()).id}/dispute`, { reason: 'fraudulent' }),
    alerts: async () => (await get('/alerts')).items[0],
    credits: async () => (await get('/credits')).items[0],
    beneficiaries: async () => post('/beneficiaries', { lookupId: await lookupId('transfer') }),
    tickets: () => post('/tickets', { subject: 'Help', message: 'Please.' }),
    swaps: async () =>
      post('/swaps', {
        network: 'mtn',
        airtimeKobo: AMOUNT_KOBO,
        expectedPayoutKobo: await swapPayoutKobo(),
      }),
    lists: async () => {
      const line = { type: 'airtime', amountKobo: AMOUNT_KOBO, phone: user.phone, network: 'mtn' };
      return (await post('/top-ups/lists', { name: 'Family', lines: [line] })).lists[0];
    },
    routines: () => {
      const lines = [user.airtime(AMOUNT_KOBO)];
      return post('/top-ups/routines', {
        name: 'Rent day',
        schedule: { every: 'month', day: 25 },
        lines,
      });
    },
    again: payment,
    recheck: payment,
    customers: async () => user,
  };
  const idOf = once(async (kind) => {
    if (!makers[kind]) throw new Error(`Teach owner.ts to make a record for /${kind}.`);
    return (await makers[kind]()).id;
  });

  return Object.assign(user, {
    bought,
    product,
    lookupId,
    paid: payment,
    card,
    async cardPurchaseId() {
      await idOf('subscriptions');
      return (await get('/transactions?type=card_spend')).items[0].id;
    },
    swapPayoutKobo,
    assistantLink,
    idOf,
    kinds: Object.keys(makers),
  });
}
