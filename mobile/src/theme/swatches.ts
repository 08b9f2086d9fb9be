import type { CardColour } from '@money-transfer/core/cards/design';
import type { Swatch } from './palette';

const withWhiteInk = (fill: string): Swatch => ({ fill, ink: '#FFFFFF' });

export const CARD_SWATCHES: Record<CardColour, Swatch & { pattern: string }> = {
  indigo: { ...withWhiteInk('#35297F'), pattern: '#4A3FAD' },
  forest: { ...withWhiteInk('#14532D'), pattern: '#1C6B3C' },
  ocean: { ...withWhiteInk('#0C4A6E'), pattern: '#11618F' },
  plum: { ...withWhiteInk('#6B1D5C'), pattern: '#882A76' },
  clay: { ...withWhiteInk('#8A3415'), pattern: '#A6441E' },
};

const KNOWN_PROVIDERS: Record<string, Swatch> = {
  mtn: { fill: '#FFCB05', ink: '#1A1A1A' },
  airtel: withWhiteInk('#D2121B'),
  glo: withWhiteInk('#1F7F2E'),
  '9mobile': withWhiteInk('#0B4F3F'),
  dstv: withWhiteInk('#0A66B2'),
  gotv: withWhiteInk('#1F7F2E'),
  startimes: withWhiteInk('#B8480A'),
};

const SPARE_SWATCHES = Object.values(CARD_SWATCHES);

/** A provider's own colour or, for one we do not know, a colour that stays the same for it. */
export function providerSwatch(provider: string): Swatch {
  const seed = Array.from(provider).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return (
    KNOWN_PROVIDERS[provider.toLowerCase()] ??
    SPARE_SWATCHES[seed % SPARE_SWATCHES.length] ??
    CARD_SWATCHES.indigo
  );
}
