import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { signOut } from '../../services/auth/signOut';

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
