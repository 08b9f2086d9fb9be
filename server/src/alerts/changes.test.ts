import { withoutBalances } from '@money-transfer/core/money/hidden-balance';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from 'vitest';
import { inboxOf, openFeed, received, registerToken } from '../../test/alerts';
import { createCard } from '../../test/cards';
import { ok, sharedWorld } from '../../test/harness';

const world = sharedWorld();
const patiently = { timeout: 20_000 };

async function fundedUser(amountKobo) {
  const user = await world.createUser();
  await user.credit(amountKobo);
  return user;
}

test('the feed tells of each change that raises no alert, and only to its owner', async () => {
  const user = await fundedUser(naira(5_000));
  const card = await createCard(world, user, naira(1_000));
  await card.authorise(naira(9_000));
  const [feed, strangers] = [
    await openFeed(world.server, user),
    await openFeed(world.server, await world.createUser()),
  ];
  const changes = ({ events }) => events.filter(({ changed }) => changed).length;
  await expect.poll(() => [feed, strangers].map(changes), patiently).toEqual([1, 1]);

  const silently = {
    'a repeated decline': () => card.authorise(naira(9_000)),
    'a new name': () => ok(card.change({ name: 'Rent' })),
    'a freeze': () => ok(card.act('freeze')),
    'a saved number': () => ok(user.api.put('/top-ups/numbers/08035550101', { name: 'Mum' })),
    'a setting': () => ok(user.api.patch('/alerts/settings', { hideAmounts: true })),
  };
  for (const [name, change] of Object.entries(silently)) {
    const before = changes(feed);
    await change();
    await expect.poll(() => changes(feed), { ...patiently, message: name }).toBeGreaterThan(before);
  }
  expect(changes(strangers)).toBe(1);
});

test('every balance that we put in words can be hidden, and what moved stays', async () => {
  const user = await fundedUser(naira(9_777));
  await ok(user.api.patch('/alerts/settings', { lowBalanceKobo: naira(9_000) }));
  const card = await createCard(world, user, naira(2_000));
  const { authorisationId } = await card.authorise(naira(223));
  const refusals = [await card.withdraw(naira(5_000)), await card.fund(naira(7_554))];
  await card.capture(naira(2_777), { authorisationId });
  refusals.push(await card.withdraw(naira(1)));
  const { blockers } = await ok(user.api.get('/account/closing'));

  const said = [
    ...(await inboxOf(user)).map(({ body }) => body),
    ...refusals.map(({ body }) => body.message),
    ...blockers,
  ];
  // Every balance, debt and shortfall ends in 777, as do the first credit and the capture.
  const figures = (texts) => texts.join(' ').match(/₦[\d,]*777/g);
  expect(figures(said).length).toBeGreaterThan(10);
  expect(figures(said.map(withoutBalances))).toEqual(['₦2,777', '₦9,777']);
});

test('a device that hides its balance gets pushes without it', async () => {
  const user = await fundedUser(naira(700));
  await registerToken(user, { hideBalance: true });
  await user.credit(naira(50));
  const { push } = await received(world, user);
  expect(push[0].text).toMatch(/₦50 from .* Balance ₦•••\./);
});
