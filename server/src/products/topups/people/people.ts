import { isOnSale } from '@money-transfer/core/business/terms';
import { startOfWatDay, watMonth } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type {
  NumberStatus,
  PeopleStatus,
  PersonHistory,
} from '@money-transfer/core/top-ups/people/api';
import { purchaseKey } from '@money-transfer/core/top-ups/rules';
import { presentTransaction } from '../../../money/ledger/present';
import type { TransactionRow } from '../../../money/ledger/tables';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';
import { priceToday } from '../plans/bundles';
import { moverOf, readNumbers } from './networks';
import {
  EVER,
  groupBy,
  LATEST_READ,
  longestLasting,
  readPurchases,
  type Bought,
} from './purchases';
import { monthsShown } from './spending';

const MAX_NAMED = 100;
const MAX_UNNAMED = 10;
const USUAL_AMONG = 5;
const RECEIPTS_SHOWN = 30;

/** Of each kind, what was bought most among the last few. The newer wins a tie. */
function usualOf(purchases: Bought[]): TopUpPurchase[] {
  return ['data', 'airtime'].flatMap((type) => {
    const latest = purchases
      .map(({ purchase }) => purchase)
      .filter((purchase) => purchase.type === type)
      .slice(0, USUAL_AMONG);
    const alike = [...groupBy(latest, purchaseKey).values()];
    return alike.sort((a, b) => b.length - a.length)[0]?.[0] ?? [];
  });
}

export async function readPeople(
  { db, clock, business }: Deps<'db' | 'clock' | 'business'>,
  userId: string,
): Promise<PeopleStatus> {
  const all = (await readPurchases(db, new Map([[userId, EVER]]))).filter(({ stands }) => stands);
  const phones = [...new Set(all.map(({ purchase }) => purchase.phone))];
  const book = await readNumbers(
    db,
    phones.map((phone) => ({ userId, phone })),
  );
  const kept = all.filter(
    ({ purchase: { phone }, createdAt }) =>
      createdAt > (book({ userId, phone })?.removedAt ?? EVER),
  );

  const room = { named: MAX_NAMED, unnamed: MAX_UNNAMED };
  const shown = [...groupBy(kept, ({ purchase }) => purchase.phone)]
    .filter(([phone]) => (room[book({ userId, phone })?.name ? 'named' : 'unnamed'] -= 1) >= 0)
    .map(([phone, own]) => {
      const sold = own.filter(({ purchase }) => isOnSale(business, purchase.type));
      return { phone, usual: usualOf(sold), lasting: longestLasting(sold) };
    });

  const asked = shown.flatMap(({ usual, lasting }) =>
    lasting ? [...usual, lasting.purchase] : usual,
  );
  const move = moverOf(db, book);
  const priced = await priceToday(db, asked);
  const moved = await Promise.all(priced.map(async (topUp) => topUp && move(userId, topUp)));
  const today = (purchase: TopUpPurchase): TopUp | undefined => moved[asked.indexOf(purchase)];

  const numbers = shown.map(({ phone, usual, lasting }): NumberStatus => {
    const renewal = lasting && today(lasting.purchase);
    return {
      phone,
      usual: usual.flatMap((purchase) => today(purchase) ?? []),
      data: renewal && {
        endsAt: lasting.bundle.endsAt.toISOString(),
        validityHours: lasting.bundle.validityHours,
        pending: lasting.status === 'pending',
        renewal,
      },
    };
  });
  return { asOf: clock.now().toISOString(), numbers };
}

const selectNamesakes = statement<{ phone: string }>(`
  SELECT phone FROM top_up_numbers WHERE user_id = $1
    AND lower(name) = (SELECT lower(name) FROM top_up_numbers WHERE user_id = $1 AND phone = $2)`);

const selectReceipts = statement<TransactionRow>(
  'SELECT * FROM transactions WHERE id = ANY ($1::uuid[]) ORDER BY created_at DESC, id DESC',
);

export async function readPerson(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  phone: string,
): Promise<PersonHistory> {
  const phones = [phone, ...(await selectNamesakes(db, userId, phone)).map((row) => row.phone)];
  const all = await readPurchases(db, new Map([[userId, EVER]]));
  const own = all.filter(({ purchase }) => phones.includes(purchase.phone));
  const receipts = await selectReceipts(
    db,
    own.slice(0, RECEIPTS_SHOWN).map(({ id }) => id),
  );

  const months = monthsShown(clock.now());
  const start = startOfWatDay(`${months.at(-1)}-01`);
  const delivered = groupBy(
    own.filter(({ status }) => status === 'successful'),
    ({ createdAt }) => watMonth(createdAt),
  );
  return {
    months: months.map((month) => ({
      month,
      totalKobo: sumKobo((delivered.get(month) ?? []).map(({ amountKobo }) => amountKobo)),
    })),
    complete: [...groupBy(all, ({ purchase }) => purchase.type).values()].every(
      (ofKind) => (ofKind[LATEST_READ - 1]?.createdAt ?? EVER) < start,
    ),
    receipts: receipts.map(presentTransaction),
  };
}
