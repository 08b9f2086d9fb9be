import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { SupportContacts } from '../../components/feedback/SupportContacts';
import { Page } from '../../components/layout/Page';
import { Intro } from './Intro';

interface NothingToResetProps {
  message: string;
  /** Given when the account may start again. */
  onSignUp: (() => void) | undefined;
  onClose: () => void;
}

/** Ends the recovery of an account that has no PINs to prove a reset with. */
export function NothingToReset({ message, onSignUp, onClose }: NothingToResetProps): ReactElement {
  const footer = (
    <Button label={onSignUp ? 'Sign up again' : 'Back to sign in'} onPress={onSignUp ?? onClose} />
  );
  return (
    <Page wide onBack={onClose} footer={footer}>
      <Intro title={onSignUp ? 'Start again' : 'No PINs yet'} message={message} />
      <SupportContacts />
    </Page>
  );
}
