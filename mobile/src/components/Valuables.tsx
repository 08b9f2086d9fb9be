import type { ReceiptRow } from '@money-transfer/core/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { CopyButton } from './CopyButton';
import { Stack } from './Stack';
import { Text } from './Text';

/** Tokens and gift codes, large enough to read out or to type into a meter. */
export function Valuables({ rows }: { rows: ReceiptRow[] }): ReactElement | null {
  const styles = useStyles();
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      {rows.map(({ label, value, copy }) => (
        <Stack key={label} row gap="xs" style={styles.box}>
          <View style={styles.words}>
            <Text variant="caption" weight={500}>
              {label}
            </Text>
            <Text variant="heading" colour="brand" style={styles.value}>
              {value}
            </Text>
          </View>
          {copy !== undefined && <CopyButton label={label} text={copy} />}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: {
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.tint,
  },
  words: { flex: 1, gap: 2 },
  value: { fontVariant: ['tabular-nums'] },
}));
