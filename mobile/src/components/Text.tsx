import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { lettering, maxScaleOf, type TextVariant, type Weight } from '../theme/lettering';
import type { ColourName } from '../theme/palette';
import { enlargeable } from '../theme/text-scale';
import { useTheme } from '../theme/useTheme';
import { TextScaleLimitContext } from './Pinned';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** For people's names and anything else that people typed. */
  systemFont?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  colour = 'text',
  weight,
  align,
  systemFont,
  maxFontSizeMultiplier = maxScaleOf(variant),
  style,
  ...rest
}: TextProps): ReactElement {
  const { colours } = useTheme();
  const maxScale = Math.min(maxFontSizeMultiplier, use(TextScaleLimitContext));
  const font = enlargeable(lettering(variant, weight, systemFont), maxScale);
  const look = { color: colours[colour], textAlign: align };
  return <NativeText maxFontSizeMultiplier={maxScale} style={[font, look, style]} {...rest} />;
}
