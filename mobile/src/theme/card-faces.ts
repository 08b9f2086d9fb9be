import type { CardColour } from '@money-transfer/core/cards/design';
import { LIGHT } from './palette';

/** White text keeps a contrast of 4.5 on both. */
export interface FacePaint {
  fill: string;
  pattern: string;
}

export const CARD_FACES: Record<CardColour, FacePaint & { name: string }> = {
  indigo: { name: 'Indigo', fill: LIGHT.hero, pattern: LIGHT.heroPattern },
  forest: { name: 'Forest', fill: '#14532D', pattern: '#1F6E40' },
  ocean: { name: 'Ocean', fill: '#0C4A6E', pattern: '#15648F' },
  plum: { name: 'Plum', fill: '#6B1D5C', pattern: '#892D77' },
  clay: { name: 'Clay', fill: '#8A3412', pattern: '#A6461F' },
};

export const FROZEN_FACE: FacePaint = { fill: LIGHT.frozen, pattern: '#5C6777' };

export const FACE_PILL_FILL = 'rgba(0, 0, 0, 0.28)';

/** The width of a bank card over its height. */
export const FACE_RATIO = 1.586;
