import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { RequestFailure } from '../../services/client/failure';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { IconButton } from '../basics/IconButton';
import { failureNotice } from '../feedback/notices';

/** A `ListRow`'s action. */
export function RemoveButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  return (
    <IconButton
      icon="trash-2"
      size={18}
      colour="muted"
      label={`Remove ${name}`}
      onPress={onPress}
    />
  );
}

interface RemovalDialogProps {
  title: string;
  message: string;
  id: string;
  removal: UseMutationResult<unknown, RequestFailure, string>;
  onRemoved: () => void;
  onCancel: () => void;
}

/** Asks first, and stays open if the removal fails. */
export function RemovalDialog({
  id,
  removal,
  onRemoved,
  ...dialog
}: RemovalDialogProps): ReactElement {
  const remove = (): void =>
    removal.mutate(id, {
      onSuccess: onRemoved,
      onError: failureNotice('Not removed'),
    });
  return (
    <ConfirmDialog
      visible
      destructive
      confirmLabel="Remove"
      busy={removal.isPending}
      onConfirm={remove}
      {...dialog}
    />
  );
}
