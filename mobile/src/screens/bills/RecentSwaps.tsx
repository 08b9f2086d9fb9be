import type { Swap } from '@money-transfer/core/swaps/api';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { Pill } from '../../components/basics/Pill';
import { Section } from '../../components/layout/Section';
import { goTo } from '../../navigation/routes';
import { SWAP_PILLS, swapTitle } from './swap-words';

export function RecentSwaps({ swaps }: { swaps: Swap[] }): ReactElement | null {
  if (swaps.length === 0) return null;
  return (
    <Section title="Recent swaps">
      <Panel ruled>
        {swaps.map((swap) => (
          <ListRow
            key={swap.id}
            title={swapTitle(swap)}
            subtitle={formatMoment(swap.createdAt)}
            value={<Pill {...SWAP_PILLS[swap.status]} />}
            onPress={() => goTo('SwapStatus', { swapId: swap.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
