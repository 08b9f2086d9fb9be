import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { CopyButton } from '../basics/CopyButton';
import { Text } from '../basics/Text';

export interface DetailRowProps {
  label: string;
  value: string;
  /** Adds a button that copies this text. */
  copy?: string;
  strong?: boolean;
}

const ID_END_LENGTH = 6;

/** An id keeps to one line by losing its middle. Its button still copies all of it. */
const shortened = (id: string): string =>
  id.length > 3 * ID_END_LENGTH && !id.includes(' ')
    ? `${id.slice(0, ID_END_LENGTH + 2)}…${id.slice(-ID_END_LENGTH)}`
    : id;

export function DetailRow({ label, value, copy, strong }: DetailRowProps): ReactElement {
  const { cramped } = useRoom();
  return (
    <View style={styles.row}>
      <View style={[styles.words, !cramped && styles.sideBySide]}>
        <Text colour="muted" style={!cramped && styles.label}>
          {label}
        </Text>
        <Text weight={strong ? 700 : 500} style={!cramped && styles.value}>
          {copy === value ? shortened(value) : value}
        </Text>
      </View>
      {copy !== undefined && (
        <View style={styles.copy}>
          <CopyButton label={label} text={copy} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: SPACE.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  label: { maxWidth: '45%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
  copy: { marginRight: -SPACE.md },
});
