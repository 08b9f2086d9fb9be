import type { Decline } from '@money-transfer/core/cards/api';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/basics/Icon';
import { MoneyRow } from '../../components/money/MoneyRow';
import { Pill } from '../../components/basics/Pill';
import { whenOf } from '../../components/layout/days';
import type { Tone } from '../../theme/palette';

export interface CardEvent {
  key: string;
  /** For a move between wallet and card. A merchant has its own mark. */
  icon?: IconName;
  tone: Tone;
  title: string;
  /** The descriptor, as it came. */
  merchant?: string | null;
  category?: string;
  /** What kind of event it is, or why it was declined. */
  note: string;
  amount: string;
  createdAt: string;
  transactionId: string | null;
  decline: Decline | null;
  /** Its receipt, when it has none in History. */
  rows: ReceiptRow[];
}

interface EventRowProps {
  event: CardEvent;
  today: string;
  onPress: () => void;
}

export function EventRow({ event, today, onPress }: EventRowProps): ReactElement {
  const { icon, tone, title, note, amount, decline, category, createdAt } = event;
  const isHeld = tone === 'waiting';
  return (
    <MoneyRow
      spoken={[title, amount, note, formatMoment(createdAt)].join(', ')}
      mark={icon ? { icon } : { name: title }}
      title={title}
      amount={amount}
      amountColour={decline ? 'muted' : tone === 'positive' ? 'positive' : 'text'}
      struck={!!decline}
      facts={[
        decline || isHeld ? category : note === 'Purchase' ? (category ?? note) : note,
        whenOf(createdAt, today),
      ]}
      pill={isHeld && <Pill label={note} tone={tone} />}
      problem={decline ? note : undefined}
      onPress={onPress}
    />
  );
}
