import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { CopyButton } from '../basics/CopyButton';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

/** A longer value is set smaller, so that a token's twenty digits keep to one line. */
const SHORT_VALUE_LENGTH = 12;

/** Tokens and gift codes, large enough to read out or to type into a meter. */
export function CopyableCodes({ rows }: { rows: ReceiptRow[] }): ReactElement | null {
  const styles = useStyles();
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      {rows.map(({ label, value, copy }) => (
        <View key={label} style={styles.box}>
          <Stack row gap="xs" style={styles.head}>
            <Text variant="caption" weight={500} style={styles.label}>
              {label}
            </Text>
            {copy !== undefined && <CopyButton label={label} text={copy} />}
          </Stack>
          <Text
            variant={value.length > SHORT_VALUE_LENGTH ? 'code' : 'heading'}
            colour="brand"
            style={styles.value}
          >
            {value}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.tint,
  },
  head: { minHeight: TOUCH_TARGET, marginRight: -SPACE.md, marginBottom: -SPACE.sm, zIndex: 1 },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
