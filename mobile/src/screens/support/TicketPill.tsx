import { TICKET_STATUS_LABELS, type TicketStatus } from '@money-transfer/core/support/rules';
import type { ReactElement } from 'react';
import { Pill } from '../../components/basics/Pill';
import type { Tone } from '../../theme/palette';

const TONES: Record<TicketStatus, Tone> = {
  open: 'waiting',
  answered: 'positive',
  closed: 'brand',
};

export function TicketPill({ status }: { status: TicketStatus }): ReactElement {
  return <Pill label={TICKET_STATUS_LABELS[status]} tone={TONES[status]} />;
}
