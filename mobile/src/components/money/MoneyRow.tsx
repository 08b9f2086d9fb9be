import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { useRoom } from '../../theme/useRoom';
import type { IconName } from '../basics/Icon';
import { IconBadge } from '../basics/IconBadge';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

interface MoneyRowProps {
  spoken: string;
  icon: IconName;
  tone: Tone;
  title: string;
  /** A line between the title and the time. */
  note?: ReactNode;
  moment: string;
  onPress: () => void;
  /** The amount, and any status. They move beneath the words when text is large. */
  children: ReactNode;
}

export function MoneyRow(props: MoneyRowProps): ReactElement {
  const { spoken, icon, tone, title, note, moment, onPress, children } = props;
  const { roomy, cramped } = useRoom();
  return (
    <Tap aria-label={spoken} onPress={onPress} style={cramped ? styles.stacked : styles.row}>
      {roomy && <IconBadge icon={icon} tone={tone} />}
      <View style={[styles.words, !cramped && styles.fill]}>
        <Text variant="label" numberOfLines={cramped ? 3 : 2}>
          {title}
        </Text>
        {note}
        <Text variant="caption" colour="muted">
          {moment}
        </Text>
      </View>
      <View style={cramped ? styles.figuresBeneath : styles.figures}>{children}</View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  stacked: { gap: SPACE.xs, paddingVertical: SPACE.md },
  words: { gap: 2 },
  fill: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: SPACE.xs },
  figuresBeneath: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
