import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Deferred } from '../layout/Deferred';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

interface PinKeysProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  disabled: boolean;
  /** Low, wide keys, for a sheet. */
  compact?: boolean;
  /** The key left of zero. */
  extraKey?: IconKey;
}

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_SCREEN_HEIGHT = 700;

/** The space between keys, and between the parts of a pad. */
export function useKeyGap(compact?: boolean): { gap: number } {
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return { gap: compact || isShort ? SPACE.sm : SPACE.lg };
}

export function PinKeys({
  onDigit,
  onDelete,
  disabled,
  compact,
  extraKey,
}: PinKeysProps): ReactElement {
  const styles = useStyles();
  const gap = useKeyGap(compact);
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const size = compact
    ? { width: 84, height: isShort ? 44 : 52 }
    : { width: 72, height: isShort ? 54 : 70 };

  const digitKey = (digit: string): ReactElement => (
    <Tap
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digit, size]}
    >
      <Text variant="heading" weight={500} maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Tap>
  );
  const iconKey = ({ icon, label, onPress }: IconKey): ReactElement => (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.key, size]}
    >
      <Icon name={icon} size={26} colour="brand" />
    </Tap>
  );

  const keys = (
    <>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={[styles.row, gap]}>
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View style={[styles.row, gap]}>
        {extraKey ? iconKey(extraKey) : <View style={size} />}
        {digitKey('0')}
        {iconKey({ icon: 'delete', label: 'Delete', onPress: onDelete })}
      </View>
    </>
  );

  // A sheet answers the tap that opened it first, and gets its keys as it rises.
  return (
    <View style={[gap, { minHeight: 4 * size.height + 3 * gap.gap }]}>
      {compact ? <Deferred>{keys}</Deferred> : keys}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.panel },
  digit: { borderWidth: 1, borderColor: colours.outline, backgroundColor: colours.surface },
}));
