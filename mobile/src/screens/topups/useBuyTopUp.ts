import type { Problem } from '@money-transfer/core/common/api';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import { describeBundle } from '@money-transfer/core/top-ups/bundles';
import { moveNote } from '@money-transfer/core/top-ups/guard';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { formatPhone } from '@money-transfer/core/people/phone';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useRef } from 'react';
import { notify } from '../../components/feedback/notices';
import { quoteLines } from '../../services/topups/top-ups';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { usePayment } from '../../hooks/pay/usePayment';
import { refreshPrices } from '../../hooks/topups/useTopUps';
import type { Change } from '../../stores/checkout';

/** The same line, with the nearest bundle in place of its withdrawn one. */
export const withReplacement = ({ replacement, ...topUp }: TopUp): TopUp | undefined =>
  replacement && { ...topUp, bundle: replacement, amountKobo: replacement.priceKobo };

/** Whether a refusal means that a bundle is no longer as it was shown. */
export const isStaleBundle = (code: string): boolean =>
  code === 'product_withdrawn' || code === 'bundle_changed';

/** Gives `buy(topUp)`, which opens Confirm. For a withdrawn bundle, Confirm offers the nearest. */
export function useBuyTopUp(): (topUp: TopUp) => void {
  const { nameOf } = useSavedNumbers();
  const confirming = useRef<TopUp>(undefined);
  const pay = usePayment({
    onRepriced: refreshPrices,
    onRefused: (problem) => void recover(problem),
  });

  function confirm(topUp: TopUp, change?: Change): void {
    const { phone, network, amountKobo, bundle } = topUp;
    const recipient = [nameOf(phone), formatPhone(phone)].filter(Boolean).join(' · ');
    const product = `${NETWORK_NAMES[network]} ${bundle ? describeBundle(bundle) : 'airtime'}`;
    confirming.current = topUp;
    pay(
      {
        purchase: purchaseOf(topUp),
        bundles: bundle && [bundle],
        amountKobo,
        rows: [
          { label: 'Recipient', value: recipient },
          { label: 'Product', value: product },
        ],
      },
      change,
    );
  }

  function buy(topUp: TopUp): void {
    const moved = moveNote(topUp);
    if (moved && topUp.bundle?.active === false) return notify.warning('Nothing was paid', moved);
    if (moved) return confirm(topUp, { title: 'The network has changed', message: moved });
    if (!topUp.bundle || topUp.bundle.active) return confirm(topUp);
    const gone = `${topUp.bundle.name} is no longer on sale.`;
    const nearest = withReplacement(topUp);
    if (!nearest?.bundle) return notify.warning('Nothing was paid', gone);
    confirm(nearest, {
      title: 'The bundle has changed',
      message: `${gone} The nearest is ${describeBundle(nearest.bundle)}.`,
    });
  }

  async function recover({ code, message }: Problem): Promise<void> {
    refreshPrices();
    const [today] =
      isStaleBundle(code) && confirming.current
        ? await quoteLines([purchaseOf(confirming.current)], { keepNetworks: true }).catch(() => [])
        : [];
    if (today?.bundle?.active && code === 'bundle_changed') {
      const now = `It is now ${describeBundle(today.bundle)}. Nothing was paid.`;
      confirm(today, { title: 'The bundle has changed', message: now });
    } else if (today) buy(today);
    else notify.warning('Nothing was paid', message);
  }

  return buy;
}
