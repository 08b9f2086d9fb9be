import type { Problem } from '@money-transfer/core/common/api';
import type { TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { describeBundle } from '@money-transfer/core/top-ups/bundles';
import { sumKobo } from '@money-transfer/core/money/naira';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { formatPhone } from '@money-transfer/core/people/phone';
import { purchaseOf, topUpLabel } from '@money-transfer/core/top-ups/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { notify } from '../../../components/feedback/notices';
import { quoteLines } from '../../../services/topups/top-ups';
import { clearDraftList, useDraftList } from '../../../stores/top-up-list';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { usePayment } from '../../../hooks/pay/usePayment';
import { refreshPrices } from '../../../hooks/topups/useTopUps';
import { isStaleBundle } from '../useBuyTopUp';

export const describeLine = (line: TopUp): string =>
  `${NETWORK_NAMES[line.network]} ${line.bundle ? describeBundle(line.bundle) : topUpLabel(line)}`;

/** Lines to open at today's prices. */
export interface ListToOpen {
  /** Given when they are a saved list. */
  id?: string;
  lines: TopUpPurchase[];
}

export interface ListCheckout {
  lines: TopUp[];
  totalKobo: number;
  /** Prices are being fetched, and the lines are about to be replaced. */
  quoting: boolean;
  problemOf(line: TopUp): string | undefined;
  /** Replaces the draft with these lines at today's prices. */
  load(list: ListToOpen): void;
  confirm(): void;
}

export function useListCheckout(): ListCheckout {
  const { lines } = useDraftList();
  const { nameOf } = useSavedNumbers();
  const [refused, setRefused] = useState<{ line: TopUp; message: string }>();
  const totalKobo = sumKobo(lines.map(({ amountKobo }) => amountKobo));

  const quote = useMutation({
    mutationFn: (list: ListToOpen & { keepNetworks?: boolean }) => quoteLines(list.lines, list),
    onError: ({ message }) => notify.error("We could not get today's prices", message),
  });

  function requote(): void {
    refreshPrices();
    quote.mutate(
      { lines: lines.map(purchaseOf), keepNetworks: true },
      { onSuccess: (quoted) => useDraftList.setState({ lines: quoted }) },
    );
  }

  function showRefusal({ code, field, message }: Problem): void {
    const line = lines[Number(field?.split('.')[1])];
    if (line) setRefused({ line, message });
    notify.warning('Nothing was paid', message);
    if (isStaleBundle(code)) requote();
  }

  const pay = usePayment({ onSent: clearDraftList, onRepriced: requote, onRefused: showRefusal });

  return {
    lines,
    totalKobo,
    quoting: quote.isPending,
    problemOf: (line) => (refused?.line === line ? refused.message : undefined),
    load: (list) =>
      quote.mutate(list, {
        onSuccess: (quoted) =>
          useDraftList.setState({ lines: quoted, listId: list.id, edited: false }),
      }),
    confirm: () =>
      pay({
        lines: lines.map(purchaseOf),
        bundles: lines.flatMap(({ bundle }) => bundle ?? []),
        amountKobo: totalKobo,
        // Without bundles' prices, which would go stale if Confirm had to ask again.
        rows: lines.map((line) => ({
          label: formatPhone(line.phone),
          value: [nameOf(line.phone), describeLine(line)].filter(Boolean).join(' · '),
        })),
      }),
  };
}
