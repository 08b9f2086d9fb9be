import { STATUS_LABELS, type TransactionStatus } from '@money-transfer/core/money/transaction';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme/palette';
import { Pill } from '../basics/Pill';

export const STATUS_TONES: Record<TransactionStatus, Tone> = {
  successful: 'positive',
  pending: 'waiting',
  failed: 'negative',
  reversed: 'brand',
};

export function StatusPill({ status }: { status: TransactionStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
