import type { Feature } from '../../navigation/feature';

export const billsFeature: Feature = {};
