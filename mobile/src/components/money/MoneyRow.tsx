import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import type { ColourName } from '../../theme/palette';
import { useRoom } from '../../theme/useRoom';
import { Mark, type MarkProps } from '../basics/Mark';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';
import { unbroken } from '../basics/unbroken';

interface MoneyRowProps {
  spoken: string;
  mark: MarkProps;
  title: string;
  amount: string;
  amountColour?: ColourName;
  /** For money that never moved. */
  struck?: boolean;
  /** What happened and when, beneath the title. */
  facts: (string | undefined)[];
  /** Beneath the amount, for what did not simply succeed. */
  pill?: ReactNode;
  /** A last line, in the negative colour. */
  problem?: string;
  onPress: () => void;
}

/** Who and how much, over what and when. Large text stacks them. */
export function MoneyRow(props: MoneyRowProps): ReactElement {
  const { spoken, mark, title, amount, amountColour, struck, facts, pill, problem } = props;
  const { cramped } = useRoom();
  const line = cramped ? styles.stacked : styles.line;
  const fill = !cramped && styles.fill;
  const factsLine = (
    <Text variant="caption" colour="muted" style={[!!pill && fill, styles.facts]}>
      {unbroken(facts.filter(Boolean).join(' · '))}
    </Text>
  );
  return (
    <Tap aria-label={spoken} onPress={props.onPress} style={styles.row}>
      {!cramped && <Mark {...mark} />}
      <View style={styles.words}>
        <View style={line}>
          <Text variant="label" numberOfLines={cramped ? 3 : 2} style={fill}>
            {title}
          </Text>
          <Text weight={600} colour={amountColour} style={[styles.amount, struck && styles.struck]}>
            {amount}
          </Text>
        </View>
        {pill ? (
          <View style={line}>
            {factsLine}
            {pill}
          </View>
        ) : (
          factsLine
        )}
        {!!problem && (
          <Text variant="caption" colour="negative">
            {problem}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  stacked: { alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
  amount: { flexShrink: 0 },
  facts: { paddingVertical: 2 },
  struck: { textDecorationLine: 'line-through' },
});
