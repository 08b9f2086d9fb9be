// What a card and its alerts say of money that is owed, on its way, or passing through.
import { naira } from '@money-transfer/core/money/naira';
import { afterEach, expect, it } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { alertsTitled, holder, world } from '../../../test/worlds/cards';

const bodiesOf = async (user, title) => (await alertsTitled(user, title)).map(({ body }) => body);

afterEach(() => world.control('switches', { payment: 'succeed' }));

it('funding on its way counts against a debt on every card, whose decline goes once it is paid', async () => {
  const { user, card } = await holder();
  const other = await createCard(world, user, naira(500));
  await card.capture(naira(7_000));
  await other.authorise(100);
  for (const title of ['Card owes money', 'Card declined']) {
    expect(await alertsTitled(user, title)).toMatchObject([
      { link: { cardId: card.id, amountKobo: naira(2_000), targetKobo: 0 } },
    ]);
  }

  await world.control('switches', { payment: 'hang' });
  const funding = user.payment({ type: 'card_fund', amountKobo: naira(1_500), cardId: card.id });
  const { id: transactionId } = await ok(user.pay(funding));
  const debt = { cardId: card.id, owedKobo: naira(2_000), dueKobo: naira(500) };
  const { items } = await ok(user.api.get('/cards'));
  expect([other, card].map(({ id }) => items.find((one) => one.id === id))).toMatchObject([
    { debt, lastDecline: { reason: 'card_owing' } },
    { debt, pendingFunding: [{ transactionId, amountKobo: naira(1_500) }] },
  ]);

  await world.control('switches', { payment: 'succeed' });
  await world.control('notice', { transactionId, outcome: 'successful' });
  await card.refund(naira(500));
  for (const shown of [await card.read(), await other.read()]) {
    expect([shown.debt, shown.pendingFunding, shown.lastDecline]).toEqual([
      undefined,
      undefined,
      null,
    ]);
  }
});

it('each alert says whose balance it gives, and where the money went', async () => {
  const { user, card } = await holder({ name: 'Films' });
  const title = `Films •••• ${card.secrets.number.slice(-4)}`;
  await ok(card.fund(naira(1_000)));
  await ok(card.withdraw(naira(1_000)));
  expect([
    ...(await bodiesOf(user, 'Card created')),
    ...(await bodiesOf(user, 'Card funded')),
    ...(await bodiesOf(user, 'Money back from your card')),
  ]).toEqual(
    ['4,000', '3,000', '4,000'].map((left) => expect.stringContaining(`Wallet balance ₦${left}.`)),
  );

  const { authorisationId } = await card.authorise(naira(4_000));
  await card.void(naira(1_000), { authorisationId });
  await card.capture(naira(3_500));
  await card.void(naira(1_000), { authorisationId });
  await ok(card.act('terminate'));
  await card.void(naira(1_000), { authorisationId });
  await card.void(naira(1_000), { authorisationId });
  await card.refund(naira(200));
  expect((await bodiesOf(user, 'Hold released')).map((body) => body.split('” ')[1])).toEqual([
    `is back on ${title}.`,
    `went toward what ${title} owed.`,
    `paid what ${title} owed, and the rest is in your wallet.`,
    'is in your wallet.',
  ]);
  expect((await bodiesOf(user, 'Card charged'))[0]).toMatch(/Card \d{4} owes ₦1,500\.$/);
  expect((await bodiesOf(user, 'Card refunded'))[0]).toMatch(/₦200 goes on to your wallet\.$/);
});
