// Two nodes on one PostgreSQL, with the issuer's requests going to each in turn.
import { naira, sumKobo } from '@money-transfer/core/money/naira';
import { beforeAll, expect, it } from 'vitest';
import { createCard, enteredFor } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

beforeAll(async () => world.sandbox.connect([world.server.url, (await world.addNode()).url]));

const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

async function holder() {
  const user = await world.createUser({ balanceKobo: naira(11_000) });
  return { user, card: await createCard(world, user, naira(10_000)) };
}

const approvedOf = async (card, count, amountKobo, more = () => ({})) =>
  (await times(count, (index) => card.authorise(amountKobo, more(index)))).filter(
    ({ approved }) => approved,
  );

it('purchases that race never hold more than the card has', async () => {
  const { card } = await holder();
  expect(await approvedOf(card, 40, naira(700))).toHaveLength(14);
  expect(await card.money()).toEqual([naira(200), naira(9_800)]);
  expect(await enteredFor(world, card.id)).toMatchObject({
    card: naira(200),
    card_hold: naira(9_800),
  });
});

it.each([
  ['a daily limit', { dailyLimitKobo: naira(350) }, 3],
  ['a monthly limit', { monthlyLimitKobo: naira(500) }, 5],
  ['single use', { singleUse: true }, 1],
  ['the first merchant', { merchantLock: true }, 1],
])('purchases that race keep to %s', async (_control, change, allowed) => {
  const { card } = await holder();
  await ok(card.change(change));
  const atManyShops = (index) => ({ merchant: `Shop ${index}` });
  expect(await approvedOf(card, 20, naira(100), atManyShops)).toHaveLength(allowed);
});

it('a card opened for one payment takes one of many', async () => {
  const { card } = await holder();
  await ok(card.act('freeze'));
  await ok(card.act('open-once'));
  expect(await approvedOf(card, 20, naira(100))).toHaveLength(1);
});

it('copies of one request and one capture move money once', async () => {
  const { card } = await holder();
  const sale = { authorisationId: `sale-${card.id}`, clearingId: `capture-${card.id}` };
  expect(await approvedOf(card, 12, naira(900), () => sale)).toHaveLength(12);
  await times(12, () => card.capture(naira(400), sale));
  expect(await card.money()).toEqual([naira(9_100), naira(500)]);
});

it('purchases and withdrawals that race share the money exactly', async () => {
  for (let round = 0; round < 3; round += 1) {
    const { user, card } = await holder();
    const buyInTurn = async () => [
      await card.reasonFor(naira(500)),
      await card.reasonFor(naira(500)),
      await card.reasonFor(naira(500)),
    ];
    const [withdrawals, reasons] = await Promise.all([
      times(15, () => card.withdraw(naira(500))),
      times(6, buyInTurn),
    ]);
    const withdrawn = withdrawals.filter(({ status }) => status === 200).length;
    const bought = reasons.flat().filter((reason) => reason === null).length;
    expect(withdrawn + bought).toBe(20);
    expect([await user.balanceKobo(), await card.money()]).toEqual([
      naira(500) * withdrawn,
      [0, naira(500) * bought],
    ]);
  }
});

it('purchases that race a termination are either paid or returned, never both', async () => {
  for (let round = 0; round < 3; round += 1) {
    const { user, card } = await holder();
    async function buyUntilDeclined() {
      let spentKobo = 0;
      for (;;) {
        const { approved, authorisationId } = await card.authorise(naira(300));
        if (!approved) return spentKobo;
        await card.capture(naira(200), { authorisationId, final: true });
        spentKobo += naira(200);
      }
    }
    const [spent] = await Promise.all([
      times(8, buyUntilDeclined),
      times(3, () => card.act('terminate')),
      card.withdraw(naira(1_000)),
    ]);
    await world.sandbox.noticesDrained();
    expect(await card.read()).toMatchObject({ status: 'terminated', balance: 0, held: 0 });
    expect(await user.balanceKobo()).toBe(naira(10_000) - sumKobo(spent));
  }
});
