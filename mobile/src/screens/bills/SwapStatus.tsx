import type { Swap } from '@money-transfer/core/swaps/api';
import { formatNaira } from '@money-transfer/core/money/naira';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { isOpenSwap } from '@money-transfer/core/swaps/rules';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { CachedNote } from '../../components/feedback/CachedNote';
import { DetailRows } from '../../components/layout/DetailRows';
import { Page } from '../../components/layout/Page';
import { Pill } from '../../components/basics/Pill';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useFollowedSwap } from '../../hooks/bills/useSwaps';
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
