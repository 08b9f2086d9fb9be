import type { Decline } from '@money-transfer/core/api/cards';
import type { ReceiptRow } from '@money-transfer/core/receipt';
import { formatMoment } from '@money-transfer/core/wat-format';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme/metrics';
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

/** Below this width, in points of unscaled text, the words need the icon's room. */
const ROOMY_WIDTH = 350;

export function EventRow({
  event,
  onPress,
}: {
  event: CardEvent;
  onPress: () => void;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone, title, note, amount, decline } = event;
  const moment = formatMoment(event.createdAt);
  return (
    <Tap aria-label={[title, amount, note, moment].join(', ')} onPress={onPress} style={styles.row}>
      {width / fontScale >= ROOMY_WIDTH && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="label" systemFont numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" colour={decline ? 'negative' : 'muted'}>
          {note}
        </Text>
        <Text variant="caption" colour="muted">
          {moment}
        </Text>
      </View>
      <Text
        weight={600}
        colour={decline ? 'muted' : tone === 'positive' ? 'positive' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={decline && styles.struck}
      >
        {amount}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
