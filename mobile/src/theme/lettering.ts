import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_500Medium } from '@expo-google-fonts/bricolage-grotesque/500Medium';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import type { TextStyle } from 'react-native';
import { fitted } from './metrics';

export const FONT_FILES = {
  Bricolage400: BricolageGrotesque_400Regular,
  Bricolage500: BricolageGrotesque_500Medium,
  Bricolage600: BricolageGrotesque_600SemiBold,
  Bricolage700: BricolageGrotesque_700Bold,
};

export type Weight = 400 | 500 | 600 | 700;

// As on the phones themselves, text that is already large grows less.
const TYPE_SCALE = {
  /** Read from across a counter. */
  sign: [fitted(42), 50, 700, 1],
  balance: [fitted(32), 40, 500, 1.15],
  amount: [fitted(28), 34, 700, 1.25],
  heading: [24, 30, 700, 1.4],
  code: [fitted(20), 28, 700, 1.5],
  title: [18, 24, 600, 1.7],
  button: [16, 24, 600, 1.75],
  input: [16, 24, 400, 1.75],
  label: [14, 20, 500, 2],
  body: [14, 20, 400, 2],
  caption: [12, 16, 400, 2],
} satisfies Record<string, [size: number, lineHeight: number, weight: Weight, maxScale: number]>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const maxScaleOf = (variant: TextVariant): number => TYPE_SCALE[variant][3];

// The letters that the font files hold. They hold tone marks too, but misplace them.
const DRAWN = 'A-Za-zªºÀ-ćĊ-ēĖ-ěĞ-ģĦ-īĮ-ĳĶķĹ-ľŁ-ňŊ-ōŐ-śŞ-šŤťŨ-žƠơƯưǍǎȘ-țẀ-ẅẞẠ-ỹ';
const UNDRAWN = new RegExp(`(?![${DRAWN}])[\\p{L}\\p{M}]`, 'u');

/** Bricolage lacks ṣ, ɓ and ƙ, among others. A text with one is set whole in the system font. */
export const needsSystemFont = (text: unknown): boolean =>
  typeof text === 'string' && UNDRAWN.test(text);

export function lettering(variant: TextVariant, weight?: Weight, systemFont = false): TextStyle {
  const [fontSize, lineHeight, usualWeight] = TYPE_SCALE[variant];
  const fontWeight = weight ?? usualWeight;
  return systemFont
    ? { fontSize, lineHeight, fontWeight }
    : { fontSize, lineHeight, fontFamily: `Bricolage${fontWeight}` };
}
