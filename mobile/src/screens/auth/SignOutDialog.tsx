import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { signOut } from '../../services/signOut';

export function SignOutDialog(props: { visible: boolean; onCancel: () => void }): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title="Sign out of this phone?"
      message="To come back you will need your password and a code by SMS."
      confirmLabel="Sign out"
      destructive
      onConfirm={() => signOut()}
    />
  );
}
