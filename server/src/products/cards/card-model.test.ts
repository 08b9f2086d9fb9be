// Random card events, repeated and reordered, against a model that is only sums.
import { randomUUID } from 'node:crypto';
import { CARD_CREATION_FEE_KOBO } from '@money-transfer/core/money/limits';
import { naira, sumKobo } from '@money-transfer/core/money/naira';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCard, enteredFor } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';
import { postNotice } from '../../../test/notices';

const world = sharedWorld();

const OPENING_KOBO = naira(100_000);
const FUNDING_KOBO = naira(2_000);

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind)));

const event = fc.record({
  kind: weighted({
    authorise: 8,
    capture: 5,
    void: 2,
    expiry: 1,
    refund: 3,
    fund: 2,
    withdraw: 3,
    freeze: 1,
    unfreeze: 2,
    terminate: 1,
  }),
  card: fc.nat(1),
  purchase: fc.nat(5),
  amountKobo: fc.integer({ min: 1, max: naira(1_500) }),
  final: fc.boolean(),
});

/** Every event once and some of them twice, in any order. */
const deliveries = fc
  .array(event, { minLength: 12, maxLength: 20 })
  .map((events) => events.map((fields, id) => ({ ...fields, id })))
  .chain((events) => fc.subarray(events).map((repeats) => [...events, ...repeats]))
  .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));

function newModel() {
  const cards = [0, 1].map(() => ({ free: FUNDING_KOBO, holds: new Map(), status: 'active' }));
  const feesKobo = cards.length * CARD_CREATION_FEE_KOBO;
  const walletKobo = OPENING_KOBO - feesKobo - cards.length * FUNDING_KOBO;
  return { cards, walletKobo, spentKobo: 0, booked: new Set() };
}

function step(model, { id, kind, card: index, purchase, amountKobo, final }) {
  if (model.booked.has(id)) return;
  const card = model.cards[index];
  const isOpen = card.status !== 'terminated';
  const canPay = isOpen && model.cards.every(({ free }) => free >= 0) && amountKobo <= card.free;
  const heldKobo = card.holds.get(purchase) ?? 0;
  const hold = (kobo) => {
    card.free += heldKobo - kobo;
    card.holds.set(purchase, kobo);
  };
  const fromWallet = (kobo) => {
    model.walletKobo -= kobo;
    card.free += kobo;
    model.booked.add(id);
  };
  const spend = (kobo) => {
    model.spentKobo += kobo;
    card.free -= kobo;
  };

  if (kind === 'authorise' && !card.holds.has(purchase)) {
    hold(canPay && card.status === 'active' ? amountKobo : 0);
  }
  if (['capture', 'void', 'expiry'].includes(kind)) {
    hold(kind === 'capture' && final ? 0 : Math.max(0, heldKobo - amountKobo));
  }
  if (kind === 'capture') spend(amountKobo);
  if (kind === 'refund') spend(-amountKobo);
  if (['capture', 'void', 'expiry', 'refund'].includes(kind)) model.booked.add(id);
  if (kind === 'fund' && (isOpen || card.free < 0)) fromWallet(amountKobo);
  if (kind === 'withdraw' && canPay) fromWallet(-amountKobo);
  const statusAfter = { freeze: 'frozen', unfreeze: 'active', terminate: 'terminated' }[kind];
  if (isOpen && statusAfter) card.status = statusAfter;

  if (card.status === 'terminated' && card.free > 0) {
    model.walletKobo += card.free;
    card.free = 0;
  }
}

async function deliver(user, card, reference, { kind, purchase, amountKobo, final }) {
  const sale = {
    cardId: card.id,
    authorisationId: `sale-${purchase}`,
    amountKobo,
    merchant: 'Shop',
  };
  const notify = (notice) => ok(postNotice(world, 'issuer', { ...sale, ...notice }));
  switch (kind) {
    case 'authorise':
      return notify({ type: 'card_authorisation', codeCheck: 'absent' });
    case 'fund':
      await user.pay(user.payment({ type: 'card_fund', cardId: card.id, amountKobo, reference }));
      return world.idle();
    case 'withdraw':
      return card.withdraw(amountKobo, reference);
    case 'freeze':
    case 'unfreeze':
    case 'terminate':
      return card.act(kind);
    default:
      return notify({
        type: 'card_clearing',
        id: reference,
        kind,
        final,
        occurredAt: world.clock.now().toISOString(),
      });
  }
}

async function expectBooksToAddUp(user, cards, model) {
  const history = await user.history('?limit=100');
  const total = (type) =>
    sumKobo(history.filter((row) => row.type === type).map((row) => row.amountKobo));
  const spentKobo = total('card_spend') - total('card_refund');
  const feesKobo = sumKobo(history.map(({ feeKobo }) => feeKobo));
  const walletKobo = await user.balanceKobo();
  expect([walletKobo, spentKobo]).toEqual([model.walletKobo, model.spentKobo]);
  expect((await enteredFor(world, user.id)).wallet).toBe(walletKobo);

  let onCardsKobo = 0;
  for (const card of cards) {
    const [balance, held] = await card.money();
    expect(await enteredFor(world, card.id)).toMatchObject({ card: balance, card_hold: held });
    expect(sumKobo((await card.list('holds')).map(({ heldKobo }) => heldKobo))).toBe(held);
    onCardsKobo += balance + held;
  }
  expect(walletKobo + onCardsKobo + spentKobo + feesKobo).toBe(OPENING_KOBO);
}

it('wallet, cards, holds, spending and fees always add up', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(deliveries, async (events) => {
    const user = await world.createUser({ balanceKobo: OPENING_KOBO });
    const cards = [
      await createCard(world, user, FUNDING_KOBO),
      await createCard(world, user, FUNDING_KOBO),
    ];
    const references = events.map(() => randomUUID());
    const model = newModel();

    for (const event of events) {
      const card = cards[event.card];
      await deliver(user, card, references[event.id], event);
      step(model, event);
      const { free, holds, status } = model.cards[event.card];
      expect(await card.read()).toMatchObject({
        status,
        balance: free,
        held: sumKobo([...holds.values()]),
      });
    }
    await expectBooksToAddUp(user, cards, model);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 15, endOnFailure: true });
});
