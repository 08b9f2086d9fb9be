import type { TopUp } from '@money-transfer/core/top-ups/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Text } from '../../components/basics/Text';
import { describeLine } from './useListCheckout';
import { useNumberBook } from '../../hooks/topups/useNumberBook';
import { NetworkDot } from './NetworkDot';

export function LineRow({ line, action }: { line: TopUp; action?: ReactNode }): ReactElement {
  const { labelOf } = useNumberBook();
  return (
    <ListRow
      leading={<NetworkDot network={line.network} />}
      title={labelOf(line.phone)}
      subtitle={describeLine(line)}
      value={<Text weight={600}>{formatNairaShort(line.amountKobo)}</Text>}
      action={action}
    />
  );
}
