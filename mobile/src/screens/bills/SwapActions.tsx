import type { Swap } from '@money-transfer/core/swaps/api';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { failureNotice } from '../../components/feedback/notices';
import { useOnline } from '../../hooks/common/useOnline';
import { useSwapChange } from '../../hooks/bills/useSwaps';
import { goTo, goToTab } from '../../navigation/routes';
import { cancelSwap, markSwapSent } from '../../services/bills/swaps';

const onError = failureNotice('That did not go through');

export function SwapActions({ swap: { id, status, transactionId } }: { swap: Swap }): ReactElement {
  const online = useOnline();
  const sending = useSwapChange(markSwapSent);
  const cancelling = useSwapChange(cancelSwap);
  const [asking, setAsking] = useState(false);

  if (status !== 'submitted') {
    return (
      <>
        <Button label="Done" onPress={() => goToTab('Home')} />
        {transactionId && (
          <Button
            label="View receipt"
            kind="quiet"
            compact
            onPress={() => goTo('Receipt', { id: transactionId })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button
        label="I have sent"
        disabled={!online}
        busy={sending.isPending}
        onPress={() => sending.mutate(id, { onError })}
      />
      <Button
        label="Cancel swap"
        kind="quiet"
        compact
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Cancel this swap?"
        message="We pay for any airtime that has arrived. If some is still on its way, keep the swap open."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it open"
        destructive
        busy={cancelling.isPending}
        onConfirm={() => cancelling.mutate(id, { onError, onSettled: () => setAsking(false) })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
