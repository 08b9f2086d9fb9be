import type { TopUp } from '@money-transfer/core/top-ups/api';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../../components/layout/ListRow';
import { Mark } from '../../../components/basics/Mark';
import { lineMark } from '../../../components/money/party';
import { Text } from '../../../components/basics/Text';
import { describeLine } from './useListCheckout';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';

interface LineRowProps {
  line: TopUp;
  action?: ReactNode;
  onPress?: () => void;
}

export function LineRow({ line, action, onPress }: LineRowProps): ReactElement {
  const book = useSavedNumbers();
  return (
    <ListRow
      leading={<Mark {...lineMark(book, line, purchaseOf(line).type)} />}
      title={book.labelOf(line.phone)}
      subtitle={describeLine(line)}
      value={<Text weight={600}>{formatNairaShort(line.amountKobo)}</Text>}
      action={action}
      onPress={onPress}
    />
  );
}
