import { isOnSale } from '@money-transfer/core/business/terms';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import type { Saving } from '@money-transfer/core/top-ups/api';
import { ADVICE_DAYS, cheaperPlan, type Bought } from '@money-transfer/core/top-ups/bundle-advice';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';
import { bundlesOnSale } from './bundles';

const PURCHASES_READ = 200;

// A night, social, router or unlimited plan is bought for its own reason, and is no part of the sum.
const selectBought = statement<Bought & { phone: string; network: Network }>(`
  SELECT counterparty->>'phone' AS phone, provider AS network, created_at AS bought_at,
    amount_kobo AS paid_kobo, (detail->>'allowanceMb')::int AS allowance_mb,
    (detail->>'validityHours')::int AS validity_hours, coalesce(price_kobo, amount_kobo) AS today_kobo,
    bonuses <> '[]' AS has_bonuses
  FROM (
    SELECT counterparty, detail, amount_kobo, status, created_at FROM transactions
    WHERE user_id = $1 AND type = 'data' AND created_at > $2 ORDER BY created_at DESC, id DESC LIMIT $3
  ) AS latest
  JOIN products ON products.id = (detail->>'productId')::uuid
  WHERE status = 'successful' AND restrictions = '{}' AND NOT unlimited
    AND detail ?& '{allowanceMb,validityHours}'
  ORDER BY created_at DESC`);

/** At most one for each number, on the network of its latest bundle. The largest comes first. */
export async function readSavings(
  { db, clock, business }: Deps<'db' | 'clock' | 'business'>,
  userId: string,
): Promise<Saving[]> {
  if (!isOnSale(business, 'data')) return [];
  const since = after(clock.now(), -ADVICE_DAYS * DAY_MS);
  const bought = await selectBought(db, userId, since, PURCHASES_READ);
  if (bought.length < 2) return [];
  const onSale = await bundlesOnSale(db);
  const networks = new Map(bought.toReversed().map(({ phone, network }) => [phone, network]));
  return [...networks]
    .flatMap(([phone, network]) => {
      const cheaper = cheaperPlan(
        bought.filter((it) => it.phone === phone && it.network === network),
        onSale.filter(({ provider }) => provider === network),
      );
      return cheaper ? { phone, network, ...cheaper } : [];
    })
    .sort((a, b) => b.savedKobo - a.savedKobo);
}
