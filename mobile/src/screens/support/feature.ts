import type { Feature } from '../../navigation/feature';

export const supportFeature: Feature = {};
