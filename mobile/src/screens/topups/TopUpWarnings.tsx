import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type { Bundle } from '@money-transfer/core/top-ups/bundles';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { after } from '@money-transfer/core/common/time';
import { bundleWarnings } from '@money-transfer/core/top-ups/bundle-advice';
import { mistakeWarnings, networkWarning } from '@money-transfer/core/top-ups/guard';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { useHabits, useKnownBundles } from '../../hooks/topups/useTopUps';
import { draftPurchases, type PaymentDraft } from '../../services/pay/payments';
import { NetworkTrouble } from './NetworkTrouble';

/** What Confirm says of a top-up that looks like a mistake, or is bound for a troubled network. */
export function TopUpWarnings({ draft }: { draft: PaymentDraft }): ReactElement | null {
  const purchases = draftPurchases(draft).filter(
    (purchase) => purchase.type === 'airtime' || purchase.type === 'data',
  );
  return purchases.length > 0 ? <Warnings purchases={purchases} draft={draft} /> : null;
}

interface WarningsProps {
  purchases: TopUpPurchase[];
  draft: PaymentDraft;
}

function Warnings({ purchases, draft }: WarningsProps): ReactElement {
  const { saved, ownPhone } = useSavedNumbers();
  const { data: habits, dataUpdatedAt } = useHabits();
  // The phone's catalogue may be hours old, so it serves only a draft that an older app stored.
  const known = useKnownBundles(!draft.bundles);
  const bundles = draft.bundles ?? known;
  // A routine marks its own changes of price, and so does a Confirm that had to ask again.
  const isPriceMarked = !!draft.references || draft.repriced;
  const [openedAtMs] = useState(Date.now);

  const names = new Map<string, string>(ownPhone ? [[ownPhone, 'your own number']] : []);
  for (const { phone, name } of saved.values()) if (name) names.set(phone, name);
  // The phone's clock only measures how old the answer is, so a wrong one misleads nobody.
  const now = after(new Date(habits?.asOf ?? 0), Math.max(0, openedAtMs - dataUpdatedAt));
  const recent = habits?.recent ?? [];
  const bundleOf = (purchase: TopUpPurchase): Bundle | undefined =>
    purchase.type === 'data' ? bundles?.find(({ id }) => id === purchase.productId) : undefined;
  const warnings = [
    ...purchases.flatMap((purchase) => {
      const bundle = bundleOf(purchase);
      return bundle ? bundleWarnings(bundle, purchase.phone, isPriceMarked ? [] : recent) : [];
    }),
    ...mistakeWarnings(purchases, { recent, names, now }),
  ];

  const providers = purchases.map((purchase) =>
    purchase.type === 'airtime' ? purchase.network : bundleOf(purchase)?.provider,
  );
  const astray = purchases.flatMap(({ phone }, index) => {
    const network = NETWORKS.find((candidate) => candidate === providers[index]);
    return networkWarning(saved.get(phone), network) ?? [];
  });
  return (
    <>
      {[...new Set([...astray, ...warnings])].map((warning) => (
        <Callout key={warning} tone="waiting" message={warning} />
      ))}
      <NetworkTrouble networks={NETWORKS.filter((network) => providers.includes(network))} />
    </>
  );
}
