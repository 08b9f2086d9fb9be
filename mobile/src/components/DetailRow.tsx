import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../theme/metrics';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

export interface DetailRowProps {
  label: string;
  value: string;
  /** Adds a button that copies this text. */
  copy?: string;
  strong?: boolean;
  /** The value is a person's name or words. */
  systemFont?: boolean;
}

export function DetailRow({
  label,
  value,
  copy,
  strong,
  systemFont,
}: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text colour="muted" style={styles.label}>
        {label}
      </Text>
      <Text weight={strong ? 700 : 500} align="right" systemFont={systemFont} style={styles.value}>
        {value}
      </Text>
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
  label: { maxWidth: '45%', marginRight: SPACE.lg, paddingVertical: SPACE.sm },
  value: { flex: 1, minWidth: 0, paddingVertical: SPACE.sm },
  copy: { marginRight: -SPACE.md },
});
