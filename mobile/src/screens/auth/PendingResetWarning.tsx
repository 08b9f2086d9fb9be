import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { usePendingReset } from '../../hooks/auth/usePendingReset';

export function PendingResetWarning(): ReactElement | null {
  const { effectiveAt, cancel } = usePendingReset();
  if (!effectiveAt) return null;
  return (
    <Callout
      tone="waiting"
      title={`Both PINs will be reset on ${formatMoment(effectiveAt)}`}
      message={
        cancel.error?.message ?? 'If you did not ask for this, cancel it and change your password.'
      }
      action={{
        label: cancel.isPending ? 'Cancelling…' : 'Cancel the reset',
        onPress: cancel.mutate,
      }}
    />
  );
}
