import type { Swap } from '@money-transfer/core/api/swaps';
import { formatNaira } from '@money-transfer/core/money';
import { formatPhone } from '@money-transfer/core/phone';
import type { ReceiptRow } from '@money-transfer/core/receipt';
import { isOpenSwap } from '@money-transfer/core/swaps';
import { formatMoment } from '@money-transfer/core/wat-format';
import type { ReactElement } from 'react';
import { CachedNote } from '../../components/CachedNote';
import { DetailRows } from '../../components/DetailRows';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFollowedSwap } from '../../hooks/useSwaps';
import type { ScreenProps } from '../../navigation/routes';
import { SWAP_PILLS, swapSummary, swapTitle } from './swap-words';
import { SwapActions } from './SwapActions';
import { SwapInstructions } from './SwapInstructions';

const rowsOf = (swap: Swap): ReceiptRow[] => [
  { label: 'Swap', value: swapTitle(swap) },
  { label: 'From', value: formatPhone(swap.senderPhone) },
  { label: 'Rate', value: `${swap.rateBasisPoints / 100}%` },
  { label: 'Arrived', value: formatNaira(swap.receivedKobo) },
  { label: 'Started', value: `${formatMoment(swap.createdAt)} WAT` },
  { label: 'Reference', value: swap.reference, copy: swap.reference },
];

export function SwapStatus({ route }: ScreenProps<'SwapStatus'>): ReactElement {
  const query = useFollowedSwap(route.params.swapId);
  return (
    <Page
      title="Your swap"
      onRefresh={query.refetch}
      footer={query.data && <SwapActions swap={query.data} />}
    >
      <QueryState query={query}>
        {(swap) => {
          const { title, message } = swapSummary(swap);
          return (
            <>
              <Stack gap="sm" aria-live="polite" style={{ alignItems: 'center' }}>
                <Pill {...SWAP_PILLS[swap.status]} />
                <Text role="heading" variant="heading" align="center">
                  {title}
                </Text>
                <Text colour="muted" align="center">
                  {message}
                </Text>
                <CachedNote query={query} />
              </Stack>
              {isOpenSwap(swap) && <SwapInstructions swap={swap} />}
              <DetailRows rows={rowsOf(swap)} />
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
