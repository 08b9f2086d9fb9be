import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Delay } from '@money-transfer/core/money/api/delays';
import type { Purchase } from '@money-transfer/core/money/api/payments';
import { useQuery } from '@tanstack/react-query';
import { draftPurchases, listDelays, type PaymentDraft } from '../../services/pay/payments';
import { useKnownBundles } from '../topups/useTopUps';

const POLL_MS = 15 * SECOND_MS;

/** The longest wait that any line of a draft would meet. Old news is dropped with its sheet. */
export function usePaymentDelay(draft: PaymentDraft): Delay | undefined {
  const purchases = draftPurchases(draft);
  const bundles = useKnownBundles(purchases.some(({ type }) => type === 'data'));
  const { data: delays = [] } = useQuery({
    queryKey: ['payment-delays'],
    queryFn: listDelays,
    refetchInterval: POLL_MS,
    gcTime: 0,
    meta: { sameForEveryone: true },
  });

  function networkOf(purchase: Purchase): string | null | undefined {
    if (purchase.type === 'airtime') return purchase.network;
    if (purchase.type !== 'data') return null;
    return bundles?.find(({ id }) => id === purchase.productId)?.provider;
  }

  return delays
    .filter(({ type, network }) =>
      purchases.some((purchase) => purchase.type === type && networkOf(purchase) === network),
    )
    .sort((one, other) => other.minutes - one.minutes)[0];
}
