import { use, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  lettering,
  maxScaleOf,
  needsSystemFont,
  type TextVariant,
  type Weight,
} from '../../theme/lettering';
import type { ColourName } from '../../theme/palette';
import { enlargeable } from '../../theme/text-scale';
import { useTheme } from '../../theme/useTheme';
import { TextScaleLimitContext } from '../layout/Pinned';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

const looks: Record<string, TextStyle> = {};

/** A style that keeps its identity is compiled once in a browser, and never compared on a phone. */
const lookFor = (key: string, describe: () => TextStyle): TextStyle =>
  (looks[key] ??= StyleSheet.create({ look: describe() }).look);

export function Text({
  variant = 'body',
  colour = 'text',
  weight,
  align,
  maxFontSizeMultiplier = maxScaleOf(variant),
  style,
  ...rest
}: TextProps): ReactElement {
  const { colours } = useTheme();
  const maxScale = Math.min(maxFontSizeMultiplier, use(TextScaleLimitContext));
  const color = colours[colour];
  const systemFont = [rest.children].flat().some(needsSystemFont);
  const look = lookFor(`${variant} ${weight} ${systemFont} ${maxScale} ${color} ${align}`, () => ({
    ...enlargeable(lettering(variant, weight, systemFont), maxScale),
    color,
    textAlign: align,
  }));
  return <NativeText maxFontSizeMultiplier={maxScale} style={[look, style]} {...rest} />;
}
