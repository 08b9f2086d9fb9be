import { SMS_CODE_LENGTH } from '@money-transfer/core/money/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { FieldMessage } from './FieldMessage';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

interface CodeEntryProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => unknown;
  error?: string;
  disabled?: boolean;
}

/** One real input lies unseen over the boxes, so pasting and the phone's SMS autofill both work. */
export function CodeEntry({
  label,
  value,
  onChange,
  onComplete,
  error,
  disabled,
}: CodeEntryProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function change(typed: string): void {
    const code = typed.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
    onChange(code);
    if (code.length === SMS_CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Stack gap="sm">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                !!error && styles.wrong,
                focused && index === value.length && styles.next,
              ]}
            >
              <Text variant="heading" weight={500} maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          readOnly={disabled}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  wrong: { borderColor: colours.negative },
  next: { borderWidth: 2, borderColor: colours.brand },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
