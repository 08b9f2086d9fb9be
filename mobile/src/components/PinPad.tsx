import { PIN_LENGTH } from '@money-transfer/core/limits';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { haptics } from '../platform/haptics';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PinDots } from './PinDots';
import { Tap } from './Tap';
import { Text } from './Text';

interface PinPadProps {
  /** Called on the last digit. The pad waits for it, then empties itself. */
  onComplete: (pin: string) => unknown;
  error?: string;
  /** Shown beneath the dots while there is no error. */
  hint?: string;
  disabled?: boolean;
  /** Low, wide keys, for a sheet. */
  compact?: boolean;
  /** The key left of zero. */
  extraKey?: { icon: IconName; label: string; onPress: () => unknown };
}

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_SCREEN_HEIGHT = 700;

export function PinPad({
  onComplete,
  error,
  hint,
  disabled,
  compact,
  extraKey,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [pin, setPin] = useState('');
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const waiting = pin.length === PIN_LENGTH;
  const idle = disabled || waiting;
  const size = compact
    ? { width: 84, height: isShort ? 44 : 52 }
    : { width: 72, height: isShort ? 54 : 70 };
  const gap = { gap: compact || isShort ? SPACE.sm : SPACE.lg };

  async function type(digit: string): Promise<void> {
    haptics.tick();
    const typed = pin + digit;
    setPin(typed);
    if (typed.length < PIN_LENGTH) return;
    try {
      await onComplete(typed);
    } finally {
      setPin('');
    }
  }

  const digitKey = (digit: string): ReactElement => (
    <Tap
      key={digit}
      aria-label={digit}
      disabled={idle}
      onPress={() => void type(digit)}
      style={[styles.key, styles.digit, size]}
    >
      <Text variant="heading" weight={500} maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Tap>
  );
  const iconKey = ({ icon, label, onPress }: NonNullable<typeof extraKey>): ReactElement => (
    <Tap aria-label={label} disabled={idle} onPress={() => onPress()} style={[styles.key, size]}>
      <Icon name={icon} size={26} colour="brand" />
    </Tap>
  );

  return (
    <View style={[styles.column, gap]}>
      <PinDots filled={pin.length} wrong={!!error && pin === ''} />
      <View style={styles.message}>
        {waiting ? (
          <ActivityIndicator color={colours.brand} aria-label="Checking" />
        ) : (
          <Text
            role={error ? 'alert' : undefined}
            colour={error ? 'negative' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {error || hint}
          </Text>
        )}
      </View>
      <View style={[gap, disabled && styles.disabled]}>
        {DIGIT_ROWS.map((row) => (
          <View key={row} style={[styles.row, gap]}>
            {Array.from(row, digitKey)}
          </View>
        ))}
        <View style={[styles.row, gap]}>
          {extraKey ? iconKey(extraKey) : <View style={size} />}
          {digitKey('0')}
          {iconKey({ icon: 'delete', label: 'Delete', onPress: () => setPin(pin.slice(0, -1)) })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  column: { alignItems: 'center' },
  message: { minHeight: 24, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.panel },
  digit: { borderWidth: 1, borderColor: colours.outline, backgroundColor: colours.surface },
  disabled: { opacity: 0.4 },
}));
