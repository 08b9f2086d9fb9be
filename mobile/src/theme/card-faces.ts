import type { CardColour } from '@money-transfer/core/cards/design';
import { LIGHT } from './palette';

/** A cloth's dyes. Words lie on the first two, where white keeps a contrast of 4.5. */
export interface FacePaint {
  fill: string;
  pattern: string;
  bright: string;
  pale: string;
  accent: string;
}

export const CARD_FACES: Record<CardColour, FacePaint & { name: string }> = {
  indigo: {
    name: 'Indigo',
    fill: LIGHT.hero,
    pattern: LIGHT.heroPattern,
    bright: '#7566EC',
    pale: '#E6E3FB',
    accent: LIGHT.accent,
  },
  forest: {
    name: 'Forest',
    fill: '#0F4A2C',
    pattern: '#1A663E',
    bright: '#2F9E5F',
    pale: '#E4F4D9',
    accent: '#F4C430',
  },
  ocean: {
    name: 'Ocean',
    fill: '#0A4166',
    pattern: '#125C8A',
    bright: '#1E9BD1',
    pale: '#DDF3FB',
    accent: '#FF8A65',
  },
  plum: {
    name: 'Plum',
    fill: '#5E1752',
    pattern: '#7D286E',
    bright: '#C9459F',
    pale: '#FCE4F1',
    accent: '#FFB347',
  },
  clay: {
    name: 'Clay',
    fill: '#7A2B10',
    pattern: '#983D19',
    bright: '#D9662B',
    pale: '#FDEBD3',
    accent: '#2BB5A5',
  },
};

export const FROZEN_FACE: FacePaint = {
  fill: LIGHT.frozen,
  pattern: '#5C6777',
  bright: '#7F8DA1',
  pale: '#E2E8F0',
  accent: '#B4CBE3',
};

export const FACE_PILL_FILL = 'rgba(0, 0, 0, 0.28)';

/** The width of a bank card over its height. */
export const FACE_RATIO = 1.586;
