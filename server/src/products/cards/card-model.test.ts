// Random card events, repeated and reordered, against a model that is only sums.
import { randomUUID } from 'node:crypto';
import { naira, sumKobo } from '@money-transfer/core/money/naira';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  DISPUTED_KOBO,
  FUNDING_KOBO,
  newModel,
  OPENING_KOBO,
  step,
} from '../../../test/card-model';
import { createCard, dispute, enteredFor } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { TRANSACTION_PIN as pin } from '../../../test/users';

const world = sharedWorld();

const WEIGHTS = {
  authorise: 9,
  check: 1,
  raise: 6,
  capture: 4,
  void: 2,
  expiry: 1,
  refund: 2,
  dispute: 1,
  won: 3,
  lost: 1,
  refundDisputed: 3,
  fund: 2,
  withdraw: 2,
  freeze: 1,
  unfreeze: 2,
  replace: 4,
  terminate: 1,
};

const event = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  card: fc.nat(1),
  purchase: fc.nat(2),
  amountKobo: fc.integer({ min: 1, max: naira(1_500) }),
  final: fc.boolean(),
  // The issuer names the card's first number, whatever has replaced it.
  isLate: fc.constantFrom(false, false, true),
});

/** Every event once and some of them twice, in any order. */
const deliveries = fc
  .array(fc.noBias(event), { minLength: 18, maxLength: 24 })
  .map((events) => events.map((fields, id) => ({ ...fields, id })))
  .chain((events) => fc.subarray(events).map((repeats) => [...events, ...repeats]))
  .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));

/** `ids` are the card's numbers, oldest first, and `named` is the one that the issuer names. */
async function deliver(user, { ids, disputed }, reference, event) {
  const { kind, purchase, amountKobo, final, named } = event;
  const sale = {
    cardId: ids[named],
    authorisationId: `sale-${purchase}`,
    amountKobo,
    merchant: 'Shop',
  };
  const notify = (notice) => ok(postNotice(world, 'issuer', { ...sale, ...notice }));
  const ask = (more) => notify({ type: 'card_authorisation', codeCheck: 'absent', ...more });
  const occurredAt = world.clock.now().toISOString();
  const clear = (more) =>
    notify({ type: 'card_clearing', id: reference, final, occurredAt, ...more });
  const cardId = ids.at(-1);
  const act = () => user.api.post(`/cards/${cardId}/${kind}`, { pin, reference, amountKobo });

  switch (kind) {
    case 'authorise':
      return ask({});
    case 'check':
      return ask({ authorisationId: reference, amountKobo: 0 });
    case 'raise':
      return ask({ raiseId: reference });
    case 'dispute':
      return dispute(user, disputed);
    case 'won':
    case 'lost':
      return notify({ type: 'card_dispute', clearingId: disputed.partnerRef, status: kind });
    case 'refundDisputed':
      return clear({ kind: 'refund', authorisationId: disputed.authorisationId });
    case 'fund':
      await user.pay(user.payment({ type: 'card_fund', cardId, amountKobo, reference }));
      return world.idle();
    case 'replace': {
      const newId = (await act()).body.detail?.cardId;
      if (newId) ids.push(newId);
      return world.idle();
    }
    case 'withdraw':
    case 'freeze':
    case 'unfreeze':
    case 'terminate':
      return act();
    default:
      return clear({ kind });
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
  for (const id of cards.flatMap(({ ids }) => ids)) {
    const { balance, held, replacedBy } = await ok(user.api.get(`/cards/${id}`));
    const holds = await ok(user.api.get(`/cards/${id}/holds`));
    expect(await enteredFor(world, id)).toMatchObject({ card: balance, card_hold: held });
    expect(sumKobo(holds.items.map(({ heldKobo }) => heldKobo))).toBe(held);
    if (replacedBy) expect([balance, held]).toEqual([0, 0]);
    onCardsKobo += balance + held;
  }
  expect(walletKobo + onCardsKobo + spentKobo + feesKobo).toBe(OPENING_KOBO);
}

async function openCard(user) {
  const card = await createCard(world, user, FUNDING_KOBO);
  return { ids: [card.id], disputed: await card.buy(DISPUTED_KOBO, { merchant: 'Kemi Gadgets' }) };
}

it('wallet, cards, holds, spending and fees always add up', { timeout: 300_000 }, async () => {
  const seen = new Set();
  const property = fc.asyncProperty(deliveries, async (events) => {
    const user = await world.createUser({ balanceKobo: OPENING_KOBO });
    const cards = [await openCard(user), await openCard(user)];
    const references = events.map(() => randomUUID());
    const numbersNamed = [];
    const model = newModel(seen);

    for (const fields of events) {
      const card = cards[fields.card];
      numbersNamed[fields.id] ??= fields.isLate ? 0 : card.ids.length - 1;
      const event = { ...fields, named: numbersNamed[fields.id] };
      await deliver(user, card, references[event.id], event);
      step(model, event);
      const { free, sales, status } = model.cards[event.card];
      expect(await ok(user.api.get(`/cards/${card.ids.at(-1)}`))).toMatchObject({
        status,
        balance: free,
        held: sumKobo([...sales.values()].map(({ held }) => held)),
      });
    }
    await expectBooksToAddUp(user, cards, model);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 14, endOnFailure: true });
  expect([...seen].sort()).toEqual([
    'a late clearing',
    'a raise',
    'a refund after a win',
    'a replacement with holds',
    'a win after a refund',
  ]);
});
