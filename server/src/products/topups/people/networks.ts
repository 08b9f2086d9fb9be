// A number's network is kept in `top_up_numbers` alone. An edit or a delivery changes it, and every
// quote follows it.
import type { SavedNumber, TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { nearestBundle, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { guessNetwork, type Network } from '@money-transfer/core/top-ups/networks';
import type { Recipients } from '../../../money/deps';
import type { TransactionRow } from '../../../money/ledger/tables';
import { stored } from '../../../money/payment-kind';
import type { Db, Tx } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import { bundlesOnSale, quoteLines } from '../plans/bundles';

export interface Owned {
  userId: string;
  phone: string;
}

type Kept = SavedNumber & { removedAt: Date | null };

export type NumberBook = (number: Owned) => Kept | undefined;

const selectNumbers = statement<Kept & Owned>(`
  SELECT saved.* FROM unnest($1::uuid[], $2::text[]) AS wanted (owner_id, number), LATERAL (
    SELECT user_id, phone, name, network, removed_at FROM top_up_numbers
    WHERE user_id = owner_id AND phone = number LIMIT 1
  ) AS saved`);

export async function readNumbers(db: Db, numbers: Owned[]): Promise<NumberBook> {
  const rows = await selectNumbers(
    db,
    numbers.map(({ userId }) => userId),
    numbers.map(({ phone }) => phone),
  );
  const byKey = new Map(rows.map((row) => [row.userId + row.phone, row]));
  return ({ userId, phone }) => byKey.get(userId + phone);
}

/** The top-up on its number's network. The same object comes back when it is there already. */
export type Mover = (userId: string, topUp: TopUp) => Promise<TopUp>;

export function moverOf(db: Db, book: NumberBook): Mover {
  const shelves = new Map<Network, Promise<Bundle[]>>();
  return async (userId, topUp) => {
    const { phone, bundle, amountKobo, network: movedFrom } = topUp;
    const network = book({ userId, phone })?.network ?? movedFrom;
    if (network === movedFrom) return topUp;
    const moved = { phone, network, amountKobo, movedFrom };
    if (!bundle) return moved;

    const shelf = shelves.get(network) ?? bundlesOnSale(db, network);
    shelves.set(network, shelf);
    const nearest = nearestBundle({ ...bundle, provider: network }, await shelf);
    return nearest
      ? { ...moved, bundle: nearest, amountKobo: nearest.priceKobo }
      : { ...moved, bundle: { ...bundle, active: false } };
  };
}

/** One user's top-ups, each on its number's network. */
export async function followNetworks(db: Db, userId: string, topUps: TopUp[]): Promise<TopUp[]> {
  const numbers = topUps.map(({ phone }) => ({ userId, phone }));
  const move = moverOf(db, await readNumbers(db, numbers));
  return Promise.all(topUps.map((topUp) => move(userId, topUp)));
}

export const quoteFor = async (db: Db, userId: string, lines: TopUpPurchase[]): Promise<TopUp[]> =>
  followNetworks(db, userId, await quoteLines(db, lines));

export const savedNumbers: Recipients = {
  noteOf({ type, counterparty: { phone, network } }) {
    if (type !== 'airtime' && type !== 'data') return undefined;
    return { phone, network, asGuessed: network === guessNetwork(stored(phone)) };
  },

  nameSql: `SELECT name FROM top_up_numbers WHERE user_id = "userId" AND phone = note ->> 'phone'`,

  // The wallet's lock guards these rows. A purchase made before the latest edit changes nothing.
  learnSql: `
    INSERT INTO top_up_numbers AS kept (user_id, phone, network, network_set_at, network_set_by, as_guessed)
    SELECT DISTINCT ON (1, 2)
      "userId", note ->> 'phone', note ->> 'network', created_at, id, (note -> 'asGuessed')::boolean
    FROM saved WHERE status = 'successful' AND note IS NOT NULL AND note ->> 'network' IS DISTINCT FROM (
      SELECT network FROM top_up_numbers WHERE user_id = "userId" AND phone = note ->> 'phone'
    )
    ORDER BY 1, 2, created_at DESC
    ON CONFLICT (user_id, phone) DO UPDATE SET network = excluded.network, former_network = kept.network,
      network_set_at = excluded.network_set_at, network_set_by = excluded.network_set_by,
      as_guessed = excluded.as_guessed
    WHERE (kept.network_set_at > excluded.network_set_at) IS NOT TRUE`,
};

const creditLaterDelivery = statement<{ networkSetBy: string | null }>(`
  UPDATE top_up_numbers AS kept SET network_set_by = (
    SELECT id FROM transactions
    WHERE user_id = $1 AND type IN ('airtime', 'data') AND created_at >= kept.network_set_at
      AND id <> $3 AND status = 'successful'
      AND counterparty ->> 'phone' = $2 AND counterparty ->> 'network' = kept.network
    LIMIT 1
  )
  WHERE user_id = $1 AND phone = $2 AND network_set_by = $3 RETURNING network_set_by`);

const restoreNetwork = statement(`
  UPDATE top_up_numbers SET network = former_network, as_guessed = false
  WHERE user_id = $1 AND phone = $2`);

/** A delivery that was reversed proves nothing, but a later one on that network still does. */
export async function unlearnNetwork(tx: Tx, _now: Date, payment: TransactionRow): Promise<void> {
  const { id, userId, counterparty } = payment;
  const [learnt] = await creditLaterDelivery(tx, userId, counterparty.phone, id);
  if (learnt && !learnt.networkSetBy) await restoreNetwork(tx, userId, counterparty.phone);
}
