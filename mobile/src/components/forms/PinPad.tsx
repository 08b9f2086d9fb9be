import { PIN_LENGTH } from '@money-transfer/core/money/limits';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { haptics } from '../../platform/haptics';
import { useTheme } from '../../theme/useTheme';
import { PinDots } from './PinDots';
import { PinKeys, useKeyGap, type IconKey } from './PinKeys';
import { Text } from '../basics/Text';

interface PinPadProps {
  /** Called on the last digit. The pad waits for it, then empties itself. */
  onComplete: (pin: string) => unknown;
  error?: string;
  /** Shown beneath the dots while there is no error. */
  hint?: string;
  disabled?: boolean;
  compact?: boolean;
  extraKey?: IconKey;
}

export function PinPad({
  onComplete,
  error,
  hint,
  disabled,
  compact,
  extraKey,
}: PinPadProps): ReactElement {
  const { colours } = useTheme();
  const gap = useKeyGap(compact);
  const [pin, setPin] = useState('');
  const waiting = pin.length === PIN_LENGTH;

  // The keys' handlers know nothing of the PIN, so a digit draws only the dots again.
  function type(digit: string): void {
    haptics.tick();
    setPin((typed) => (typed + digit).slice(0, PIN_LENGTH));
  }
  const submit = useEffectEvent(async () => onComplete(pin));
  useEffect(() => {
    if (waiting) void submit().finally(() => setPin(''));
  }, [waiting]);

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
      <View style={disabled && styles.disabled}>
        <PinKeys
          onDigit={type}
          onDelete={() => setPin((typed) => typed.slice(0, -1))}
          disabled={disabled || waiting}
          compact={compact}
          extraKey={extraKey}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  message: { minHeight: 24, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
