import { textReader } from '../common/fields';

export const CARD_COLOURS = ['indigo', 'forest', 'ocean', 'plum', 'clay'] as const;
export type CardColour = (typeof CARD_COLOURS)[number];

export const DEFAULT_CARD_NAME = 'Virtual card';

export const readCardName = textReader({ label: 'card name', maxLength: 24 });
export const readMerchant = textReader({ label: "merchant's name", maxLength: 200 });
export const readMerchantName = textReader({ label: "merchant's name", maxLength: 40 });
