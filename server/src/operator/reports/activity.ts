// What customers did in a day: by product and network, by the hour, and the SMS that it took.
import { after, DAY_MS } from '@money-transfer/core/common/time';
import type { TransactionType } from '@money-transfer/core/money/transaction';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { sql } from 'kysely';
import type { Db, Tx } from '../../platform/db/database';
import { only } from '../../platform/db/statement';

/** Money that comes back from a card is stored as a credit, and is no new money. */
export type Product = TransactionType | 'card_return';

interface Outcomes {
  successful: number;
  /** Reversed ones included. */
  failed: number;
  pending: number;
}

export interface Tally extends Outcomes {
  count: number;
  /** Of the successful ones, without fees. */
  valueKobo: number;
  /** The successful share of those decided. Null for what is recorded only once it has happened. */
  successRate: number | null;
  /** From the debit to the partner's word that it was delivered. */
  medianDeliveryMs: number | null;
  p95DeliveryMs: number | null;
}

export type NetworkTally = Tally & { network: Network };
export type ProductTally = Tally & { product: Product; networks: NetworkTally[] };
export type HourTally = Outcomes & { hour: number };

export interface SmsSent {
  alerts: number;
  codes: number;
}

const NEVER_FAIL: Product[] = [
  'credit',
  'card_return',
  'card_spend',
  'card_refund',
  'reversal',
  'recovery',
];

const OUTCOMES = sql`
  count(*) FILTER (WHERE status = 'successful') AS successful,
  count(*) FILTER (WHERE status IN ('failed', 'reversed')) AS failed,
  count(*) FILTER (WHERE status = 'pending') AS pending`;

interface TallyRow extends Outcomes, Pick<Tally, 'count' | 'valueKobo'> {
  product: Product;
  network: Network | null;
  isWholeProduct: boolean;
  deliveryMs: [number, number] | null;
}

function tallyOf(row: TallyRow): Tally {
  const { product, count, successful, failed, pending, valueKobo, deliveryMs } = row;
  const decided = NEVER_FAIL.includes(product) ? 0 : successful + failed;
  return {
    count,
    successful,
    failed,
    pending,
    valueKobo,
    successRate: decided > 0 ? successful / decided : null,
    medianDeliveryMs: deliveryMs?.[0] ?? null,
    p95DeliveryMs: deliveryMs?.[1] ?? null,
  };
}

/** The transactions made in the day from `start`, as they stand now. The largest value is first. */
export async function tallyProducts(db: Tx, start: Date): Promise<ProductTally[]> {
  // Room to sort a busy day in memory, for the percentiles.
  await sql`SET LOCAL work_mem = '128MB'`.execute(db);
  const { rows } = await sql<TallyRow>`
    SELECT product, network, grouping(network) = 1 AS is_whole_product, count(*), ${OUTCOMES},
      coalesce(sum(amount_kobo) FILTER (WHERE status = 'successful'), 0) AS value_kobo,
      percentile_disc(ARRAY[0.5, 0.95]) WITHIN GROUP (ORDER BY delivery_ms) AS delivery_ms
    FROM (
      SELECT status, amount_kobo, (counterparty ->> 'network') COLLATE "C" AS network,
        CASE WHEN type = 'credit' AND detail ? 'cardId' THEN 'card_return' ELSE type END AS product,
        CASE WHEN status = 'successful' AND sent_at IS NOT NULL
          THEN round(date_part('epoch', updated_at - created_at) * 1000) END AS delivery_ms
      FROM transactions WHERE created_at >= ${start} AND created_at < ${after(start, DAY_MS)}
    ) AS made
    GROUP BY product, ROLLUP (network) ORDER BY value_kobo DESC, product, network`.execute(db);

  return rows
    .filter(({ isWholeProduct }) => isWholeProduct)
    .map((whole) => ({
      product: whole.product,
      ...tallyOf(whole),
      networks: rows.flatMap((row) =>
        row.product === whole.product && row.network
          ? { network: row.network, ...tallyOf(row) }
          : [],
      ),
    }));
}

/** Payments out of wallets, in each of the 24 hours from `start`. */
export async function tallyHours(db: Db, start: Date): Promise<HourTally[]> {
  const { rows } = await sql<HourTally>`
    SELECT floor(date_part('epoch', created_at - ${start}::timestamptz) / 3600)::int AS hour, ${OUTCOMES}
    FROM transactions WHERE created_at >= ${start} AND created_at < ${after(start, DAY_MS)}
      AND direction = 'out' AND type NOT IN (${sql.join(NEVER_FAIL)})
    GROUP BY 1`.execute(db);
  return Array.from(
    { length: 24 },
    (_, hour) =>
      rows.find((row) => row.hour === hour) ?? { hour, successful: 0, failed: 0, pending: 0 },
  );
}

/** What the gateway took in the day from `start`. */
export async function countSms(db: Db, start: Date): Promise<SmsSent> {
  const { rows } = await sql<SmsSent>`
    SELECT coalesce(sum(count) FILTER (WHERE kind = 'alert'), 0) AS alerts,
      coalesce(sum(count) FILTER (WHERE kind = 'code'), 0) AS codes
    FROM sent_sms WHERE sent_at >= ${start} AND sent_at < ${after(start, DAY_MS)}`.execute(db);
  return only(rows);
}
