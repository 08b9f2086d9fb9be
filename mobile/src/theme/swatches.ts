import { LIGHT, type Swatch } from './palette';

const withWhiteInk = (fill: string): Swatch => ({ fill, ink: '#FFFFFF' });
const withDarkInk = (fill: string): Swatch => ({ fill, ink: LIGHT.text });

export const BRAND_SWATCHES = new Map(
  Object.entries({
    mtn: withDarkInk('#FFCB05'),
    airtel: withWhiteInk('#D2121B'),
    glo: withWhiteInk('#1F7F2E'),
    '9mobile': withWhiteInk('#0B6B52'),
    dstv: withWhiteInk('#0A66B2'),
    gotv: withWhiteInk('#1F7F2E'),
    startimes: withWhiteInk('#B8480A'),
    amazon: withDarkInk('#FF9900'),
    apple: withWhiteInk('#55565B'),
    bolt: withDarkInk('#34D186'),
    google: withWhiteInk('#1967D2'),
    jumia: withDarkInk('#F68B1E'),
    konga: withWhiteInk('#D6006F'),
    netflix: withWhiteInk('#D30913'),
    playstation: withWhiteInk('#0070CC'),
    showmax: withWhiteInk('#D6134B'),
    spotify: withDarkInk('#1ED760'),
    steam: withWhiteInk('#2A5A80'),
    uber: withWhiteInk('#000000'),
    youtube: withWhiteInk('#CC0000'),
  }),
);

export const DYE_SWATCHES = [
  '#5B4CD6',
  '#0F766E',
  '#A3358A',
  '#B4481A',
  '#1D6FA5',
  '#5F7314',
  '#8A4FC7',
  '#B4325A',
  '#8F5E0B',
  '#3F5FC9',
].map(withWhiteInk);

/** For what is the wallet's own, such as a card or a refund. */
export const HOUSE_SWATCH = withWhiteInk(LIGHT.heroPattern);

const wordsOf = (name: string): string[] =>
  name
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .toUpperCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * A brand's own colour, or one drawn from the name. Case, accents and punctuation change nothing,
 * so a bank's "ADE OLA" has the mark of "Adé Ọlá", and "NETFLIX.COM" that of Netflix.
 */
export function markOf(name: string): Swatch & { initials: string } {
  const [first = '', second = ''] = wordsOf(name);
  const initial = (word: string): string => Array.from(word)[0] ?? '';
  const brand = BRAND_SWATCHES.get(first.toLowerCase());
  if (brand) return { ...brand, initials: initial(first) };
  const seed = Array.from(first + second).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const dye = DYE_SWATCHES[seed % DYE_SWATCHES.length] ?? HOUSE_SWATCH;
  return { ...dye, initials: initial(first) + initial(second) };
}
