import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

export interface Bar {
  label: string;
  amountKobo: number;
}

/** Bars lie on their side, so that a long name and a full amount fit on the narrowest phone. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  const { cramped } = useRoom();
  const largestKobo = Math.max(1, ...bars.map((bar) => bar.amountKobo));
  const share = (amountKobo: number): DimensionValue =>
    `${Math.ceil((100 * Math.max(0, amountKobo)) / largestKobo)}%`;
  return (
    <Stack gap="md" role="list">
      {bars.map(({ label, amountKobo }, index) => (
        <Stack key={index} gap="xs" role="listitem" accessible>
          <Stack row={!cramped} gap={cramped ? 'xs' : 'sm'}>
            <Text numberOfLines={1} style={!cramped && styles.label}>
              {label}
            </Text>
            <Text weight={600}>{formatNairaShort(amountKobo)}</Text>
          </Stack>
          <View style={styles.track}>
            <View style={[styles.bar, { width: share(amountKobo) }]} />
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  label: { flex: 1 },
  track: { borderRadius: RADIUS.round, backgroundColor: colours.tint },
  bar: { height: 8, borderRadius: RADIUS.round, backgroundColor: colours.brand },
}));
