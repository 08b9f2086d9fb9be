import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Delay } from '@money-transfer/core/money/api/delays';
import type { Purchase } from '@money-transfer/core/money/api/payments';
import { useQuery } from '@tanstack/react-query';
import { draftPurchases, listDelays, type PaymentDraft } from '../../services/pay/payments';
import { useKnownBundles } from '../topups/useTopUps';

const POLL_MS = 15 * SECOND_MS;
/** On a weak line the payment goes without its warning. The server still refuses a closed lane. */
const PATIENCE_MS = 5 * SECOND_MS;

interface PaymentDelay {
  /** The longest wait that any line of the draft would meet. */
  delay: Delay | undefined;
  /** Waits for the first reading, and says whether it brings a delay that was not on screen. */
  hasUnseenDelay: () => Promise<boolean>;
}

/** Old news is dropped with its sheet. */
export function usePaymentDelay(draft: PaymentDraft): PaymentDelay {
  const purchases = draftPurchases(draft);
  const bundles = useKnownBundles(purchases.some(({ type }) => type === 'data'));
  const { data, isFetched, refetch } = useQuery({
    queryKey: ['payment-delays'],
    queryFn: listDelays,
    refetchInterval: POLL_MS,
    // A PIN may be waiting for the first reading.
    retry: false,
    gcTime: 0,
    meta: { sameForEveryone: true },
  });

  function networkOf(purchase: Purchase): string | null | undefined {
    if (purchase.type === 'airtime') return purchase.network;
    if (purchase.type !== 'data') return null;
    return bundles?.find(({ id }) => id === purchase.productId)?.provider;
  }

  const longestOf = (delays: Delay[] = []): Delay | undefined =>
    delays
      .filter(({ type, network }) =>
        purchases.some((purchase) => purchase.type === type && networkOf(purchase) === network),
      )
      .sort((one, other) => other.minutes - one.minutes)[0];

  async function hasUnseenDelay(): Promise<boolean> {
    if (isFetched) return false;
    const reading = await Promise.race([
      refetch({ cancelRefetch: false }),
      new Promise<undefined>((giveUp) => setTimeout(giveUp, PATIENCE_MS)),
    ]);
    return longestOf(reading?.data) !== undefined;
  }

  return { delay: longestOf(data), hasUnseenDelay };
}
