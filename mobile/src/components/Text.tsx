import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { lettering, type TextVariant, type Weight } from '../theme/lettering';
import type { ColourName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** For people's names and anything else that people typed. */
  systemFont?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  weight,
  align,
  systemFont,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colours } = useTheme();
  const look = { color: colours[colour], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[lettering(variant, weight, systemFont), look, style]}
      {...rest}
    />
  );
}
