import type { Decline } from '@money-transfer/core/cards/api';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/basics/Icon';
import { MoneyRow } from '../../components/money/MoneyRow';
import { Text } from '../../components/basics/Text';
import type { Tone } from '../../theme/palette';

export interface CardEvent {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  /** What kind of event it is, or why it was declined. */
  note: string;
  amount: string;
  createdAt: string;
  transactionId: string | null;
  decline: Decline | null;
  /** Its receipt, when it has none in History. */
  rows: ReceiptRow[];
}

export function EventRow({
  event,
  onPress,
}: {
  event: CardEvent;
  onPress: () => void;
}): ReactElement {
  const { icon, tone, title, note, amount, decline } = event;
  const moment = formatMoment(event.createdAt);
  return (
    <MoneyRow
      spoken={[title, amount, note, moment].join(', ')}
      icon={icon}
      tone={tone}
      title={title}
      note={
        <Text variant="caption" colour={decline ? 'negative' : 'muted'}>
          {note}
        </Text>
      }
      moment={moment}
      onPress={onPress}
    >
      <Text
        weight={600}
        colour={decline ? 'muted' : tone === 'positive' ? 'positive' : 'text'}
        style={decline && styles.struck}
      >
        {amount}
      </Text>
    </MoneyRow>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
