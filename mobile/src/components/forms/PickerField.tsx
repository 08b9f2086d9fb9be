import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import type { ChoiceProps, ChoiceSearch } from './choice';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../basics/Icon';
import { PickerSheet } from './PickerSheet';
import { Tap } from '../basics/Tap';
import { Text } from '../basics/Text';

interface PickerFieldProps<Value extends string> extends ChoiceProps<Value> {
  placeholder: string;
  search?: ChoiceSearch<Value>;
  error?: string;
  hint?: string;
}

/** A field whose value is chosen from a sheet. */
export function PickerField<Value extends string>({
  placeholder,
  error,
  hint,
  ...picker
}: PickerFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = picker.choices.find((choice) => choice.value === picker.value);
  const shown = chosen?.label ?? placeholder;
  return (
    <FieldFrame label={picker.label} error={error} hint={hint}>
      <Tap
        aria-label={`${picker.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={styles.target}
      >
        <Text variant="input" colour={chosen ? 'text' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={20} colour="muted" />
      </Tap>
      <PickerSheet {...picker} visible={open} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.md,
    gap: SPACE.sm,
  },
  value: { flex: 1 },
});
