import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { noteTouch } from '../../stores/touch';
import { lettering, needsSystemFont } from '../../theme/lettering';
import { SPACE } from '../../theme/metrics';
import { enlargeable } from '../../theme/text-scale';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as on a search box. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A field cannot wrap, and at this size a whole phone number still fits the narrowest one. */
const MAX_FIELD_SCALE = 1.5;

export function TextField({
  label,
  labelHidden,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  // Bricolage's dots are too small to count, and its I and l look alike.
  const systemFont = input.secureTextEntry !== undefined || needsSystemFont(input.value);
  const { lineHeight, ...font } = enlargeable(
    lettering('input', undefined, systemFont),
    MAX_FIELD_SCALE,
  );
  return (
    <FieldFrame label={labelHidden ? undefined : label} error={error} hint={hint} focused={focused}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colours.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FIELD_SCALE}
        // The keyboard is not the app's, so its touches are not seen.
        onChange={noteTouch}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, font, input.multiline && [styles.multiline, { lineHeight }], style]}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.md,
    color: colours.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
