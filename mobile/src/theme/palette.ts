const BOTH_THEMES = {
  /** The balance panel and card faces. */
  hero: '#35297F',
  heroPattern: '#4A3FAD',
  onHero: '#FFFFFF',
  onHeroMuted: '#DAD5FB',
  accent: '#F0A202',
  moneyIn: '#046C4E',
  frozen: '#4B5563',
  scrim: 'rgba(0, 0, 0, 0.5)',
  switchThumb: '#FFFFFF',
};

export const LIGHT = {
  ...BOTH_THEMES,
  page: '#F4F2FF',
  surface: '#FFFFFF',
  inset: '#F9FAFB',
  tint: '#E6E3FB',
  rule: '#E5E5E5',
  outline: '#C9C6DC',
  text: '#1A1A1A',
  muted: '#6B6B6B',
  brand: '#35297F',
  onBrand: '#FFFFFF',
  onDisabled: '#5C5C5C',
  positive: '#047857',
  waiting: '#92400E',
  negative: '#B91C1C',
};

export type Palette = typeof LIGHT;
export type ColourName = keyof Palette;

export const DARK: Palette = {
  ...BOTH_THEMES,
  page: '#1B2333',
  surface: '#22304A',
  inset: '#1E2D42',
  tint: '#35297F',
  rule: '#2C3F5A',
  outline: '#435878',
  text: '#D0D9E8',
  muted: '#8FA3BF',
  brand: '#A99EFA',
  onBrand: '#1B2333',
  onDisabled: '#9DB0CA',
  positive: '#34D399',
  waiting: '#F59E0B',
  negative: '#F87171',
};

/** A fill with the ink that is readable on it. */
export interface Swatch {
  fill: string;
  ink: string;
}

export type Tone = 'positive' | 'waiting' | 'negative' | 'brand' | 'neutral';

export const LIGHT_TONES: Record<Tone, Swatch> = {
  positive: { fill: '#E8F7EF', ink: '#166534' },
  waiting: { fill: '#FFF8E6', ink: '#92400E' },
  negative: { fill: '#FDECEC', ink: '#991B1B' },
  brand: { fill: LIGHT.tint, ink: LIGHT.brand },
  neutral: { fill: LIGHT.rule, ink: LIGHT.onDisabled },
};

export const DARK_TONES: Record<Tone, Swatch> = {
  positive: { fill: '#12403A', ink: '#6EE7B7' },
  waiting: { fill: '#45340F', ink: '#FCD34D' },
  negative: { fill: '#4C222C', ink: '#FCA5A5' },
  brand: { fill: DARK.tint, ink: '#C9C2FC' },
  neutral: { fill: DARK.rule, ink: DARK.onDisabled },
};
