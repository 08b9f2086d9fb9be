import { countOf } from '@money-transfer/core/common/words';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { MoneyDeps } from '../money/deps';
import { only, statement } from '../platform/db/statement';

type Unfinished = Record<'payments' | 'cards' | 'swaps', number>;

const countUnfinished = statement<Unfinished>(`
  SELECT (SELECT count(*) FROM orders JOIN transactions ON id = transaction_id WHERE type = ANY ($2)) AS payments,
    (SELECT count(*) FROM cards JOIN card_balances ON card_id = id
      WHERE $1 = 'issuer' AND (status <> 'terminated' OR held_kobo > 0)) AS cards,
    (SELECT count(*) FROM swaps WHERE $1 = 'biller' AND status IN ('submitted', 'verifying')) AS swaps`);

/** Refuses to start without a partner that still has users' money, which would be stuck there. */
export async function requirePartnersInUse({
  patientDb,
  partners,
  paymentKinds,
}: MoneyDeps): Promise<void> {
  for (const partner of ['biller', 'issuer'] satisfies OrderPartner[]) {
    if (partners.has(partner)) continue;
    const types = paymentKinds.filter((kind) => kind.partner === partner).map(({ type }) => type);
    const { payments, cards, swaps } = only(await countUnfinished(patientDb, partner, types));
    const unfinished = [
      payments && countOf(payments, 'pending payment'),
      cards && countOf(cards, 'open card'),
      swaps && countOf(swaps, 'open swap'),
    ].filter(Boolean);
    if (unfinished.length === 0) continue;
    throw new Error(
      `${partner.toUpperCase()}_URL is not set, but the ${partner} still has ${unfinished.join(' and ')}. Keep its settings until they have ended.`,
    );
  }
}
