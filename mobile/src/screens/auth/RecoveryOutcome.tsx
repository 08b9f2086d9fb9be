import type { Forgotten, PendingReset } from '@money-transfer/core/people/api/account';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Page } from '../../components/layout/Page';
import { Announcement } from './Announcement';
import { PIN_TITLES } from './pinPrompts';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const NAMES: Record<Forgotten, string> = { ...PIN_TITLES, password: 'password', bothPins: 'PINs' };

interface RecoveryOutcomeProps {
  forgotten: Forgotten;
  reset: PendingReset;
  onClose: () => void;
}

export function RecoveryOutcome({ forgotten, reset, onClose }: RecoveryOutcomeProps): ReactElement {
  return (
    <Page wide header={null} footer={<Button label="Done" onPress={onClose} />}>
      {reset.effectiveAt ? (
        <Announcement
          icon="clock"
          tone="waiting"
          title="Your new PINs are waiting"
          message={`They start to work on ${formatMoment(reset.effectiveAt)}. The wait gives you time to stop anyone else who tries this.`}
        />
      ) : (
        <Announcement
          icon="check"
          tone="positive"
          title={`Your ${NAMES[forgotten]} is reset`}
          message="Use the new one from now on. Any other phone has been signed out."
        />
      )}
      <SupportContacts />
    </Page>
  );
}
