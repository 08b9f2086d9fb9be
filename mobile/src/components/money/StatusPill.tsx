import { STATUS_LABELS, type ShownStatus } from '@money-transfer/core/money/transaction';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme/palette';
import { Pill } from '../basics/Pill';

export const STATUS_TONES: Record<ShownStatus, Tone> = {
  successful: 'positive',
  pending: 'waiting',
  failed: 'negative',
  reversed: 'brand',
  refunded: 'brand',
};

export function StatusPill({ status }: { status: ShownStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
