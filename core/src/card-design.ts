import { textReader } from './fields';

export const CARD_COLOURS = ['indigo', 'forest', 'ocean', 'plum', 'clay'] as const;
export type CardColour = (typeof CARD_COLOURS)[number];

export const readCardName = textReader({ label: 'card name', maxLength: 24 });
