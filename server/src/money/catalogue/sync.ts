import { sql } from 'kysely';
import { transact } from '../../platform/db/contention';
import { statement } from '../../platform/db/statement';
import { partnerUnavailable } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { fetchList } from '../partner-lists';
import { OFFERS } from './offers';

// A product keeps its id through a new price or a withdrawal, so favourites and receipts hold.
// A code that comes back in another category withdraws its product, which keeps its last price.
const replaceProducts = statement(`
  WITH offered AS (
    SELECT * FROM json_to_recordset($1) AS offer (
      code text, category text, provider text, "providerName" text, name text, "priceKobo" bigint,
      "allowanceMb" int, "validityHours" int, restrictions text[], sample boolean,
      bonuses jsonb, unlimited boolean, "speedMbps" int
    )
  ), withdrawn AS (
    UPDATE products SET active = false WHERE active AND code NOT IN (SELECT code FROM offered)
  )
  INSERT INTO products (
    code, category, provider, provider_name, name, price_kobo, allowance_mb, validity_hours,
    restrictions, sample, bonuses, unlimited, speed_mbps, active
  )
  SELECT code, category, lower(provider), "providerName", name, "priceKobo", "allowanceMb",
    "validityHours", coalesce(restrictions, '{}'), coalesce(sample, false),
    coalesce(bonuses, '[]'), coalesce(unlimited, false), "speedMbps", true
  FROM offered
  ON CONFLICT (code) DO UPDATE SET provider_name = excluded.provider_name, name = excluded.name,
    price_kobo = CASE products.category WHEN excluded.category THEN excluded.price_kobo ELSE products.price_kobo END,
    allowance_mb = excluded.allowance_mb,
    validity_hours = excluded.validity_hours, restrictions = excluded.restrictions,
    sample = excluded.sample, bonuses = excluded.bonuses, unlimited = excluded.unlimited,
    speed_mbps = excluded.speed_mbps, active = products.category = excluded.category`);

export async function syncCatalogue(deps: Deps<'db' | 'clock' | 'partners'>): Promise<void> {
  if (!deps.partners.has('biller')) return;
  const offers = await fetchList(deps, OFFERS);
  // An empty list is taken for a fault, and not for the withdrawal of everything.
  if (!offers?.length) throw partnerUnavailable('The biller gave no catalogue.');
  await transact(deps.db, async (tx) => {
    // Keeps two nodes' syncs apart, and lets readers through.
    await sql`LOCK products IN SHARE ROW EXCLUSIVE MODE`.execute(tx);
    await replaceProducts(tx, JSON.stringify(offers));
  });
}
