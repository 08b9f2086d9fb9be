import { WHAT_FREEZING_DOES } from '@money-transfer/core/people/freezing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { ListRow } from '../../components/layout/ListRow';
import { freezeOwnWallet } from '../../services/auth/freeze';

export function FreezeRow(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: freezeOwnWallet });
  return (
    <>
      <ListRow icon="pause-circle" title="Freeze my wallet" onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title="Freeze your wallet?"
        message={`${WHAT_FREEZING_DOES} To lift it you need your password, an SMS code and both PINs, and none can be reset meanwhile.`}
        confirmLabel="Freeze"
        destructive
        busy={isPending}
        onConfirm={() => mutate()}
        onCancel={() => {
          setIsAsking(false);
          reset();
        }}
      >
        {error && <Callout tone="negative" message={error.message} />}
      </ConfirmDialog>
    </>
  );
}
