import type { Product } from '@money-transfer/core/money/api/products';
import type { ReactElement } from 'react';
import { Text } from '../../components/basics/Text';

export function SampleNote({ products }: { products: Product[] }): ReactElement | null {
  if (!products.some(({ sample }) => sample)) return null;
  return (
    <Text variant="caption" colour="muted">
      These are samples, with made-up prices.
    </Text>
  );
}
