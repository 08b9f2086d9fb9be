import type { Feature } from '../../navigation/feature';

export const cardsFeature: Feature = {};
