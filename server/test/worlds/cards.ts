// The world that each file of card tests starts from.
import { naira } from '@money-transfer/core/money/naira';
import { createCard } from '../cards';
import { sharedWorld } from '../harness';
import { closingBlocker } from '../../src/products/cards/guards';

export const world = sharedWorld();

/** A ₦5,000 card, with ₦4,000 left in the wallet. */
export async function holder(fields = {}) {
  const user = await world.createUser({ balanceKobo: naira(10_000) });
  return { user, card: await createCard(world, user, naira(5_000), fields) };
}

export const alertsTitled = (user, title) =>
  world.db
    .selectFrom('alerts')
    .select(['body', 'link'])
    .where('userId', '=', user.id)
    .where('title', '=', title)
    .orderBy('position')
    .execute();

export const flagsOf = async (user) =>
  (await world.db.selectFrom('flags').select('kind').where('userId', '=', user.id).execute()).map(
    ({ kind }) => kind,
  );

export const blockerOf = (user) =>
  world.db.transaction().execute((tx) => closingBlocker(tx, user.id));
