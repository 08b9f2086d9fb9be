// A number's network is kept in `top_up_numbers` alone. An edit or a delivery changes it, and every
// quote follows it.
import type { SavedNumber, TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { nearestBundle, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { guessNetwork, type Network } from '@money-transfer/core/top-ups/networks';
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

// The wallet's lock guards these rows. A purchase made before the latest edit changes nothing.
const learnAndName = statement<{ id: string; name: string }>(`
  WITH decided AS MATERIALIZED (
    SELECT bought.*, saved.name, saved.network AS known, saved.network_set_at
    FROM json_to_recordset($1) AS bought (
      id uuid, owner_id uuid, number text, network text, paid_at timestamptz, delivered boolean, as_guessed boolean
    ) LEFT JOIN LATERAL (
      SELECT * FROM top_up_numbers WHERE user_id = owner_id AND phone = number LIMIT 1
    ) AS saved ON true
  ), learnt AS (
    INSERT INTO top_up_numbers AS kept (user_id, phone, network, network_set_at, network_set_by, as_guessed)
    SELECT DISTINCT ON (owner_id, number) owner_id, number, network, paid_at, id, as_guessed FROM decided
    WHERE delivered AND network IS DISTINCT FROM known AND (network_set_at > paid_at) IS NOT TRUE
    ORDER BY owner_id, number, paid_at DESC
    ON CONFLICT (user_id, phone) DO UPDATE SET network = excluded.network, former_network = kept.network,
      network_set_at = excluded.network_set_at, network_set_by = excluded.network_set_by,
      as_guessed = excluded.as_guessed
  )
  SELECT id, name FROM decided WHERE name IS NOT NULL`);

/** Keeps the network of each delivery, and gives the saved name of each recipient who has one. */
export async function noteRecipients(
  tx: Tx,
  payments: TransactionRow[],
): Promise<Map<string, string>> {
  const decided = payments.map(({ id, userId, status, createdAt, counterparty }) => ({
    id,
    owner_id: userId,
    number: counterparty.phone,
    network: counterparty.network,
    paid_at: createdAt,
    delivered: status === 'successful',
    as_guessed: counterparty.network === guessNetwork(stored(counterparty.phone)),
  }));
  const named = await learnAndName(tx, JSON.stringify(decided));
  return new Map(named.map(({ id, name }) => [id, name]));
}

const restoreNetwork = statement(`
  UPDATE top_up_numbers SET network = former_network, network_set_by = NULL, as_guessed = false
  WHERE user_id = $1 AND phone = $2 AND network_set_by = $3`);

/** A delivery that was reversed proves nothing. */
export async function unlearnNetwork(tx: Tx, _now: Date, payment: TransactionRow): Promise<void> {
  await restoreNetwork(tx, payment.userId, payment.counterparty.phone, payment.id);
}
