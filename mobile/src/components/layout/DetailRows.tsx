import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import type { ReactElement } from 'react';
import { DetailRow } from './DetailRow';
import { Panel } from './Panel';

interface DetailRowsProps {
  rows: readonly (ReceiptRow & { strong?: boolean })[];
  /** For rows that already lie on a surface. */
  bare?: boolean;
}

export function DetailRows({ rows, bare }: DetailRowsProps): ReactElement {
  return (
    <Panel ruled bare={bare}>
      {rows.map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
    </Panel>
  );
}
